import { getMoonIllumination, getMoonPosition } from "suncalc";
import type { Coordinates } from "@/utils/coordinates";
import { normalizeDegrees } from "@/utils/math";
import type { SkyPosition } from "./observer";

export type MoonPhaseName =
  | "New moon"
  | "Waxing crescent"
  | "First quarter"
  | "Waxing gibbous"
  | "Full moon"
  | "Waning gibbous"
  | "Last quarter"
  | "Waning crescent";

export interface MoonState extends SkyPosition {
  /** 0 new, 0.25 first quarter, 0.5 full, 0.75 last quarter. */
  phase: number;
  /** Lit fraction of the disc, 0–1. */
  illumination: number;
  name: MoonPhaseName;
  /** Direction of the lit limb as observed, clockwise from the zenith: 90 is lit on the right. */
  brightLimbAngleDeg: number;
  /** Direction of the disc's north as observed, clockwise from the zenith. Rotates the maria. */
  northAngleDeg: number;
}

export const SYNODIC_MONTH_DAYS = 29.530589;

// New, full and the quarters keep their names for one day on either side.
const PRINCIPAL_PHASE_TOLERANCE = 1 / SYNODIC_MONTH_DAYS;

export function getMoonPhase(instant: number): number {
  return getMoonIllumination(new Date(instant)).phase;
}

export function getIllumination(phase: number): number {
  return (1 - Math.cos(2 * Math.PI * phase)) / 2;
}

export function getMoonPhaseName(phase: number): MoonPhaseName {
  const isNear = (target: number) => Math.abs(phase - target) <= PRINCIPAL_PHASE_TOLERANCE;
  if (isNear(0) || isNear(1)) return "New moon";
  if (isNear(0.25)) return "First quarter";
  if (isNear(0.5)) return "Full moon";
  if (isNear(0.75)) return "Last quarter";
  if (phase < 0.25) return "Waxing crescent";
  if (phase < 0.5) return "Waxing gibbous";
  return phase < 0.75 ? "Waning gibbous" : "Waning crescent";
}

export function getMoonState({ lat, lon }: Coordinates, instant: number): MoonState {
  const date = new Date(instant);
  const { altitude, azimuth, parallacticAngle } = getMoonPosition(date, lat, lon);
  const { phase, angle } = getMoonIllumination(date);
  // suncalc's position angles run counterclockwise from celestial north.
  return {
    elevationDeg: altitude,
    azimuthDeg: azimuth,
    phase,
    illumination: getIllumination(phase),
    name: getMoonPhaseName(phase),
    brightLimbAngleDeg: normalizeDegrees(parallacticAngle - angle),
    northAngleDeg: normalizeDegrees(parallacticAngle),
  };
}
