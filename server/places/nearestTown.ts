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
const MAX_RADIUS_OUTSIDE_COUNTY_KM = 7.5;

function isInSameCounty(town: Town, other: Town): boolean {
  const isCountyUnknown = town.countyCode === "" || other.countyCode === "";
  return town.region === other.region && (isCountyUnknown || town.countyCode === other.countyCode);
}

/**
 * Estimates the town's radius from its population. `closest` indicates the county that the
 * user is probably in; a town of another county is unlikely to extend into it.
 */
function estimateRadiusKm(town: Town, closest: Town): number {
  const radiusKm = Math.sqrt(town.population / PEOPLE_PER_SQUARE_KM / Math.PI);
  if (isInSameCounty(town, closest)) return radiusKm;
  return Math.min(radiusKm / 2, MAX_RADIUS_OUTSIDE_COUNTY_KM);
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

  // Distance is measured in town radii, so a large city outranks its own districts.
  const rankedTowns = sort(
    candidates.filter((town) => !town.isNeighborhood),
    (town) =>
      Math.max(getDistanceKm(point, town), POSITION_ERROR_KM) / estimateRadiusKm(town, closest),
  );
  return rankedTowns.find(isInTimezone) ?? closest;
}
