import { getPosition } from "suncalc";
import type { Coordinates } from "@/utils/coordinates";
import { toRadians } from "@/utils/math";
import type { SkyPosition } from "./observer";

export const SOLAR_PHASES = ["dawn", "day", "golden", "dusk", "night"] as const;
export type SolarPhase = (typeof SOLAR_PHASES)[number];

/** `elevationDeg` is geometric: it excludes atmospheric refraction. */
export interface SunState extends SkyPosition {
  /** True from solar midnight to solar noon. */
  isRising: boolean;
  phase: SolarPhase;
}

// The geometric elevation at which the upper limb touches the horizon.
const SUNRISE_ELEVATION_DEG = -0.833;

// suncalc applies this constant refraction at and below the geometric horizon.
const HORIZON_REFRACTION_DEG = 0.484;

/** Inverts suncalc's refraction with Bennett's formula (Meeus 16.3), to within 0.002°. */
function removeRefraction(apparentDeg: number): number {
  if (apparentDeg <= HORIZON_REFRACTION_DEG) return apparentDeg - HORIZON_REFRACTION_DEG;
  const refractionArcmin = 1 / Math.tan(toRadians(apparentDeg + 7.31 / (apparentDeg + 4.4)));
  return apparentDeg - refractionArcmin / 60;
}

export function getSolarPhase(elevationDeg: number, isRising: boolean): SolarPhase {
  if (elevationDeg < -6) return "night";
  if (elevationDeg < 6) return isRising ? "dawn" : "dusk";
  return elevationDeg <= 15 ? "golden" : "day";
}

export function getSunState({ lat, lon }: Coordinates, instant: number): SunState {
  const { altitude, azimuth } = getPosition(new Date(instant), lat, lon);
  const elevationDeg = removeRefraction(altitude);
  const isRising = azimuth < 180;
  return {
    elevationDeg,
    azimuthDeg: azimuth,
    isRising,
    phase: getSolarPhase(elevationDeg, isRising),
  };
}

/** True between sunrise and sunset. */
export function isSunUp({ elevationDeg }: SunState): boolean {
  return elevationDeg > SUNRISE_ELEVATION_DEG;
}
