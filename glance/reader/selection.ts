import type { GlanceContent, GlancePlace } from "../document";

export type GlanceState = "neverSynced" | "notPurchased" | "noPlaces" | "expired" | "ready";

/** A null id follows the app. */
export interface Selection {
  placeId: string | null;
  sceneId: string | null;
}

/** A null or deleted `widgetId` follows the app. */
export function selectWidget(document: GlanceContent | null, widgetId: string | null): Selection {
  const widget = document?.widgets.find(({ id }) => id === widgetId);
  return { placeId: widget?.placeId ?? null, sceneId: widget?.sceneId ?? null };
}

/** A null or deleted `placeId` selects the place that the phone displays. */
export function selectPlace(
  document: GlanceContent | null,
  placeId: string | null,
): GlancePlace | null {
  if (!document) return null;
  const findPlace = (id: string | null) => document.places.find((place) => place.id === id);
  return findPlace(placeId) ?? findPlace(document.activePlaceId) ?? null;
}

export function selectState(
  document: GlanceContent | null,
  place: GlancePlace | null,
  instant: number,
): GlanceState {
  if (!document) return "neverSynced";
  if (!document.isPurchased) return "notPurchased";
  if (!place) return "noPlaces";
  return place.startTime <= instant && instant < place.endTime ? "ready" : "expired";
}
