import type { TideReport } from "@/almanac/tides/report";
import {
  getTideHeightM,
  getUpcomingExtremes,
  UPCOMING_EXTREME_COUNT,
} from "@/almanac/tides/tideState";
import type { WeatherReport } from "@/almanac/weather/report";
import { getReportAgeMs } from "@/almanac/weather/weatherState";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/time";

/** The weather age that triggers a refresh when a place comes on display. */
export const ON_DISPLAY_MAX_AGE_MS = 15 * MINUTE_MS;
/** The same for a place that stays on display or in a widget, in the foreground or background. */
export const PERIODIC_MAX_AGE_MS = 30 * MINUTE_MS;
/** The same for every other place: 6 h before its 48 h hourly forecast ends. */
export const INACTIVE_MAX_AGE_MS = 42 * HOUR_MS;

const MIN_TIDE_COVERAGE_MS = 2 * DAY_MS;

export function isWeatherDue(report: WeatherReport | null, now: number, maxAgeMs: number): boolean {
  return report === null || getReportAgeMs(report, now) >= maxAgeMs;
}

export function areTidesDue(report: TideReport | null, now: number): boolean {
  return (
    report === null ||
    getTideHeightM(report, now) === null ||
    getTideHeightM(report, now + MIN_TIDE_COVERAGE_MS) === null ||
    getUpcomingExtremes(report, now).length < UPCOMING_EXTREME_COUNT
  );
}
