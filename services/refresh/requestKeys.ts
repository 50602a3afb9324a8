import type { Place } from "@/almanac/places/place";
import type { TideStation } from "@/almanac/tides/station";
import { getLocationKey } from "../store/selectors";
import type { AppState } from "../store/state";

export const POSITION_REQUEST_KEY = "position";

export function getPlaceRequestKey(resource: "weather" | "town" | "station", place: Place): string {
  return `${resource}/${place.id}/${getLocationKey(place)}`;
}

export function getTidesRequestKey(station: TideStation): string {
  return `tides/${station.id}`;
}

/** True when the device is offline or the latest weather request for `place` failed. */
export function selectIsWeatherUnreachable(state: AppState, place: Place): boolean {
  return !state.isOnline || state.failedRequestKeys.includes(getPlaceRequestKey("weather", place));
}

/** True when the device is offline or a request that the tides of `place` depend on failed. */
export function selectAreTidesUnreachable(state: AppState, place: Place): boolean {
  const requestKey = place.tideStation
    ? getTidesRequestKey(place.tideStation)
    : getPlaceRequestKey(place.isTownPending ? "town" : "station", place);
  return !state.isOnline || state.failedRequestKeys.includes(requestKey);
}

export function selectHasPositionFailed(state: AppState): boolean {
  return state.failedRequestKeys.includes(POSITION_REQUEST_KEY);
}
