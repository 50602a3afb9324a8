import { listNights } from "@/almanac/sky/nights";
import type { TideReport } from "@/almanac/tides/report";
import { getTideHeightM } from "@/almanac/tides/tideState";
import { formatTime, formatWeekday } from "@/utils/format";
import { lerp } from "@/utils/math";
import { MINUTE_MS, parseIsoDate } from "@/utils/time";
import { convertHeight, type HeightUnit } from "@/utils/units";
import type { GlanceTide } from "../document";
import { toMinute } from "../reader/values";
import type { BuildContext } from "./context";
import { encodeNumberTrack } from "./tracks";

// NOAA's own step. The track keeps every n-th of these samples, for the largest n in `STRIDES`
// whose interpolation error is within `MAX_ERROR_M`, so a large tidal range gets a shorter step.
const SAMPLE_STEP_MINUTES = 6;
const STRIDES = [10, 5, 3, 2];
const MAX_ERROR_M = 0.02;

// Rounding adds at most 7 mm to the error.
const HEIGHT_DIVISORS: Record<HeightUnit, number> = { m: 100, ft: 25 };

// Leaves room for the marker above the highest and below the lowest water.
const RANGE_MARGIN_FRACTION = 0.16;
const MIN_RANGE_MARGIN_M = 0.05;

const TICK_HOURS = [0, 6, 12, 18];

/** Samples the predictions from the first instant that has a height until the last extreme. */
async function sampleHeights(context: BuildContext, report: TideReport) {
  const endTime = Math.min(context.endTime, report.extremes.at(-1)?.time ?? -Infinity);
  const heightsM: number[] = [];
  let startMinute = 0;
  for (let time = context.startTime; time < endTime; time += SAMPLE_STEP_MINUTES * MINUTE_MS) {
    const heightM = getTideHeightM(report, time);
    if (heightM === null) {
      heightsM.length = 0;
      startMinute = toMinute(context, time) + SAMPLE_STEP_MINUTES;
    } else {
      heightsM.push(heightM);
    }
    await context.yieldThread();
  }
  return { startMinute, heightsM };
}

function isStrideAccurate(heightsM: number[], stride: number): boolean {
  return heightsM.every((heightM, index) => {
    const offset = index % stride;
    const beforeM = heightsM[index - offset];
    const afterM = heightsM[index - offset + stride];
    if (beforeM === undefined || afterM === undefined) return true;
    return Math.abs(lerp(beforeM, afterM, offset / stride) - heightM) <= MAX_ERROR_M;
  });
}

function listNightMinutes(context: BuildContext): GlanceTide["nights"] {
  return listNights(context.place, context).map(({ startTime, endTime }) => ({
    startMinute: Math.ceil(toMinute(context, startTime)),
    endMinute: Math.ceil(toMinute(context, endTime)),
  }));
}

async function listTicks(context: BuildContext): Promise<GlanceTide["ticks"]> {
  const ticks: GlanceTide["ticks"] = [];
  for (const date of context.dates) {
    const dayStart = parseIsoDate(date, context.place.timezone);
    for (const hour of TICK_HOURS) {
      const time = dayStart.set({ hour }).toMillis();
      const hourText = formatTime(time, context.formatOptions).replace(":00", "");
      const text = hour === 0 ? formatWeekday(date) : hourText;
      ticks.push({ minute: toMinute(context, time), text });
      await context.yieldThread();
    }
  }
  return ticks;
}

/** Returns null when the place has no predictions in its range. */
export async function buildTideCurve(context: BuildContext): Promise<GlanceTide | null> {
  if (!context.tides) return null;
  const { startMinute, heightsM } = await sampleHeights(context, context.tides);
  if (heightsM.length === 0) return null;

  const { heightUnit } = context.formatOptions;
  const divisor = HEIGHT_DIVISORS[heightUnit];
  const toDisplayHeight = (heightM: number) =>
    Math.round(convertHeight(heightM, heightUnit) * divisor) / divisor;
  const stride = STRIDES.find((candidate) => isStrideAccurate(heightsM, candidate)) ?? 1;
  const heights = heightsM.filter((_, index) => index % stride === 0).map(toDisplayHeight);
  const minM = Math.min(...heightsM);
  const maxM = Math.max(...heightsM);
  const marginM = Math.max((maxM - minM) * RANGE_MARGIN_FRACTION, MIN_RANGE_MARGIN_M);
  const stepMinutes = stride * SAMPLE_STEP_MINUTES;
  return {
    heights: encodeNumberTrack(heights, { startMinute, stepMinutes, divisor }),
    minHeight: toDisplayHeight(minM - marginM),
    maxHeight: toDisplayHeight(maxM + marginM),
    nights: listNightMinutes(context),
    ticks: await listTicks(context),
  };
}
