import { getMoonState, SYNODIC_MONTH_DAYS } from "@/almanac/sky/moon";
import type { Observer } from "@/almanac/sky/observer";
import { getSunState } from "@/almanac/sky/sun";
import { toRadians } from "@/utils/math";
import { DAY_MS, getDayStart, getLocalNoon, MINUTE_MS, type IsoDate } from "@/utils/time";

// Beyond these elevations of the sun, no golden hour or twilight tints the scene.
const MIN_DAY_ELEVATION_DEG = 19;
const MAX_NIGHT_ELEVATION_DEG = -12;

// The sine of the azimuth, for a mid-morning sun. At noon it would stand behind the subject.
const PREFERRED_SUN_EASTING = 0.7;
const PREFERRED_MOON_ELEVATION_DEG = 35;

const SAMPLE_STEP_MS = 30 * MINUTE_MS;
const MAX_MONTH_COUNT = 13;

/**
 * Returns the matching instants in the 24 hours from `startTime`. In a season that has none, it
 * advances by whole lunar months, which preserves the moon's phase.
 */
function findInstants(startTime: number, isMatch: (instant: number) => boolean): number[] {
  for (let monthCount = 0; monthCount <= MAX_MONTH_COUNT; monthCount++) {
    const firstInstant = startTime + Math.round(monthCount * SYNODIC_MONTH_DAYS) * DAY_MS;
    const instants = Array.from(
      { length: DAY_MS / SAMPLE_STEP_MS },
      (_, index) => firstInstant + index * SAMPLE_STEP_MS,
    ).filter(isMatch);
    if (instants.length > 0) return instants;
  }
  throw new Error(`No instant matches within ${MAX_MONTH_COUNT} lunar months of ${startTime}`);
}

function selectClosest(instants: number[], target: number, getValue: (instant: number) => number) {
  const getDistance = (instant: number) => Math.abs(getValue(instant) - target);
  return instants.reduce((best, next) => (getDistance(next) < getDistance(best) ? next : best));
}

/** Returns an instant of full daylight on `date`, or in a later month when `date` has none. */
export function getDayInstant(observer: Observer, date: IsoDate): number {
  const instants = findInstants(
    getDayStart(date, observer.timezone),
    (instant) => getSunState(observer, instant).elevationDeg >= MIN_DAY_ELEVATION_DEG,
  );
  const getEasting = (instant: number) =>
    Math.sin(toRadians(getSunState(observer, instant).azimuthDeg));
  return selectClosest(instants, PREFERRED_SUN_EASTING, getEasting);
}

/** Returns an instant of full darkness in the night after `date`, with the moon up if it rises. */
export function getNightInstant(observer: Observer, date: IsoDate): number {
  const instants = findInstants(
    getLocalNoon(date, observer.timezone),
    (instant) => getSunState(observer, instant).elevationDeg <= MAX_NIGHT_ELEVATION_DEG,
  );
  const getElevationDeg = (instant: number) => getMoonState(observer, instant).elevationDeg;
  return selectClosest(instants, PREFERRED_MOON_ELEVATION_DEG, getElevationDeg);
}
