import { EXTREME_NAMES } from "@/almanac/labels";
import { getTideState, getUpcomingExtremes } from "@/almanac/tides/tideState";
import { formatDayAndTime, formatHeight, formatTime } from "@/utils/format";
import type { SpanTrack } from "../document";
import { SYMBOLS } from "../symbols";
import type { BuildContext } from "./context";
import { removeDayPeriod } from "./text";
import { buildSpanTrack, findChangeTimes, type SpanValues } from "./tracks";

/** Memoizes `formatDayAndTime`: each extreme is in several spans, and zone lookups are slow. */
function createTimeFormatter({ dayStartTimes, formatOptions }: BuildContext) {
  const textsByKey: Record<string, string> = {};
  return (time: number, now: number) => {
    const dayIndex = dayStartTimes.findIndex((dayStartTime) => dayStartTime > now);
    return (textsByKey[`${time},${dayIndex}`] ??= formatDayAndTime(time, now, formatOptions));
  };
}

export async function buildTideTrack(context: BuildContext): Promise<SpanTrack> {
  const { tides, formatOptions } = context;
  const formatExtremeTime = createTimeFormatter(context);

  function getValues(instant: number): SpanValues {
    const tide = tides && getTideState(tides, instant);
    if (!tides || !tide) return {};
    const values: SpanValues = {
      tideDirection: tide.isRising ? "Rising" : "Falling",
      tideSymbol: tide.isRising ? SYMBOLS.rising : SYMBOLS.falling,
      tide1Clock: removeDayPeriod(formatTime(tide.nextExtreme.time, formatOptions)),
    };
    // Numbered values instead of rows: each column repeats the previous one, so it compresses well.
    getUpcomingExtremes(tides, instant).forEach((extreme, index) => {
      values[`tide${index + 1}Name`] = EXTREME_NAMES[extreme.type];
      values[`tide${index + 1}Time`] = formatExtremeTime(extreme.time, instant);
      values[`tide${index + 1}Height`] = formatHeight(extreme.heightM, formatOptions);
    });
    return values;
  }

  // The direction also changes between two extremes of one type.
  const directionChangeTimes = await findChangeTimes(
    context,
    (instant) => tides && getTideState(tides, instant)?.isRising,
  );
  const extremeTimes = tides?.extremes.map(({ time }) => time) ?? [];
  const changeTimes = [...context.dayStartTimes, ...extremeTimes, ...directionChangeTimes];
  return buildSpanTrack(context, { changeTimes, getValues, isInTimeline: true });
}
