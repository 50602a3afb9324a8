import { normalizeDegrees } from "./math";
import {
  addDays,
  getLocalDate,
  MINUTE_MS,
  parseIsoDate,
  toZonedDateTime,
  type IsoDate,
} from "./time";
import { convertHeight, convertSpeed, convertTemperature, KM_PER_MILE, type Units } from "./units";

/** The settings that turn one place's metric values and instants into display text. */
export interface FormatOptions extends Units {
  clock24: boolean;
  timezone: string;
}

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];

/** Formats with a typographic minus, and never as negative zero. */
export function formatNumber(value: number, decimalCount = 0): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  return value < 0 && Number(digits) !== 0 ? `−${digits}` : digits;
}

/** Example: "60%" for a `fraction` of 0.6. */
export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** Example: "72°". */
export function formatTemperature(tempC: number, { tempUnit }: Units): string {
  return `${formatNumber(convertTemperature(tempC, tempUnit))}°`;
}

/** Example: "9 mph NW", or the speed alone when `directionDeg` is null. */
export function formatWind(speedKph: number, directionDeg: number | null, units: Units): string {
  const speed = `${formatNumber(convertSpeed(speedKph, units.speedUnit))} ${units.speedUnit}`;
  if (directionDeg === null) return speed;
  const pointIndex = Math.round(normalizeDegrees(directionDeg) / 45) % COMPASS_POINTS.length;
  return `${speed} ${COMPASS_POINTS[pointIndex]}`;
}

/** Example: "6.1 ft". */
export function formatHeight(heightM: number, { heightUnit }: Units): string {
  return `${formatNumber(convertHeight(heightM, heightUnit), 1)} ${heightUnit}`;
}

/** Example: "0.9 mi". The distance unit follows `speedUnit`. */
export function formatDistance(distanceKm: number, { speedUnit }: Units): string {
  return speedUnit === "mph"
    ? `${formatNumber(distanceKm / KM_PER_MILE, 1)} mi`
    : `${formatNumber(distanceKm, 1)} km`;
}

/** Example: "17:12" or "5:12 PM". */
export function formatTime(instant: number, { timezone, clock24 }: FormatOptions): string {
  return toZonedDateTime(instant, timezone).toFormat(clock24 ? "HH:mm" : "h:mm a");
}

/** Example: "Thu, Jan 7". */
export function formatDate(instant: number, { timezone }: FormatOptions): string {
  return toZonedDateTime(instant, timezone).toFormat("ccc, LLL d");
}

/** Example: "Jan 7". */
export function formatMonthAndDay(date: IsoDate): string {
  return parseIsoDate(date).toFormat("LLL d");
}

/** Example: "Fri". */
export function formatWeekday(date: IsoDate): string {
  return parseIsoDate(date).toFormat("ccc");
}

/**
 * Formats `instant` relative to `now`: "5:12 PM" on the same local date, "Fri 5:12 PM" within
 * six days, otherwise "Jan 1, 5:12 PM".
 */
export function formatDayAndTime(instant: number, now: number, options: FormatOptions): string {
  const time = formatTime(instant, options);
  const date = getLocalDate(instant, options.timezone);
  const today = getLocalDate(now, options.timezone);
  if (date === today) return time;
  const isWithinWeek = date >= addDays(today, -6) && date <= addDays(today, 6);
  if (isWithinWeek) return `${formatWeekday(date)} ${time}`;
  return `${formatMonthAndDay(date)}, ${time}`;
}

/** Example: "1 h 48 min". Rounds up, so a pending event is never "0 min" away. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
