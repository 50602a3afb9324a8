import { describeSunTimes, formatEventTime } from "@/almanac/labels";
import { getSunState } from "@/almanac/sky/sun";
import { getDisplayedSunTimes } from "@/almanac/sky/sunTimes";
import type { Coordinates } from "@/utils/coordinates";
import { DAY_MS } from "@/utils/time";
import type { SpanTrack } from "../document";
import { SYMBOLS } from "../symbols";
import type { BuildContext } from "./context";
import { removeDayPeriod } from "./text";
import { buildSpanTrack, type SpanValues } from "./tracks";

const SUN_EVENT_NAMES = { sunrise: "Sunrise", sunset: "Sunset" };

// The geometric elevation of the sun's center at sunrise and sunset.
const SUNRISE_ELEVATION_DEG = -0.833;

export function isSunUp(coordinates: Coordinates, instant: number): boolean {
  return getSunState(coordinates, instant).elevationDeg > SUNRISE_ELEVATION_DEG;
}

function getSunValues(context: BuildContext, instant: number): SpanValues {
  const { place, formatOptions, sunEvents } = context;
  const labels = describeSunTimes(getDisplayedSunTimes(place, instant), instant, formatOptions);
  const sunLabels = labels.map((sunLabel) => ({ sunLabel }));

  const nextEvent = sunEvents.find(({ time }) => time > instant && time < instant + DAY_MS);
  if (!nextEvent) {
    const isUp = isSunUp(place, instant + DAY_MS / 2);
    return {
      sunLabels,
      sunSummary: labels.at(-1),
      sunSymbol: isUp ? SYMBOLS.sun : SYMBOLS.night,
      sunEventName: SUN_EVENT_NAMES[isUp ? "sunset" : "sunrise"],
      sunEventClock: "None",
    };
  }
  const time = formatEventTime(nextEvent.time, formatOptions);
  return {
    sunLabels,
    sunSummary: `${SUN_EVENT_NAMES[nextEvent.type]} ${time}`,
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
