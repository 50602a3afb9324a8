import type { PlaceReports } from "@/almanac/moment";
import type { Place } from "@/almanac/places/place";
import type { SceneId } from "@/almanac/sceneId";
import { getSunTimes } from "@/almanac/sky/sunTimes";
import type { FormatOptions } from "@/utils/format";
import { addDays, getDayStart, HOUR_MS, type IsoDate } from "@/utils/time";

/** All that one place's tracks depend on. It holds a date, not an instant, so it is stable all day. */
export interface PlaceInput extends PlaceReports {
  place: Place;
  formatOptions: FormatOptions;
  defaultScene: SceneId;
  /** The current date in the place's zone. */
  today: IsoDate;
}

/** Awaited between small units of work, so that the caller can release the JavaScript thread. */
export type YieldThread = () => Promise<void>;

export interface SunEvent {
  type: "sunrise" | "sunset";
  time: number;
}

export interface BuildContext extends PlaceInput {
  startTime: number;
  endTime: number;
  /** Each local date that overlaps [`startTime`, `endTime`), and the instant at which it starts. */
  dates: IsoDate[];
  dayStartTimes: number[];
  /** Ascending. Extends one day past `endTime`, so that the last evening has a next event. */
  sunEvents: SunEvent[];
  yieldThread: YieldThread;
}

// Today and seven more, so that a document built just before midnight lasts seven whole days.
const DAY_COUNT = 8;

// Covers the graph's past hours just after midnight, and a watch whose clock is behind the phone's.
const LOOKBACK_MS = 6 * HOUR_MS;

export async function createBuildContext(
  input: PlaceInput,
  yieldThread: YieldThread,
): Promise<BuildContext> {
  const { place, today } = input;
  const dates = Array.from({ length: DAY_COUNT + 1 }, (_, index) => addDays(today, index - 1));
  const endDate = addDays(today, DAY_COUNT);

  const sunEvents: SunEvent[] = [];
  for (const date of [...dates, endDate]) {
    const { sunrise, sunset } = getSunTimes(place, date);
    if (sunrise !== null) sunEvents.push({ type: "sunrise", time: sunrise });
    if (sunset !== null) sunEvents.push({ type: "sunset", time: sunset });
    await yieldThread();
  }
  return {
    ...input,
    startTime: getDayStart(today, place.timezone) - LOOKBACK_MS,
    endTime: getDayStart(endDate, place.timezone),
    dates,
    dayStartTimes: dates.map((date) => getDayStart(date, place.timezone)),
    sunEvents: sunEvents.sort((first, second) => first.time - second.time),
    yieldThread,
  };
}
