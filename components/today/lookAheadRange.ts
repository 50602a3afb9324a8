import { clamp, getFraction, lerp } from "@/utils/math";
import { HOUR_MS, MINUTE_MS } from "@/utils/time";

export const LOOK_AHEAD_HOUR_COUNT = 48;

const STEP_MS = 10 * MINUTE_MS;

/** The strip starts at the current hour, as the hourly forecast does. */
export function getRangeStart(now: number): number {
  return Math.floor(now / HOUR_MS) * HOUR_MS;
}

function getRangeEnd(now: number): number {
  return getRangeStart(now) + LOOK_AHEAD_HOUR_COUNT * HOUR_MS - STEP_MS;
}

/** Returns the position of `instant` on the strip, 0–1. */
export function getStripFraction(instant: number, now: number): number {
  return getFraction(instant, getRangeStart(now), getRangeEnd(now));
}

/** Returns the instant at `fraction`, rounded to a step, or null unless it is after `now`. */
export function getStripInstant(fraction: number, now: number): number | null {
  const exactInstant = lerp(getRangeStart(now), getRangeEnd(now), clamp(fraction, 0, 1));
  const instant = Math.round(exactInstant / STEP_MS) * STEP_MS;
  return instant > now ? instant : null;
}
