// Compares the almanac with tables of the U.S. Naval Observatory, which round to the minute.
import { readFileSync } from "node:fs";
import path from "node:path";
import { parse as parseCsv } from "csv-parse/sync";
import { getIllumination, getMoonPhase, getMoonPhaseName } from "@/almanac/sky/moon";
import { findNextSyzygy } from "@/almanac/sky/moonEvents";
import { getSunTimes } from "@/almanac/sky/sunTimes";
import { findTimezone } from "@/server/timezone";
import { DAY_MS, getLocalDate, HOUR_MS, MINUTE_MS } from "@/utils/time";
import type { Measurement } from "../support/benchmark";

interface Row {
  utc: string;
  event: string;
  lat?: number;
  lon?: number;
  phase?: number;
}

const MOON_PHASE_NAMES: Record<string, string> = {
  new: "New moon",
  first_quarter: "First quarter",
  full: "Full moon",
  last_quarter: "Last quarter",
};

function readRows(filePath: string): Row[] {
  return parseCsv(readFileSync(filePath), { columns: true, cast: true });
}

function getRowSunTimes({ utc, event, lat, lon }: Row) {
  const position = { lat: lat!, lon: lon! };
  const timezone = findTimezone(position);
  // A sunset shortly after midnight belongs to the previous date.
  const dayInstant = Date.parse(utc) - (event === "sunset" ? 6 * HOUR_MS : 0);
  return getSunTimes({ ...position, timezone }, getLocalDate(dayInstant, timezone));
}

function getSunEventErrorSeconds(row: Row): number {
  const time = getRowSunTimes(row)[row.event as "sunrise" | "sunset"];
  return time === null ? Infinity : Math.abs(time - Date.parse(row.utc)) / 1000;
}

function isPolarRowMatched(row: Row): boolean {
  const { sunrise, sunset, isPolarDay } = getRowSunTimes(row);
  return sunrise === null && sunset === null && isPolarDay === (row.event === "always_up");
}

function isMoonNameMatched({ utc, event }: Row): boolean {
  return getMoonPhaseName(getMoonPhase(Date.parse(utc))) === MOON_PHASE_NAMES[event];
}

function getIlluminationErrorPct({ utc, phase }: Row): number {
  return 100 * Math.abs(getIllumination(getMoonPhase(Date.parse(utc))) - getIllumination(phase!));
}

function getSyzygyErrorMinutes({ utc }: Row): number {
  const expectedTime = Date.parse(utc);
  return Math.abs(findNextSyzygy(expectedTime - 7 * DAY_MS).time - expectedTime) / MINUTE_MS;
}

/** Returns the largest error, and prints each row that exceeds `atMost`. */
function measureError(
  name: string,
  rows: Row[],
  getError: (row: Row) => number,
  atMost: number,
  unit: string,
): Measurement {
  if (rows.length === 0) throw new Error(`${name}: the table has no rows.`);
  const errors = rows.map(getError);
  errors.forEach((error, index) => {
    if (error > atMost) console.error(`${JSON.stringify(rows[index])}: off by ${error} ${unit}`);
  });
  return { name: `${name}, worst of ${rows.length}`, measured: Math.max(...errors), unit, atMost };
}

/** Returns the number of matching rows, and prints the others. */
function countMatches(name: string, rows: Row[], isMatched: (row: Row) => boolean): Measurement {
  const mismatches = rows.filter((row) => !isMatched(row));
  for (const row of mismatches) console.error(`${JSON.stringify(row)}: mismatch`);
  return { name, measured: rows.length - mismatches.length, unit: "rows", atLeast: rows.length };
}

export function checkSky(recordedDirectory: string): Measurement[] {
  const sunRows = readRows(path.join(recordedDirectory, "usno/sun-rise-set.csv"));
  const moonRows = readRows(path.join(recordedDirectory, "usno/moon-phases.csv"));
  const polarRows = sunRows.filter(({ event }) => event.startsWith("always_"));
  const riseSetRows = sunRows.filter((row) => !polarRows.includes(row));
  const syzygyRows = moonRows.filter(({ event }) => event === "new" || event === "full");
  return [
    measureError("Sunrise and sunset", riseSetRows, getSunEventErrorSeconds, 60, "s"),
    countMatches("Polar days and nights", polarRows, isPolarRowMatched),
    countMatches("Moon phase names", moonRows, isMoonNameMatched),
    measureError("Moon illumination", moonRows, getIlluminationErrorPct, 1, "points"),
    measureError("New and full moon times", syzygyRows, getSyzygyErrorMinutes, 10, "min"),
  ];
}
