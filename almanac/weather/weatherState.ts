import { getAgeMs, getLocalDate, HOUR_MS, MINUTE_MS } from "@/utils/time";
import type { DailyForecast, WeatherReading, WeatherReport } from "./report";

/** The most specific data that a report holds for an instant. Only "current" is observed. */
export type WeatherState =
  ({ source: "current" | "hourly" } & WeatherReading) | ({ source: "daily" } & DailyForecast);

export const STALE_AGE_MS = 60 * MINUTE_MS;
export const SNAPSHOT_MAX_AGE_MS = 90 * MINUTE_MS;
const FORECAST_DAY_COUNT = 5;

export function getFetchTime(report: WeatherReport): number {
  return Date.parse(report.current.fetchedAt);
}

export function getReportAgeMs(report: WeatherReport, instant: number): number {
  return getAgeMs(getFetchTime(report), instant);
}

export function isReportStale(report: WeatherReport, instant: number): boolean {
  return getReportAgeMs(report, instant) > STALE_AGE_MS;
}

/** Selects the hour, else the day, that covers `instant`; null when neither does. */
export function getForecastState(
  report: WeatherReport,
  instant: number,
  timezone: string,
): WeatherState | null {
  const hour = report.hourly.find(({ time }) => {
    const start = Date.parse(time);
    return start <= instant && instant < start + HOUR_MS;
  });
  if (hour) return { source: "hourly", ...hour };

  const today = getLocalDate(instant, timezone);
  const day = report.daily.find(({ date }) => date === today);
  return day ? { source: "daily", ...day } : null;
}

/** Selects the snapshot for 90 minutes after the fetch, and the forecast from then on. */
export function getWeatherState(
  report: WeatherReport,
  instant: number,
  timezone: string,
): WeatherState | null {
  return getReportAgeMs(report, instant) < SNAPSHOT_MAX_AGE_MS
    ? { source: "current", ...report.current }
    : getForecastState(report, instant, timezone);
}

/** Returns up to five days, starting with the local date of `instant`. */
export function getForecastDays(
  report: WeatherReport,
  instant: number,
  timezone: string,
): DailyForecast[] {
  const today = getLocalDate(instant, timezone);
  return report.daily.filter(({ date }) => date >= today).slice(0, FORECAST_DAY_COUNT);
}
