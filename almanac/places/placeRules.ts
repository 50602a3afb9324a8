import { getDistanceKm, type Coordinates } from "@/utils/coordinates";
import { MAX_PLACE_NAME_LENGTH, type Place } from "./place";

export const MAX_PLACE_COUNT = 20;
export const CURRENT_LOCATION_ID = "current";
export const CURRENT_LOCATION_NAME = "Current location";

const DUPLICATE_DISTANCE_KM = 1;
const RELOCATION_DISTANCE_KM = 10;

export type AddPlaceError = "duplicate" | "limitReached";

/** The current location neither counts toward the limit nor duplicates a saved place. */
export function findAddPlaceError(places: Place[], candidate: Coordinates): AddPlaceError | null {
  const savedPlaces = places.filter((place) => !place.isCurrentLocation);
  if (savedPlaces.some((place) => getDistanceKm(place, candidate) <= DUPLICATE_DISTANCE_KM)) {
    return "duplicate";
  }
  return savedPlaces.length >= MAX_PLACE_COUNT ? "limitReached" : null;
}

export function hasRelocated(place: Place, position: Coordinates): boolean {
  return getDistanceKm(place, position) > RELOCATION_DISTANCE_KM;
}

/** Some gazetteer names exceed the display name limit. */
export function truncatePlaceName(name: string): string {
  return [...name.normalize("NFC")].slice(0, MAX_PLACE_NAME_LENGTH).join("").trim();
}
