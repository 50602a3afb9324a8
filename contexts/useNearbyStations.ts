import type { Place } from "@/almanac/places/place";
import type { NearbyStation } from "@/almanac/tides/station";
import { useRuntime } from "./RuntimeContext";
import { useRequest, type RequestState } from "./useRequest";

export function useNearbyStations(place: Place): RequestState<NearbyStation[]> {
  const { stationCatalog } = useRuntime();
  const key = ["stations", place.lat, place.lon, place.countryCode];
  return useRequest(key, () => stationCatalog.findStationsNear(place));
}
