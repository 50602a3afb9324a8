import { getMoonTimes } from "suncalc";
import { DAY_MS, getLocalNoon, toZonedDateTime, type IsoDate } from "@/utils/time";
import { getMoonPhase, SYNODIC_MONTH_DAYS } from "./moon";
import type { Observer } from "./observer";

/** Each event is null on a local date that lacks it. */
export interface MoonRiseSet {
  moonrise: number | null;
  moonset: number | null;
}

/** A new or full moon. */
export interface Syzygy {
  type: "new" | "full";
  time: number;
}

const SYNODIC_MONTH_MS = SYNODIC_MONTH_DAYS * DAY_MS;

// Each iteration cuts the error about fivefold; six bring it below one minute.
const SYZYGY_ITERATION_COUNT = 6;

export function getMoonRiseSet({ lat, lon, timezone }: Observer, date: IsoDate): MoonRiseSet {
  const noon = toZonedDateTime(getLocalNoon(date, timezone), timezone);
  const { rise, set } = getMoonTimes(noon.toJSDate(), lat, lon, noon.offset);
  return { moonrise: rise?.getTime() ?? null, moonset: set?.getTime() ?? null };
}

export function findNextSyzygy(instant: number): Syzygy {
  const phase = getMoonPhase(instant);
  const targetPhase = phase < 0.5 ? 0.5 : 1;
  let time = instant + (targetPhase - phase) * SYNODIC_MONTH_MS;
  for (let iteration = 0; iteration < SYZYGY_ITERATION_COUNT; iteration++) {
    const phaseError = targetPhase - getMoonPhase(time);
    // Subtracting the nearest integer handles the wrap from phase 1 to phase 0.
    time += (phaseError - Math.round(phaseError)) * SYNODIC_MONTH_MS;
  }
  return { type: targetPhase === 0.5 ? "full" : "new", time: Math.round(time) };
}
