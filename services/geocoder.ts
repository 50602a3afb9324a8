import type { SearchResult } from "@/almanac/places/search";
import type { Coordinates } from "@/utils/coordinates";

/** Both methods reject on a timeout, an error status or an invalid body. */
export interface Geocoder {
  searchPlaces(query: string, signal?: AbortSignal): Promise<SearchResult[]>;
  /** Resolves to null when no town is within 100 km. */
  findNearestPlace(coordinates: Coordinates): Promise<SearchResult | null>;
}
