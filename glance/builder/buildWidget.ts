import { FOLLOW_APP_TEXT } from "@/almanac/labels";
import type { Place } from "@/almanac/places/place";
import { SCENE_NAMES } from "@/almanac/sceneId";
import { FOLLOW_APP, type WidgetConfig } from "@/almanac/widgetConfig";
import type { GlanceWidget } from "../document";
import type { Selection } from "../reader/selection";

type WidgetSource = Pick<WidgetConfig, "placeId" | "sceneId">;

export function toSelection({ placeId, sceneId }: WidgetSource): Selection {
  return {
    placeId: placeId === FOLLOW_APP ? null : placeId,
    sceneId: sceneId === FOLLOW_APP ? null : sceneId,
  };
}

/** Examples: "Newport · Desert", "Newport", "Follow app · Desert". */
export function getWidgetName({ placeId, sceneId }: WidgetSource, places: Place[]): string {
  const placeName = places.find(({ id }) => id === placeId)?.name ?? FOLLOW_APP_TEXT;
  return sceneId === FOLLOW_APP ? placeName : `${placeName} · ${SCENE_NAMES[sceneId]}`;
}

export function buildWidget(config: WidgetConfig, places: Place[]): GlanceWidget {
  return { id: config.id, name: getWidgetName(config, places), ...toSelection(config) };
}
