// Synthetic weather: a deterministic, continuous function of position and time.
import { createNoise3D } from "simplex-noise";
import { getCondition, type ConditionKind } from "@/almanac/weather/conditions";
import type { Coordinates } from "@/utils/coordinates";
import { clamp, getFraction, normalizeDegrees, toRadians } from "@/utils/math";
import { DAY_MS, HOUR_MS } from "@/utils/time";

/** In WeatherKit's units: °C, km/h, mm/h, millibars, and fractions from 0 to 1. */
export interface WeatherSample {
  conditionCode: string;
  temperature: number;
  humidity: number;
  cloudCover: number;
  precipitationChance: number;
  precipitationIntensity: number;
  pressure: number;
  windSpeed: number;
  windDirection: number;
}

export interface WeatherOverrides {
  conditionCode: string | null;
  tempOffsetC: number;
}

const YEAR_MS = 365.2425 * DAY_MS;
const WARMEST_DAY_OF_YEAR = 201;
const WARMEST_SOLAR_HOUR = 15;
const NOISE_CELL_DEG = 12;

// Storminess runs from 0 (cloudless) to 1 (downpour), and drives every other quantity.
const OVERCAST_STORMINESS = 0.7;
const PRECIPITATION_STORMINESS = 0.76;
const FORCED_PRECIPITATION_STORMINESS = 0.88;
const FORCED_DRY_STORMINESS: Partial<Record<ConditionKind, number>> = {
  clear: 0.1,
  hot: 0.1,
  frigid: 0.1,
  haze: 0.3,
  smoke: 0.3,
  dust: 0.3,
  mostlyClear: 0.35,
  wind: 0.5,
  partlyCloudy: 0.5,
  unknown: 0.5,
  mostlyCloudy: 0.62,
  fog: 0.68,
  cloudy: 0.72,
};

// A constant in place of a random source gives the same noise field in every process.
const getNoise = createNoise3D(() => 0.37);

/** Returns -1 to 1. Different `periodMs` values give independent fields. */
function sampleNoise({ lat, lon }: Coordinates, instant: number, periodMs: number): number {
  return getNoise(lat / NOISE_CELL_DEG, lon / NOISE_CELL_DEG, instant / periodMs);
}

/** The mean for the latitude, plus the seasonal and diurnal cycles. Clouds damp the latter. */
function getNormalTempC({ lat, lon }: Coordinates, instant: number, cloudCover: number): number {
  const annualMeanC = -14 + 41 * Math.cos(toRadians(lat));
  const yearFraction = (instant - WARMEST_DAY_OF_YEAR * DAY_MS) / YEAR_MS;
  const seasonalC = 11 * Math.sin(toRadians(lat)) * Math.cos(2 * Math.PI * yearFraction);
  const dayFraction = (instant / HOUR_MS + lon / 15 - WARMEST_SOLAR_HOUR) / 24;
  const diurnalC = (5 - 3 * cloudCover) * Math.cos(2 * Math.PI * dayFraction);
  return annualMeanC + seasonalC + diurnalC;
}

function selectConditionCode(storminess: number, tempC: number): string {
  if (storminess < 0.3) return "Clear";
  if (storminess < 0.42) return "MostlyClear";
  if (storminess < 0.58) return "PartlyCloudy";
  if (storminess < OVERCAST_STORMINESS) return "MostlyCloudy";
  if (storminess < PRECIPITATION_STORMINESS) return "Cloudy";
  if (storminess < 0.82) return tempC <= 0 ? "Flurries" : "Drizzle";
  if (storminess < 0.92) return tempC <= 0 ? "Snow" : "Rain";
  if (tempC <= 0) return "HeavySnow";
  return tempC >= 22 ? "Thunderstorms" : "HeavyRain";
}

function getStorminess(position: Coordinates, instant: number, forcedCode: string | null): number {
  if (forcedCode === null) return 0.5 + 0.5 * sampleNoise(position, instant, 4 * DAY_MS);
  return FORCED_DRY_STORMINESS[getCondition(forcedCode).kind] ?? FORCED_PRECIPITATION_STORMINESS;
}

export function sampleWeather(
  position: Coordinates,
  instant: number,
  { conditionCode, tempOffsetC }: WeatherOverrides,
): WeatherSample {
  const storminess = getStorminess(position, instant, conditionCode);
  const cloudCover = getFraction(storminess, 0.25, OVERCAST_STORMINESS);
  const anomalyC = 4 * sampleNoise(position, instant, 7 * DAY_MS);
  const temperature = getNormalTempC(position, instant, cloudCover) + anomalyC + tempOffsetC;
  const gustiness = sampleNoise(position, instant, 1.5 * DAY_MS);
  return {
    conditionCode: conditionCode ?? selectConditionCode(storminess, temperature),
    temperature,
    humidity: clamp(0.42 + 0.58 * storminess - anomalyC / 60, 0, 1),
    cloudCover,
    precipitationChance: getFraction(storminess, 0.55, 0.95),
    precipitationIntensity: 8 * getFraction(storminess, PRECIPITATION_STORMINESS, 1) ** 2,
    pressure: 1030 - 35 * storminess,
    windSpeed: 9 + 20 * storminess ** 2 + 6 * gustiness,
    windDirection: normalizeDegrees(270 + 150 * sampleNoise(position, instant, 5 * DAY_MS)),
  };
}
