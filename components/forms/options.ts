import type { Place } from "@/almanac/places/place";
import { SCENE_IDS, SCENE_NAMES } from "@/almanac/sceneId";

export const SCENE_OPTIONS = SCENE_IDS.map((value) => ({ value, label: SCENE_NAMES[value] }));

/** The description distinguishes two places of the same name. */
export function getPlaceOptions(places: Place[]) {
  return places.map(({ id, name, region, isCurrentLocation }) => ({
    value: id,
    label: name,
    description: isCurrentLocation ? "Wherever you are" : region || undefined,
  }));
}
