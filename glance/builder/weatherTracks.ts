import { describeLastUpdate } from "@/almanac/labels";
import { getSunState, isSunUp } from "@/almanac/sky/sun";
import { getCondition } from "@/almanac/weather/conditions";
import type { DailyForecast } from "@/almanac/weather/report";
import {
  getFetchTime,
  getForecastDays,
  getWeatherState,
  SNAPSHOT_MAX_AGE_MS,
  STALE_AGE_MS,
  type WeatherState,
} from "@/almanac/weather/weatherState";
import { getWeatherNumbers } from "@/scenes/numbers";
import { formatTemperature, formatWeekday, formatWind, type FormatOptions } from "@/utils/format";
import { getLocalDate, HOUR_MS, MINUTE_MS } from "@/utils/time";
import type { SpanTrack } from "../document";
import { getConditionSymbol } from "../symbols";
import type { BuildContext } from "./context";
import { buildSpanTrack, type SpanValues } from "./tracks";

// A span may start at sunrise or sunset, so daylight is tested this long after its start.
const DAYLIGHT_TEST_DELAY_MS = 3 * MINUTE_MS;

// Finer steps of cloud, rain and wind would be invisible, and would compress worse.
const SCENE_NUMBER_STEP_COUNT = 20;

/** Returns every instant at which `getWeatherState` or `isReportStale` may change. */
export function listWeatherChangeTimes({ weather, dayStartTimes }: BuildContext): number[] {
  if (!weather) return [];
  const fetchTime = getFetchTime(weather);
  const hourStartTimes = weather.hourly.map(({ time }) => Date.parse(time));
  return [
    fetchTime - SNAPSHOT_MAX_AGE_MS + 1,
    fetchTime - STALE_AGE_MS,
    fetchTime + STALE_AGE_MS + 1,
    fetchTime + SNAPSHOT_MAX_AGE_MS,
    ...hourStartTimes.flatMap((time) => [time, time + HOUR_MS]),
    ...dayStartTimes,
  ];
}

export function getWeatherAt({ weather, place }: BuildContext, instant: number) {
  return weather && getWeatherState(weather, instant, place.timezone);
}

function formatReading(state: WeatherState, options: FormatOptions): SpanValues {
  if (state.source === "daily") {
    return {
      dayHigh: formatTemperature(state.highC, options),
      dayLow: formatTemperature(state.lowC, options),
    };
  }
  return {
    temperature: formatTemperature(state.tempC, options),
    wind: formatWind(state.windKph, state.windDirDeg, options),
    windSpeed: formatWind(state.windKph, null, options),
    humidity: `${state.humidityPct}%`,
  };
}

function roundSceneNumber(value: number): number {
  return Math.round(value * SCENE_NUMBER_STEP_COUNT) / SCENE_NUMBER_STEP_COUNT;
}

function getReadingValues(context: BuildContext, instant: number): SpanValues {
  const state = getWeatherAt(context, instant);
  const windSlant = roundSceneNumber(getWeatherNumbers(state, context.place.lat).windSlant);
  if (!state) return { windSlant };
  return {
    windSlant,
    precipChance: `${state.precipChancePct}%`,
    ...formatReading(state, context.formatOptions),
  };
}

function getConditionValues(context: BuildContext, instant: number): SpanValues {
  const state = getWeatherAt(context, instant);
  const sceneValues: SpanValues = {};
  for (const [name, value] of Object.entries(getWeatherNumbers(state, context.place.lat))) {
    if (name !== "windSlant") sceneValues[name] = roundSceneNumber(value);
  }
  if (!state) return sceneValues;

  const { kind, label } = getCondition(state.conditionCode);
  const isDaylight = isSunUp(getSunState(context.place, instant + DAYLIGHT_TEST_DELAY_MS));
  return {
    ...sceneValues,
    condition: label,
    conditionSymbol: getConditionSymbol(kind, isDaylight),
  };
}

/** The values that change almost every hour. */
export function buildReadingTrack(context: BuildContext): Promise<SpanTrack> {
  return buildSpanTrack(context, {
    changeTimes: listWeatherChangeTimes(context),
    getValues: (instant) => getReadingValues(context, instant),
    isInTimeline: true,
  });
}

export function buildConditionTrack(context: BuildContext): Promise<SpanTrack> {
  return buildSpanTrack(context, {
    changeTimes: [...listWeatherChangeTimes(context), ...context.sunEvents.map(({ time }) => time)],
    getValues: (instant) => getConditionValues(context, instant),
    isInTimeline: true,
  });
}

function formatForecastDay(day: DailyForecast, options: FormatOptions): Record<string, string> {
  const { kind, label } = getCondition(day.conditionCode);
  return {
    weekday: formatWeekday(day.date),
    condition: label,
    conditionSymbol: getConditionSymbol(kind, true),
    precipChance: `${day.precipChancePct}%`,
    high: formatTemperature(day.highC, options),
    low: formatTemperature(day.lowC, options),
  };
}

function getForecastValues(context: BuildContext, instant: number): SpanValues {
  const { place, weather, formatOptions } = context;
  if (!weather) return {};
  const days = getForecastDays(weather, instant, place.timezone);
  const rows = days.map((day) => formatForecastDay(day, formatOptions));
  const todayRow = days[0]?.date === getLocalDate(instant, place.timezone) ? rows[0] : undefined;
  return {
    forecastDays: rows.length > 0 ? rows : null,
    high: todayRow?.high,
    low: todayRow?.low,
    lastUpdated: describeLastUpdate(getFetchTime(weather), instant, formatOptions),
  };
}

export function buildForecastTrack(context: BuildContext): Promise<SpanTrack> {
  return buildSpanTrack(context, {
    changeTimes: context.dayStartTimes,
    getValues: (instant) => getForecastValues(context, instant),
    isInTimeline: true,
  });
}
