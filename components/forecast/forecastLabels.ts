import { describeSunTimes } from "@/almanac/labels";
import type { Observer } from "@/almanac/sky/observer";
import { getSunTimes } from "@/almanac/sky/sunTimes";
import { getCondition } from "@/almanac/weather/conditions";
import type { DailyForecast } from "@/almanac/weather/report";
import {
  formatMonthAndDay,
  formatTemperature,
  formatWeekday,
  type FormatOptions,
} from "@/utils/format";
import { getLocalDate, parseIsoDate } from "@/utils/time";

/** The text of one forecast row, with a `summary` of it for screen readers. */
export function getForecastLabels(
  observer: Observer,
  day: DailyForecast,
  now: number,
  options: FormatOptions,
) {
  const isToday = day.date === getLocalDate(now, observer.timezone);
  const date = isToday ? "Today" : formatMonthAndDay(day.date);
  const high = formatTemperature(day.highC, options);
  const low = formatTemperature(day.lowC, options);
  // "No sunset today" becomes "No sunset" on the other days.
  const sunTimes = describeSunTimes(getSunTimes(observer, day.date), now, options).map((text) =>
    isToday ? text : text.replace(" today", ""),
  );
  const summary = [
    parseIsoDate(day.date).toFormat("cccc"),
    date,
    getCondition(day.conditionCode).label,
    `high ${high}${options.tempUnit}`,
    `low ${low}${options.tempUnit}`,
    `${day.precipChancePct}% chance of precipitation`,
    ...sunTimes,
  ].join(", ");
  return { weekday: formatWeekday(day.date), date, high, low, sunTimes, summary };
}
