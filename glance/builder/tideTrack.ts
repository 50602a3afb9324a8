import { EXTREME_NAMES, NO_STATION_TEXT, TIDES_UNAVAILABLE_TEXT } from "@/almanac/labels";
import { getTideState, getUpcomingExtremes } from "@/almanac/tides/tideState";
import { formatDayAndTime, formatHeight, formatTime } from "@/utils/format";
import type { SpanTrack } from "../document";
import { SYMBOLS } from "../symbols";
import type { BuildContext } from "./context";
import { removeDayPeriod } from "./text";
import { buildSpanTrack, findChangeTimes, type SpanValues } from "./tracks";

function getTideValues({ tides, formatOptions }: BuildContext, instant: number): SpanValues {
  const tide = tides && getTideState(tides, instant);
  if (!tides || !tide) return {};
  const tideEvents = getUpcomingExtremes(tides, instant).map(({ type, time, heightM }) => ({
    eventName: EXTREME_NAMES[type],
    eventTime: formatDayAndTime(time, instant, formatOptions),
    eventHeight: formatHeight(heightM, formatOptions),
  }));
  return {
    tideEvents,
    tideDirection: tide.isRising ? "Rising" : "Falling",
    tideSymbol: tide.isRising ? SYMBOLS.rising : SYMBOLS.falling,
    nextTideName: tideEvents[0]?.eventName,
    nextTideTime: tideEvents[0]?.eventTime,
    nextTideHeight: tideEvents[0]?.eventHeight,
    nextTideClock: removeDayPeriod(formatTime(tide.nextExtreme.time, formatOptions)),
  };
}

export async function buildTideTrack(context: BuildContext): Promise<SpanTrack> {
  const { tides, place } = context;
  // The direction also changes between two extremes of one type.
  const turnTimes = await findChangeTimes(
    context,
    (instant) => tides && getTideState(tides, instant)?.isRising,
  );
  const extremeTimes = tides?.extremes.map(({ time }) => time) ?? [];
  return buildSpanTrack(context, {
    changeTimes: [...context.dayStartTimes, ...extremeTimes, ...turnTimes],
    getValues: (instant) => ({
      ...getTideValues(context, instant),
      stationName: place.tideStation?.name,
      noTideReason: place.tideStation ? TIDES_UNAVAILABLE_TEXT : NO_STATION_TEXT,
    }),
    isInTimeline: true,
  });
}
