import { formatEventTime } from "@/almanac/labels";
import { getIllumination, getMoonPhase, getMoonPhaseName } from "@/almanac/sky/moon";
import { findNextSyzygy, getMoonRiseSet } from "@/almanac/sky/moonEvents";
import { formatPercent } from "@/utils/format";
import { DAY_MS, getLocalDate, MINUTE_MS } from "@/utils/time";
import type { SpanTrack } from "../document";
import type { BuildContext } from "./context";
import { buildSpanTrack, findChangeTimes, type SpanValues } from "./tracks";

const SYZYGY_NAMES = { new: "New moon", full: "Full moon" };

// The percentage changes at most about every two hours.
const PHASE_SCAN_STEP_MINUTES = 120;

/** Example: "Full moon in 5 days". */
function describeNextSyzygy(instant: number, timezone: string): string {
  const { type, time } = findNextSyzygy(instant);
  const getDayNumber = (dayInstant: number) =>
    Date.parse(getLocalDate(dayInstant, timezone)) / DAY_MS;
  const dayCount = getDayNumber(time) - getDayNumber(instant);
  if (dayCount <= 0) return `${SYZYGY_NAMES[type]} today`;
  if (dayCount === 1) return `${SYZYGY_NAMES[type]} tomorrow`;
  return `${SYZYGY_NAMES[type]} in ${dayCount} days`;
}

function getMoonEventValues({ place, formatOptions }: BuildContext, instant: number): SpanValues {
  const { moonrise, moonset } = getMoonRiseSet(place, getLocalDate(instant, place.timezone));
  const formatMoonTime = (time: number | null) =>
    time === null ? "None" : formatEventTime(time, formatOptions);
  return {
    moonrise: formatMoonTime(moonrise),
    moonset: formatMoonTime(moonset),
    nextSyzygy: describeNextSyzygy(instant, place.timezone),
  };
}

export function buildMoonEventTrack(context: BuildContext): Promise<SpanTrack> {
  // Syzygies are two weeks apart, so at most one is in range. Its time is accurate to a minute.
  const afterSyzygyTime = findNextSyzygy(context.startTime).time + MINUTE_MS;
  return buildSpanTrack(context, {
    changeTimes: [...context.dayStartTimes, afterSyzygyTime],
    getValues: (instant) => getMoonEventValues(context, instant),
    isInTimeline: false,
  });
}

function getMoonPhaseValues(instant: number): SpanValues {
  const phase = getMoonPhase(instant);
  return {
    moonName: getMoonPhaseName(phase),
    moonPercent: formatPercent(getIllumination(phase)),
  };
}

export async function buildMoonPhaseTrack(context: BuildContext): Promise<SpanTrack> {
  const getKey = (instant: number) => JSON.stringify(getMoonPhaseValues(instant));
  return buildSpanTrack(context, {
    changeTimes: await findChangeTimes(context, getKey, PHASE_SCAN_STEP_MINUTES),
    getValues: getMoonPhaseValues,
    isInTimeline: false,
  });
}
