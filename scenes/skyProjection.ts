// The observer faces the equator: east is on the left in the northern hemisphere.
import { lerp, toRadians } from "@/utils/math";

// The elevation that reaches about half of the band. Low elevations get most of it, so that a rising
// or setting body visibly moves, and a low one still clears the subject near the meridian.
const ELEVATION_SCALE_DEG = 18;
const MERIDIAN_ELEVATION_SCALE_DEG = 3;
/** Moves bearings away from the center, where the subject stands. Below 0.5 it keeps their order. */
const AZIMUTH_SPREAD = 0.3;

/** Returns the component of a bearing toward the right of the picture, from -1 to 1. */
export function getRightwardComponent(azimuthDeg: number, latitude: number): number {
  const eastward = Math.sin(toRadians(azimuthDeg));
  return latitude >= 0 ? -eastward : eastward;
}

/** Returns 0 at the left end of the sky and 1 at the right end. */
export function projectAzimuth(azimuthDeg: number, latitude: number): number {
  const rightward = getRightwardComponent(azimuthDeg, latitude);
  return (1 + rightward * (1 + AZIMUTH_SPREAD * (1 - rightward ** 2))) / 2;
}

/** Returns -1 at the nadir, 0 on the horizon and 1 at the zenith. */
export function projectElevation(elevationDeg: number, azimuthDeg: number): number {
  const meridianWeight = elevationDeg > 0 ? Math.cos(toRadians(azimuthDeg)) ** 2 : 0;
  const scaleDeg = lerp(ELEVATION_SCALE_DEG, MERIDIAN_ELEVATION_SCALE_DEG, meridianWeight);
  const compressElevation = (degrees: number) => degrees / (Math.abs(degrees) + scaleDeg);
  return compressElevation(elevationDeg) / compressElevation(90);
}
