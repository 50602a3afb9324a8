import { getFraction, lerp } from "@/utils/math";
import { MINUTE_MS } from "@/utils/time";
import type { TideCurve, TideExtreme, TideReport } from "./report";

export interface TideState {
  heightM: number;
  /** `heightM` scaled to the report's range: 0 at its lowest extreme, 1 at its highest. */
  level: number;
  isRising: boolean;
  nextExtreme: TideExtreme;
}

export const UPCOMING_EXTREME_COUNT = 4;
export const MID_TIDE_LEVEL = 0.5;

// Long enough that millimeter rounding in the curve does not flip the sign of the slope.
const SLOPE_INTERVAL_MS = 30 * MINUTE_MS;

function interpolateCurve(curve: TideCurve, instant: number): number | null {
  const position = (instant - curve.startTime) / curve.stepMs;
  const index = Math.floor(position);
  const before = curve.heightsM[index];
  const after = curve.heightsM[index + 1];
  if (before === undefined || after === undefined) return null;
  return lerp(before, after, position - index);
}

function findAdjacentExtremes(extremes: TideExtreme[], instant: number) {
  const nextIndex = extremes.findIndex(({ time }) => time > instant);
  return { previous: extremes[nextIndex - 1], next: extremes[nextIndex] };
}

/** Half-cosine interpolation. It is monotonic, so two consecutive lows get no high between them. */
function interpolateExtremes(extremes: TideExtreme[], instant: number): number | null {
  const { previous, next } = findAdjacentExtremes(extremes, instant);
  if (!previous || !next) return null;
  const fraction = getFraction(instant, previous.time, next.time);
  return lerp(previous.heightM, next.heightM, (1 - Math.cos(Math.PI * fraction)) / 2);
}

/** Returns null when `instant` is outside the predictions. */
export function getTideHeightM({ curve, extremes }: TideReport, instant: number): number | null {
  return (curve && interpolateCurve(curve, instant)) ?? interpolateExtremes(extremes, instant);
}

export function getUpcomingExtremes(report: TideReport, instant: number): TideExtreme[] {
  return report.extremes.filter(({ time }) => time > instant).slice(0, UPCOMING_EXTREME_COUNT);
}

function getTideLevel(report: TideReport, heightM: number): number {
  const heightsM = report.extremes.map((extreme) => extreme.heightM);
  const minM = Math.min(...heightsM);
  const maxM = Math.max(...heightsM);
  return minM === maxM ? MID_TIDE_LEVEL : getFraction(heightM, minM, maxM);
}

/** Returns null when the report has no height at `instant` or no extreme after it. */
export function getTideState(report: TideReport, instant: number): TideState | null {
  const heightM = getTideHeightM(report, instant);
  const { previous, next } = findAdjacentExtremes(report.extremes, instant);
  if (heightM === null || !next) return null;

  let isRising = next.type === "H";
  if (previous?.type === next.type) {
    // Between two extremes of one type only the slope gives the direction.
    isRising = (getTideHeightM(report, instant + SLOPE_INTERVAL_MS) ?? next.heightM) > heightM;
  }
  return { heightM, level: getTideLevel(report, heightM), isRising, nextExtreme: next };
}
