import type { GlanceValue, NumberTrack, SpanTrack } from "../document";
import { toInstant, toMinute } from "../reader/values";
import type { BuildContext } from "./context";

/** The values of one span. A null or missing value is absent. */
export type SpanValues = Record<string, GlanceValue | null | undefined>;

interface SpanTrackDefinition {
  /** Every instant at which `getValues` may change, in any order. */
  changeTimes: number[];
  getValues: (instant: number) => SpanValues;
  isInTimeline: boolean;
}

const DEFAULT_SCAN_STEP_MINUTES = 30;

/** Returns the first whole minute at or after each of `times` that the place covers, ascending. */
export function toTrackMinutes(context: BuildContext, times: number[]): number[] {
  const endMinute = toMinute(context, context.endTime);
  const minutes = new Set(times.map((time) => Math.ceil(toMinute(context, time))));
  return [...minutes]
    .filter((minute) => minute >= 0 && minute < endMinute)
    .sort((first, second) => first - second);
}

/** Evaluates `getValues` at each change time, and merges consecutive spans that are equal. */
export async function buildSpanTrack(
  context: BuildContext,
  { changeTimes, getValues, isInTimeline }: SpanTrackDefinition,
): Promise<SpanTrack> {
  const startMinutes: number[] = [];
  const spans: SpanValues[] = [];
  for (const minute of toTrackMinutes(context, [context.startTime, ...changeTimes])) {
    const values = getValues(toInstant(context, minute));
    if (JSON.stringify(values) !== JSON.stringify(spans.at(-1))) {
      startMinutes.push(minute);
      spans.push(values);
    }
    await context.yieldThread();
  }

  const columns: SpanTrack["columns"] = {};
  for (const name of new Set(spans.flatMap(Object.keys))) {
    columns[name] = spans.map((values) => values[name] ?? null);
  }
  return { startMinutes, columns, isInTimeline };
}

/**
 * Returns the first whole minute after each change of `getKey`, by bisection. It misses a change
 * that reverts within `scanStepMinutes`.
 */
export async function findChangeTimes(
  context: BuildContext,
  getKey: (instant: number) => unknown,
  scanStepMinutes = DEFAULT_SCAN_STEP_MINUTES,
): Promise<number[]> {
  const getKeyAt = (minute: number) => getKey(toInstant(context, minute));
  const endMinute = toMinute(context, context.endTime);
  const changeTimes: number[] = [];

  let lowMinute = 0;
  let key = getKeyAt(0);
  while (lowMinute < endMinute) {
    let highMinute = lowMinute + scanStepMinutes;
    if (getKeyAt(highMinute) !== key) {
      while (highMinute - lowMinute > 1) {
        const middleMinute = Math.floor((lowMinute + highMinute) / 2);
        if (getKeyAt(middleMinute) === key) lowMinute = middleMinute;
        else highMinute = middleMinute;
      }
      changeTimes.push(toInstant(context, highMinute));
      key = getKeyAt(highMinute);
    }
    lowMinute = highMinute;
    await context.yieldThread();
  }
  return changeTimes;
}

export function encodeNumberTrack(
  samples: number[],
  format: Omit<NumberTrack, "deltas">,
): NumberTrack {
  const integers = samples.map((sample) => Math.round(sample * format.divisor));
  return { ...format, deltas: integers.map((value, index) => value - (integers[index - 1] ?? 0)) };
}
