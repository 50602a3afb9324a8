// Display text that the phone, the watch and the widgets share.
import { formatDayAndTime, formatPercent, formatTime, type FormatOptions } from "@/utils/format";
import { MINUTE_MS } from "@/utils/time";
import type { MoonState } from "./sky/moon";
import type { SunTimes } from "./sky/sunTimes";
import type { TideState } from "./tides/tideState";

export const EXTREME_NAMES = { H: "High", L: "Low" } as const;
export const WEATHER_UNAVAILABLE_TEXT = "Weather unavailable offline";
export const TIDES_UNAVAILABLE_TEXT = "Tide predictions unavailable";
export const NO_STATION_TEXT = "No U.S. tide station nearby";
export const TIDE_DATUM_TEXT =
  "NOAA predictions, relative to mean lower low water (MLLW). Not for navigation.";
export const FOLLOW_APP_TEXT = "Follow app";

/** Rounds to the nearest minute, as almanacs do; `formatTime` truncates, as clocks do. */
export function formatEventTime(instant: number, options: FormatOptions): string {
  return formatTime(instant + MINUTE_MS / 2, options);
}

/** Returns one or two labels. A past event is in the past tense: "Sunrise was 7:52 AM". */
export function describeSunTimes(
  { sunrise, sunset, isPolarDay }: SunTimes,
  instant: number,
  options: FormatOptions,
): string[] {
  const sunriseLabel =
    sunrise === null
      ? "No sunrise today"
      : `${sunrise <= instant ? "Sunrise was" : "Sunrise"} ${formatEventTime(sunrise, options)}`;
  const sunsetLabel =
    sunset === null
      ? "No sunset today"
      : `${sunset <= instant ? "Sunset was" : "Sunset"} ${formatEventTime(sunset, options)}`;
  if (sunrise === null && sunset === null) return [isPolarDay ? sunsetLabel : sunriseLabel];
  return [sunriseLabel, sunsetLabel];
}

/** Example: "Waxing gibbous 72%". */
export function describeMoon({ name, illumination }: MoonState): string {
  return `${name} ${formatPercent(illumination)}`;
}

/** Example: "Tide rising · High 5:12 PM". */
export function describeTide(tide: TideState, instant: number, options: FormatOptions): string {
  const { type, time } = tide.nextExtreme;
  const direction = tide.isRising ? "rising" : "falling";
  return `Tide ${direction} · ${EXTREME_NAMES[type]} ${formatDayAndTime(time, instant, options)}`;
}

/** Example: "Last updated Thu 10:50 PM". */
export function describeLastUpdate(fetchTime: number, now: number, options: FormatOptions): string {
  return `Last updated ${formatDayAndTime(fetchTime, now, options)}`;
}
