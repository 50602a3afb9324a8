import { addDays, getLocalDate, type TimeRange } from "@/utils/time";
import type { Observer } from "./observer";
import { getSunState, isSunUp } from "./sun";
import { getSunTimes } from "./sunTimes";

/** Returns the sunrises and sunsets inside `interval`, in order. */
function listSunEvents(observer: Observer, { startTime, endTime }: TimeRange): number[] {
  // At high latitudes a date's events can fall on the adjacent dates.
  const firstDate = addDays(getLocalDate(startTime, observer.timezone), -1);
  const lastDate = addDays(getLocalDate(endTime, observer.timezone), 1);
  const eventTimes: number[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    const { sunrise, sunset } = getSunTimes(observer, date);
    eventTimes.push(...[sunrise, sunset].filter((time) => time !== null));
  }
  return eventTimes.filter((time) => startTime < time && time < endTime);
}

/** Returns the parts of `interval` in which the sun is down: all of it in polar night. */
export function listNights(observer: Observer, interval: TimeRange): TimeRange[] {
  const eventTimes = listSunEvents(observer, interval);
  return [interval.startTime, ...eventTimes]
    .map((startTime, index) => ({ startTime, endTime: eventTimes[index] ?? interval.endTime }))
    .filter(({ startTime, endTime }) => !isSunUp(getSunState(observer, (startTime + endTime) / 2)));
}
