// The observer faces the equator: east is on the left in the northern hemisphere.
import { toRadians } from "@/utils/math";

// Low elevations get most of the band, so that a rising or setting body visibly moves.
const ELEVATION_SCALE_DEG = 18;

/** Returns the component of a bearing toward the right of the picture, from -1 to 1. */
export function getRightwardComponent(azimuthDeg: number, latitude: number): number {
  const eastward = Math.sin(toRadians(azimuthDeg));
  return latitude >= 0 ? -eastward : eastward;
}

/** Returns 0 at the left end of the sky and 1 at the right end. */
export function projectAzimuth(azimuthDeg: number, latitude: number): number {
  return (1 + getRightwardComponent(azimuthDeg, latitude)) / 2;
}

/** Returns -1 at the nadir, 0 on the horizon and 1 at the zenith. */
export function projectElevation(elevationDeg: number): number {
  const compress = (degrees: number) => degrees / (Math.abs(degrees) + ELEVATION_SCALE_DEG);
  return compress(elevationDeg) / compress(90);
}
