import { toRadians } from "./math";

/** Degrees; north and east are positive. */
export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371.0088;

/** Great-circle distance by the haversine formula; valid across the antimeridian. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lonTerm = Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lonTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Rounds to two decimals (about 1 km): the most precision that leaves the device. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  // Adding 0 converts -0 to 0.
  return { lat: Number(lat.toFixed(2)) + 0, lon: Number(lon.toFixed(2)) + 0 };
}
