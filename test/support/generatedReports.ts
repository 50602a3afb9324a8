// Realistic reports from the provider stand-ins, built without HTTP.
import type { Place } from "@/almanac/places/place";
import type { Observer } from "@/almanac/sky/observer";
import type { TideReport } from "@/almanac/tides/report";
import type { TideStation } from "@/almanac/tides/station";
import type { WeatherReport } from "@/almanac/weather/report";
import { listPredictionRows } from "@/dev/providers/tideModel";
import {
  buildCurrentWeather,
  buildDailyForecast,
  buildHourlyForecast,
} from "@/dev/providers/weatherKitDataSets";
import type { WeatherOverrides } from "@/dev/providers/weatherModel";
import { parseWeatherResponse } from "@/server/weather/weatherKitResponse";
import { parseCurve, parseExtremes } from "@/services/adapters/noaaParsers";
import { DAY_MS, HOUR_MS } from "@/utils/time";

/** Returns the WeatherKit stand-in's response body, with 48 hours. */
export function generateWeatherKitBody(
  observer: Observer,
  now: number,
  overrides: Partial<WeatherOverrides> = {},
) {
  const request = {
    observer,
    now,
    currentLifetimeMs: HOUR_MS,
    hourlyStart: now,
    hourlyEnd: now + 48 * HOUR_MS,
    overrides: { conditionCode: null, tempOffsetC: 0, ...overrides },
    attributionUrl: "https://weather.example/legal",
  };
  return {
    currentWeather: buildCurrentWeather(request),
    forecastHourly: buildHourlyForecast(request),
    forecastDaily: buildDailyForecast(request),
  };
}

/** Returns the WeatherKit stand-in's weather, as the server parses it. */
export function generateWeatherReport(
  place: Place,
  now: number,
  overrides: Partial<WeatherOverrides> = {},
): WeatherReport {
  const body = generateWeatherKitBody(place, now, overrides);
  const { current, hourly, daily, legalUrl } = parseWeatherResponse(body, place.timezone);
  return {
    current: { ...current, fetchedAt: new Date(now).toISOString() },
    hourly,
    daily,
    attribution: { serviceName: "Sample weather", legalUrl, logoUrl: null },
  };
}

/** Returns the NOAA stand-in's predictions for a real station, as the app parses them. */
export async function generateTideReport(station: TideStation, now: number): Promise<TideReport> {
  const startTime = Math.floor(now / DAY_MS - 1) * DAY_MS;
  const range = { start: new Date(startTime), end: new Date(startTime + 8 * DAY_MS) };
  const generateBody = async (isExtremes: boolean) => ({
    predictions: await listPredictionRows({
      ...range,
      stationId: station.id,
      datum: "MLLW",
      isExtremes,
    }),
  });
  return {
    extremes: parseExtremes(await generateBody(true)),
    curve: station.type === "reference" ? parseCurve(await generateBody(false)) : null,
  };
}
