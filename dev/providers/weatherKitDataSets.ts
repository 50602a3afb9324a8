// Builds WeatherKit's three data sets, in its wire format, from the synthetic weather.
import { getMoonPhase } from "@/almanac/sky/moon";
import type { Observer } from "@/almanac/sky/observer";
import { getSunState } from "@/almanac/sky/sun";
import { getSunTimes } from "@/almanac/sky/sunTimes";
import { toRadians } from "@/utils/math";
import { addDays, getDayStart, getLocalDate, HOUR_MS, type IsoDate } from "@/utils/time";
import { sampleWeather, type WeatherOverrides, type WeatherSample } from "./weatherModel";

export interface DataSetRequest {
  observer: Observer;
  now: number;
  currentLifetimeMs: number;
  hourlyStart: number;
  hourlyEnd: number;
  overrides: WeatherOverrides;
  attributionUrl: string;
}

export const DAY_COUNT = 10;

const MOON_PHASE_NAMES = [
  "new",
  "waxingCrescent",
  "firstQuarter",
  "waxingGibbous",
  "full",
  "waningGibbous",
  "thirdQuarter",
  "waningCrescent",
];

/** WeatherKit's timestamps have no milliseconds. */
export function formatTimestamp(instant: number): string {
  return `${new Date(instant).toISOString().slice(0, 19)}Z`;
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Lists the start of each UTC hour that overlaps [`start`, `end`). */
function listHourStarts(start: number, end: number): number[] {
  const hourStarts = [];
  for (let time = Math.floor(start / HOUR_MS) * HOUR_MS; time < end; time += HOUR_MS) {
    hourStarts.push(time);
  }
  return hourStarts;
}

function getPrecipitationType({ precipitationChance, temperature }: WeatherSample): string {
  if (precipitationChance === 0) return "clear";
  return temperature <= 0 ? "snow" : "rain";
}

function buildMetadata({ observer, now, attributionUrl }: DataSetRequest, lifetimeMs: number) {
  return {
    attributionURL: attributionUrl,
    expireTime: formatTimestamp(now + lifetimeMs),
    latitude: observer.lat,
    longitude: observer.lon,
    readTime: formatTimestamp(now),
    reportedTime: formatTimestamp(now),
    units: "m",
    version: 1,
  };
}

/** The fields that the current weather and an hour have in common. */
function buildConditions(observer: Observer, instant: number, sample: WeatherSample) {
  const { elevationDeg } = getSunState(observer, instant);
  const clearSkyUvIndex = 10 * Math.max(0, Math.sin(toRadians(elevationDeg))) ** 2;
  return {
    cloudCover: roundToHundredths(sample.cloudCover),
    conditionCode: sample.conditionCode,
    daylight: elevationDeg > 0,
    humidity: roundToHundredths(sample.humidity),
    precipitationIntensity: roundToHundredths(sample.precipitationIntensity),
    pressure: roundToHundredths(sample.pressure),
    pressureTrend: "steady",
    temperature: roundToHundredths(sample.temperature),
    temperatureApparent: roundToHundredths(sample.temperature - sample.windSpeed / 12),
    temperatureDewPoint: roundToHundredths(sample.temperature - 20 * (1 - sample.humidity)),
    uvIndex: Math.round(clearSkyUvIndex * (1 - 0.6 * sample.cloudCover)),
    visibility: Math.round(25_000 / (1 + sample.precipitationIntensity)),
    windDirection: Math.round(sample.windDirection),
    windGust: roundToHundredths(sample.windSpeed * 1.6),
    windSpeed: roundToHundredths(sample.windSpeed),
  };
}

function buildDay({ observer, now, overrides }: DataSetRequest, date: IsoDate) {
  const start = getDayStart(date, observer.timezone);
  const end = getDayStart(addDays(date, 1), observer.timezone);
  const instants = listHourStarts(start, end);
  // Sampling `now` too keeps the current temperature between today's low and high.
  if (start <= now && now < end) instants.push(now);

  const samples = instants.map((instant) => sampleWeather(observer, instant, overrides));
  const temperatures = samples.map((sample) => sample.temperature);
  const amountMm = samples.reduce((sum, sample) => sum + sample.precipitationIntensity, 0);
  const wettest = samples.reduce((first, second) =>
    second.precipitationChance > first.precipitationChance ? second : first,
  );
  const midday = sampleWeather(observer, (start + end) / 2, overrides);
  const precipitationType = getPrecipitationType(wettest);
  const { sunrise, sunset } = getSunTimes(observer, date);
  return {
    forecastStart: formatTimestamp(start),
    forecastEnd: formatTimestamp(end),
    conditionCode: amountMm > 0 ? wettest.conditionCode : midday.conditionCode,
    maxUvIndex: buildConditions(observer, (start + end) / 2, midday).uvIndex,
    moonPhase: MOON_PHASE_NAMES[Math.round(getMoonPhase(start) * 8) % 8],
    precipitationAmount: roundToHundredths(amountMm),
    precipitationChance: roundToHundredths(wettest.precipitationChance),
    precipitationType,
    snowfallAmount: precipitationType === "snow" ? roundToHundredths(amountMm * 10) : 0,
    // JSON omits an undefined value, as WeatherKit omits an event that does not occur.
    sunrise: sunrise === null ? undefined : formatTimestamp(sunrise),
    sunset: sunset === null ? undefined : formatTimestamp(sunset),
    temperatureMax: roundToHundredths(Math.max(...temperatures)),
    temperatureMin: roundToHundredths(Math.min(...temperatures)),
  };
}

export function buildCurrentWeather(request: DataSetRequest) {
  const { observer, now, overrides } = request;
  return {
    name: "CurrentWeather",
    metadata: buildMetadata(request, request.currentLifetimeMs),
    asOf: formatTimestamp(now),
    ...buildConditions(observer, now, sampleWeather(observer, now, overrides)),
  };
}

export function buildHourlyForecast(request: DataSetRequest) {
  const { observer, hourlyStart, hourlyEnd, overrides } = request;
  const hours = listHourStarts(hourlyStart, hourlyEnd).map((instant) => {
    const sample = sampleWeather(observer, instant, overrides);
    return {
      forecastStart: formatTimestamp(instant),
      precipitationAmount: roundToHundredths(sample.precipitationIntensity),
      precipitationChance: roundToHundredths(sample.precipitationChance),
      precipitationType: getPrecipitationType(sample),
      ...buildConditions(observer, instant, sample),
    };
  });
  return { name: "HourlyForecast", metadata: buildMetadata(request, HOUR_MS), hours };
}

export function buildDailyForecast(request: DataSetRequest) {
  const today = getLocalDate(request.now, request.observer.timezone);
  const days = Array.from({ length: DAY_COUNT }, (_, index) =>
    buildDay(request, addDays(today, index)),
  );
  return { name: "DailyForecast", metadata: buildMetadata(request, HOUR_MS), days };
}
