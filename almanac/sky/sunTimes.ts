import { getTimes } from "suncalc";
import { addDays, getLocalDate, getLocalNoon, type IsoDate } from "@/utils/time";
import type { Observer } from "./observer";

/** The events around one solar noon. Each is null, independently, when it does not occur. */
export interface SunTimes {
  sunrise: number | null;
  /** May fall after local midnight at high latitudes. */
  sunset: number | null;
  /** Distinguishes polar day from polar night when both events are null. */
  isPolarDay: boolean;
}

export function getSunTimes({ lat, lon, timezone }: Observer, date: IsoDate): SunTimes {
  const times = getTimes(new Date(getLocalNoon(date, timezone)), lat, lon);
  return {
    sunrise: times.sunrise?.getTime() ?? null,
    sunset: times.sunset?.getTime() ?? null,
    isPolarDay: times.alwaysUp === true,
  };
}

/** Returns the local date's times, or the previous date's while its sunset is after `instant`. */
export function getDisplayedSunTimes(observer: Observer, instant: number): SunTimes {
  const today = getLocalDate(instant, observer.timezone);
  const previous = getSunTimes(observer, addDays(today, -1));
  const isPreviousSunsetPending = previous.sunset !== null && previous.sunset > instant;
  return isPreviousSunsetPending ? previous : getSunTimes(observer, today);
}
