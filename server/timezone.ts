import { find, setCache } from "geo-tz/all";
import { LRUCache } from "lru-cache";
import type { Coordinates } from "@/utils/coordinates";

const MAX_CACHED_TILE_COUNT = 500;

// geo-tz's default cache of boundary tiles is unbounded.
setCache({ store: new LRUCache<string, object>({ max: MAX_CACHED_TILE_COUNT }) });

/** Returns the IANA zone at a point; at sea, an `Etc/GMT` zone. */
export function findTimezone({ lat, lon }: Coordinates): string {
  return find(lat, lon)[0] ?? "Etc/GMT";
}
