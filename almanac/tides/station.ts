import * as v from "valibot";
import { getDistanceKm, type Coordinates } from "@/utils/coordinates";
import { latitudeSchema, longitudeSchema } from "../fields";

export const tideStationSchema = v.object({
  id: v.string(),
  name: v.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** Often empty, also inside the United States. */
  state: v.string(),
  /** A subordinate station publishes extremes but no curve. */
  type: v.picklist(["reference", "subordinate"]),
});

export type TideStation = v.InferOutput<typeof tideStationSchema>;

export interface NearbyStation {
  station: TideStation;
  distanceKm: number;
}

export const STATION_RANGE_KM = 50;
const MAX_NEARBY_STATION_COUNT = 10;
const US_COUNTRY_CODES = ["US", "PR", "VI", "GU", "MP", "AS"];

/** A null `countryCode` (no town in range, as at sea) does not exclude a station. */
export function isTideCountry(countryCode: string | null): boolean {
  return countryCode === null || US_COUNTRY_CODES.includes(countryCode);
}

/** Returns up to 10 stations within 50 km of `place`, nearest first; none outside the U.S. */
export function findNearbyStations(
  stations: TideStation[],
  place: Coordinates & { countryCode: string | null },
): NearbyStation[] {
  if (!isTideCountry(place.countryCode)) return [];
  return stations
    .map((station) => ({ station, distanceKm: getDistanceKm(place, station) }))
    .filter(({ distanceKm }) => distanceKm <= STATION_RANGE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, MAX_NEARBY_STATION_COUNT);
}
