import { formatDayAndTime } from "@/utils/format";
import { FLAG, type GlanceContent } from "../document";
import type { Layout, ResolvedLayout } from "../layout";
import { resolveNodes, type Scope } from "./resolveNodes";
import { selectPlace, selectState, type Selection } from "./selection";
import { getValues, toMinute } from "./values";

/** What the watch app or a widget asks to display. Instants are epoch milliseconds. */
export interface GlanceRequest extends Selection {
  now: number;
  /** The instant that the Digital Crown selects. Absent while the crown scrolls the page. */
  crownTime?: number;
  /** The last contact with the phone. Present only while the phone is unreachable. */
  lastSyncTime?: number;
  /** True on the always-on display. */
  isDimmed?: boolean;
  /** `TimelineEntry.isExpired`. */
  isExpired?: boolean;
  /** `TimelineEntry.isSceneHidden`. */
  isSceneHidden?: boolean;
}

export function buildScope(document: GlanceContent | null, request: GlanceRequest): Scope {
  const { now, crownTime, lastSyncTime } = request;
  const place = selectPlace(document, request.placeId);
  const state = request.isExpired ? "expired" : selectState(document, place, now);
  const scope: Scope = { values: {}, tide: null, minute: 0 };

  if (place && state === "ready") {
    const instant = crownTime ?? now;
    scope.values = getValues(place, instant);
    scope.tide = place.tide;
    scope.minute = toMinute(place, instant);
    if (request.sceneId !== null) scope.values.sceneId = request.sceneId;
    if (request.isSceneHidden) delete scope.values.sceneId;
  }
  if (place && crownTime !== undefined) {
    scope.values.crownTime = formatDayAndTime(crownTime, now, place.formatOptions);
  }
  if (place && lastSyncTime !== undefined) {
    scope.values.lastSyncTime = formatDayAndTime(lastSyncTime, now, place.formatOptions);
  }
  if (request.isDimmed) scope.values.dimmed = FLAG;
  scope.values[state] = FLAG;
  return scope;
}

export function resolveLayout(
  layout: Layout,
  document: GlanceContent | null,
  request: GlanceRequest,
): ResolvedLayout {
  const scope = buildScope(document, request);
  return {
    ...layout,
    background: resolveNodes(layout.background, scope),
    content: resolveNodes(layout.content, scope),
    details: resolveNodes(layout.details, scope),
  };
}
