import { HOUR_MS, MINUTE_MS, type TimeRange } from "@/utils/time";
import type { GlanceContent, GlancePlace } from "../document";
import { selectPlace, selectState } from "./selection";
import { getLastMinute, toInstant } from "./values";

export interface TimelineLimits {
  maxEntryCount: number;
  /** WidgetKit archives every shape of every entry, so only this many entries have a landscape. */
  maxSceneEntryCount: number;
}

export const TIMELINE_LIMITS = {
  complication: { maxEntryCount: 48, maxSceneEntryCount: 48 },
  smartStack: { maxEntryCount: 48, maxSceneEntryCount: 12 },
  phoneWidget: { maxEntryCount: 36, maxSceneEntryCount: 20 },
} satisfies Record<string, TimelineLimits>;

/** How far one detent of the Digital Crown moves the tide's time. */
export const CROWN_STEP_MS = 15 * MINUTE_MS;

const RELEVANT_BEFORE_MS = 30 * MINUTE_MS;
const RELEVANT_AFTER_MS = 15 * MINUTE_MS;

export interface TimelineEntry {
  instant: number;
  /** WidgetKit displays the last entry until it reloads, so that entry must hold no data. */
  isExpired: boolean;
  isSceneHidden: boolean;
}

export interface Timeline {
  entries: TimelineEntry[];
  /** Halfway through the entries that may have a landscape, because WidgetKit can reload late. */
  reloadTime: number;
}

/** Returns each hour, the start of each timeline span and the place's end, ascending. */
function listChangeTimes(place: GlancePlace): number[] {
  const changeTimes = new Set([place.endTime]);
  for (let time = place.startTime; time < place.endTime; time += HOUR_MS) changeTimes.add(time);
  for (const track of place.spanTracks.filter(({ isInTimeline }) => isInTimeline)) {
    for (const minute of track.startMinutes) changeTimes.add(toInstant(place, minute));
  }
  return [...changeTimes].sort((first, second) => first - second);
}

export function planTimeline(
  document: GlanceContent | null,
  placeId: string | null,
  now: number,
  { maxEntryCount, maxSceneEntryCount }: TimelineLimits,
): Timeline {
  const place = selectPlace(document, placeId);
  if (!place || selectState(document, place, now) !== "ready") {
    const entry = { instant: now, isExpired: false, isSceneHidden: false };
    return { entries: [entry], reloadTime: now + HOUR_MS };
  }
  const laterTimes = listChangeTimes(place).filter((time) => time > now);
  const instants = [now, ...laterTimes].slice(0, maxEntryCount);
  const reloadIndex = Math.floor(Math.min(instants.length, maxSceneEntryCount) / 2);
  return {
    entries: instants.map((instant, index) => ({
      instant,
      isExpired: index === instants.length - 1,
      isSceneHidden: index >= maxSceneEntryCount,
    })),
    reloadTime: instants[reloadIndex] ?? now,
  };
}

/** Returns the ranges, not yet ended, in which the Smart Stack should offer the widget. */
export function getRelevanceRanges(place: GlancePlace, now: number): TimeRange[] {
  return place.eventMinutes
    .map((minute) => toInstant(place, minute))
    .map((time) => ({ startTime: time - RELEVANT_BEFORE_MS, endTime: time + RELEVANT_AFTER_MS }))
    .filter(({ endTime }) => endTime > now);
}

/** Returns the inclusive range of `crownTime`, or null when no tide heights follow `now`. */
export function getCrownRange(place: GlancePlace, now: number): TimeRange | null {
  if (!place.tide) return null;
  const endTime = toInstant(place, getLastMinute(place.tide.heights));
  return endTime > now ? { startTime: now, endTime } : null;
}
