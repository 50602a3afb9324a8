import * as v from "valibot";
import { getMoonPhase } from "@/almanac/sky/moon";
import type {
  Attribution,
  DailyForecast,
  WeatherReading,
  WeatherReport,
} from "@/almanac/weather/report";
import { getLocalDate, HOUR_MS, MINUTE_MS } from "@/utils/time";
import { ProviderError } from "../http/providerError";
import {
  attributionResponseSchema,
  unavailableDataSetSchema,
  type WeatherKitDay,
  type WeatherKitReading,
  weatherResponseSchema,
} from "./weatherKitSchemas";

export interface ParsedWeather extends Omit<WeatherReport, "attribution"> {
  legalUrl: string;
  /** When the current weather expires. The forecasts expire later. */
  expiresAt: number;
}

export type Branding = Omit<Attribution, "legalUrl">;

/** The validity that WeatherKit gives its current weather. */
export const CURRENT_WEATHER_TTL_MS = 5 * MINUTE_MS;

const HOUR_COUNT = 48;
const DAY_COUNT = 7;

function validateBody<Output>(schema: v.GenericSchema<unknown, Output>, body: unknown): Output {
  const result = v.safeParse(schema, body, { abortEarly: true });
  if (result.success) return result.output;
  // Only the path is reported: valibot's message quotes the body, which holds coordinates.
  const path = v.getDotPath(result.issues[0]);
  const problem = path ? `has a missing or invalid ${path}` : "is not a JSON object";
  throw new ProviderError("failed", `WeatherKit response ${problem}`);
}

function formatTimestamp(instant: number): string {
  return new Date(instant).toISOString();
}

function convertToPercent(fraction: number): number {
  return Math.round(fraction * 100);
}

function convertReading(reading: WeatherKitReading, precipitationChance: number): WeatherReading {
  return {
    tempC: reading.temperature,
    conditionCode: reading.conditionCode,
    windKph: reading.windSpeed,
    windDirDeg: reading.windDirection,
    humidityPct: convertToPercent(reading.humidity),
    precipChancePct: convertToPercent(precipitationChance),
  };
}

function convertDay(day: WeatherKitDay, timezone: string): DailyForecast {
  // The midpoint gives the right date even if Apple's offset for the zone differs from ours.
  const midpoint = (day.forecastStart + day.forecastEnd) / 2;
  return {
    date: getLocalDate(midpoint, timezone),
    highC: day.temperatureMax,
    lowC: day.temperatureMin,
    conditionCode: day.conditionCode,
    precipChancePct: convertToPercent(day.precipitationChance),
    sunrise: day.sunrise === null ? null : formatTimestamp(day.sunrise),
    sunset: day.sunset === null ? null : formatTimestamp(day.sunset),
    moonPhase: getMoonPhase(midpoint),
  };
}

/**
 * Converts a weather response, trimmed to 48 hours and 7 days from its own `asOf`.
 * Throws a ProviderError unless all three data sets are usable, so that a partial
 * response never replaces a complete report in the app's cache.
 */
export function parseWeatherResponse(body: unknown, timezone: string): ParsedWeather {
  const dataSets = typeof body === "object" && body !== null ? Object.values(body) : [];
  if (dataSets.some((dataSet) => v.is(unavailableDataSetSchema, dataSet))) {
    throw new ProviderError("unavailable", "WeatherKit marked a data set temporarilyUnavailable");
  }

  const { currentWeather, forecastHourly, forecastDaily } = validateBody(
    weatherResponseSchema,
    body,
  );
  const { asOf, metadata } = currentWeather;
  const hours = forecastHourly.hours.filter((hour) => hour.forecastStart + HOUR_MS > asOf);
  const days = forecastDaily.days.filter((day) => day.forecastEnd > asOf);
  const [currentHour] = hours;
  if (!currentHour || days.length === 0) {
    throw new ProviderError("failed", "WeatherKit response has no forecast after asOf");
  }

  return {
    current: {
      // Current weather has no precipitation chance of its own.
      ...convertReading(currentWeather, currentHour.precipitationChance),
      fetchedAt: formatTimestamp(asOf),
      timezone,
    },
    hourly: hours.slice(0, HOUR_COUNT).map((hour) => ({
      time: formatTimestamp(hour.forecastStart),
      ...convertReading(hour, hour.precipitationChance),
    })),
    daily: days.slice(0, DAY_COUNT).map((day) => convertDay(day, timezone)),
    legalUrl: metadata.attributionURL,
    expiresAt: metadata.expireTime ?? asOf + CURRENT_WEATHER_TTL_MS,
  };
}

/** Converts an attribution response, whose image paths are relative to `baseUrl`. */
export function parseAttributionResponse(body: unknown, baseUrl: string): Branding {
  const { serviceName, "logoDark@3x": logoPath } = validateBody(attributionResponseSchema, body);
  return { serviceName, logoUrl: logoPath ? baseUrl + logoPath : null };
}
