import { DateTime } from "luxon";
import { resolveZone } from "./timezone";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar date as `yyyy-MM-dd`, with no zone. Lexicographic order is chronological order. */
export type IsoDate = string;

export interface TimeRange {
  startTime: number;
  endTime: number;
}

// The interface is English only; a fixed locale also keeps digits Latin on every device.
const LOCALE = "en-US";

export function toZonedDateTime(instant: number, timezone: string): DateTime {
  return DateTime.fromMillis(instant, { zone: resolveZone(timezone), locale: LOCALE });
}

/** Returns the start of `date` in `timezone`. */
export function parseIsoDate(date: IsoDate, timezone = "utc"): DateTime {
  return DateTime.fromISO(date, { zone: resolveZone(timezone), locale: LOCALE });
}

export function getLocalDate(instant: number, timezone: string): IsoDate {
  return toZonedDateTime(instant, timezone).toFormat("yyyy-MM-dd");
}

/** Adds calendar days, so a 23 h or 25 h day counts as one. */
export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getDayStart(date: IsoDate, timezone: string): number {
  return parseIsoDate(date, timezone).toMillis();
}

export function getLocalNoon(date: IsoDate, timezone: string): number {
  return parseIsoDate(date, timezone).set({ hour: 12 }).toMillis();
}

/** The age is absolute, so `time` also counts as old after the clock is set back. */
export function getAgeMs(time: number, now: number): number {
  return Math.abs(now - time);
}
