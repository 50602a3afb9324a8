import type { SearchResult } from "@/almanac/places/search";
import type { Coordinates } from "@/utils/coordinates";
import { findTimezone } from "../timezone";
import type { Region } from "./regions";

/** A populated place of any size. */
export interface Town extends Coordinates {
  name: string;
  region: Region;
  /** GeoNames' admin2 code. Empty if unknown, or for a city that spans several counties. */
  countyCode: string;
  /** At least MIN_POPULATION. */
  population: number;
  /** Whether GeoNames classes it as a section of a larger town. */
  isNeighborhood: boolean;
}

/** Assumed for a town whose population is unknown or smaller. */
export const MIN_POPULATION = 200;

export function convertToSearchResult(town: Town): SearchResult {
  const { name, region, lat, lon } = town;
  const { country, countryCode } = region;
  // The zone comes from the same boundaries as the weather's; the city list's column is older.
  return {
    name,
    region: region.name,
    country,
    countryCode,
    lat,
    lon,
    timezone: findTimezone(town),
  };
}
