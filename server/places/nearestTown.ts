import { sort } from "d3-array";
import { around } from "geokdbush";
import { type Coordinates, getDistanceKm } from "@/utils/coordinates";
import { findTimezone } from "../timezone";
import type { PlaceIndex } from "./placeIndex";
import type { Town } from "./town";

export const MAX_TOWN_DISTANCE_KM = 100;

const MAX_CANDIDATE_COUNT = 300;
const PEOPLE_PER_SQUARE_KM = 3000;
// Requests are rounded to 0.01°, so shorter distances carry no information.
const POSITION_ERROR_KM = 0.5;

/** Returns the distance to the town's center in units of its radius, estimated from population. */
function getRelativeDistance(point: Coordinates, town: Town): number {
  const radiusKm = Math.sqrt(town.population / PEOPLE_PER_SQUARE_KM / Math.PI);
  return Math.max(getDistanceKm(point, town), POSITION_ERROR_KM) / radiusKm;
}

function isInSameCounty(town: Town, other: Town): boolean {
  const isCountyUnknown = town.countyCode === "" || other.countyCode === "";
  return town.region === other.region && (isCountyUnknown || town.countyCode === other.countyCode);
}

/** Returns the town that a person at `point` would name, or null with none within 100 km. */
export function findNearestTown(
  { towns, spatialIndex }: PlaceIndex,
  point: Coordinates,
): Town | null {
  const candidates = around(
    spatialIndex,
    point.lon,
    point.lat,
    MAX_CANDIDATE_COUNT,
    MAX_TOWN_DISTANCE_KM,
  ).flatMap((townIndex) => towns[townIndex] ?? []);

  // Zone boundaries follow national borders, so an equal zone gives the right country and clock.
  const timezone = findTimezone(point);
  const isInTimezone = (town: Town) => findTimezone(town) === timezone;
  const closest = candidates.find(isInTimezone);
  if (!closest) return candidates.find((town) => !town.isNeighborhood) ?? candidates[0] ?? null;

  // The closest entry identifies the county. Within it, a large city outranks its own districts.
  const countyTowns = candidates.filter(
    (town) => !town.isNeighborhood && isInSameCounty(town, closest),
  );
  return (
    sort(countyTowns, (town) => getRelativeDistance(point, town)).find(isInTimezone) ?? closest
  );
}
