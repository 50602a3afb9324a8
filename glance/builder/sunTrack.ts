import { describeSunTimes, formatEventTime } from "@/almanac/labels";
import { getSunState, isSunUp } from "@/almanac/sky/sun";
import { getDisplayedSunTimes } from "@/almanac/sky/sunTimes";
import { DAY_MS } from "@/utils/time";
import type { SpanTrack } from "../document";
import { SYMBOLS } from "../symbols";
import type { BuildContext } from "./context";
import { removeDayPeriod } from "./text";
import { buildSpanTrack, type SpanValues } from "./tracks";

const SUN_EVENT_NAMES = { sunrise: "Sunrise", sunset: "Sunset" };

function toLabelRows(labels: string[]) {
  return labels.map((sunLabel) => ({ sunLabel }));
}

function getSunValues(context: BuildContext, instant: number): SpanValues {
  const { place, formatOptions, sunEvents } = context;
  const sunTimes = getDisplayedSunTimes(place, instant);
  const labels = describeSunTimes(sunTimes, instant, formatOptions);

  const nextEvent = sunEvents.find(({ time }) => time > instant && time < instant + DAY_MS);
  if (!nextEvent) {
    const isPolarDay = isSunUp(getSunState(place, instant + DAY_MS / 2));
    return {
      sunLabels: toLabelRows(labels),
      sunSummary: labels.at(-1),
      sunSymbol: isPolarDay ? SYMBOLS.sun : SYMBOLS.night,
      sunEventName: SUN_EVENT_NAMES[isPolarDay ? "sunset" : "sunrise"],
      sunEventClock: "None",
    };
  }

  const time = formatEventTime(nextEvent.time, formatOptions);
  const sunSummary = `${SUN_EVENT_NAMES[nextEvent.type]} ${time}`;
  const isAfterSunset = sunTimes.sunset !== null && sunTimes.sunset <= instant;
  return {
    // After sunset, the next sunrise replaces the past one.
    sunLabels: toLabelRows(isAfterSunset ? [...labels.slice(1), sunSummary] : labels),
    sunSummary,
    sunSymbol: SYMBOLS[nextEvent.type],
    sunEventName: SUN_EVENT_NAMES[nextEvent.type],
    sunEventClock: removeDayPeriod(time),
  };
}

export function buildSunTrack(context: BuildContext): Promise<SpanTrack> {
  return buildSpanTrack(context, {
    changeTimes: [...context.dayStartTimes, ...context.sunEvents.map(({ time }) => time)],
    getValues: (instant) => getSunValues(context, instant),
    isInTimeline: true,
  });
}
