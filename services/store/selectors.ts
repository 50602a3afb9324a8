import type { PlaceReports } from "@/almanac/moment";
import type { Place } from "@/almanac/places/place";
import { roundCoordinates, type Coordinates } from "@/utils/coordinates";
import type { StoredState } from "./state";

export function getLocationKey(coordinates: Coordinates): string {
  const { lat, lon } = roundCoordinates(coordinates);
  return `${lat},${lon}`;
}

/** Returns the place on display, or null when there are no places. */
export function selectActivePlace({
  places,
  preferences,
}: Pick<StoredState, "places" | "preferences">): Place | null {
  return places.find(({ id }) => id === preferences.activePlaceId) ?? places[0] ?? null;
}

export function selectPlace(state: StoredState, placeId: string): Place | null {
  return state.places.find(({ id }) => id === placeId) ?? null;
}

export function selectReports(state: StoredState, place: Place): PlaceReports {
  return {
    weather: state.weatherByLocation[getLocationKey(place)] ?? null,
    tides: (place.tideStation && state.tidesByStation[place.tideStation.id]) ?? null,
  };
}
