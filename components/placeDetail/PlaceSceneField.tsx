import type { Place } from "@/almanac/places/place";
import { SCENE_NAMES } from "@/almanac/sceneId";
import { usePlaceActions } from "@/contexts/usePlaces";
import { useSceneId } from "@/contexts/useReports";
import { SCENE_OPTIONS } from "../forms/options";
import { RadioField, type RadioOption } from "../forms/RadioField";

export function PlaceSceneField({ place }: { place: Place }) {
  const { updatePlace } = usePlaceActions();
  const autoSceneId = useSceneId({ ...place, sceneId: "auto" });
  const options: RadioOption<Place["sceneId"]>[] = [
    { value: "auto", label: "Auto", description: `Now ${SCENE_NAMES[autoSceneId]}` },
    ...SCENE_OPTIONS,
  ];

  return (
    <RadioField
      isCompact
      label="Scene"
      options={options}
      value={place.sceneId}
      onChange={(sceneId) => updatePlace(place.id, { sceneId })}
    />
  );
}
