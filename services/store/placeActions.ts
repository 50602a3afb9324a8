import { nanoid } from "nanoid/non-secure";
import * as v from "valibot";
import { placeSchema, type Place } from "@/almanac/places/place";
import {
  CURRENT_LOCATION_ID,
  CURRENT_LOCATION_NAME,
  findAddPlaceError,
  hasRelocated,
  truncatePlaceName,
  type AddPlaceError,
} from "@/almanac/places/placeRules";
import type { SearchResult } from "@/almanac/places/search";
import { isTideCountry, type TideStation } from "@/almanac/tides/station";
import { FOLLOW_APP } from "@/almanac/widgetConfig";
import { roundCoordinates, type Coordinates } from "@/utils/coordinates";
import { updatePreferences } from "./preferenceActions";
import { pruneReports } from "./reportActions";
import { selectActivePlace, selectPlace, selectReports } from "./selectors";
import type { AppStore } from "./state";

/** Replaces the list and, in the same update, drops the reports and bindings of removed places. */
function setPlaces(store: AppStore, places: Place[]): void {
  const state = store.getState();
  const validPlaceIds = [FOLLOW_APP, ...places.map(({ id }) => id)];
  const widgetConfigs = state.widgetConfigs.map((config) =>
    validPlaceIds.includes(config.placeId) ? config : { ...config, placeId: FOLLOW_APP },
  );
  store.setState({ places, widgetConfigs, ...pruneReports({ ...state, places }) });
}

/** Returns the fields of a place that derive from its town. */
export function getTownFields(town: SearchResult) {
  return {
    name: truncatePlaceName(town.name),
    region: town.region,
    countryCode: town.countryCode,
    timezone: town.timezone,
    isTownPending: false,
  } satisfies Partial<Place>;
}

export function setActivePlace(store: AppStore, placeId: string): void {
  updatePreferences(store, { activePlaceId: placeId });
}

/** Appends `result` and makes it the active place. Returns null on success. */
export function addPlace(store: AppStore, result: SearchResult): AddPlaceError | null {
  const { places } = store.getState();
  const error = findAddPlaceError(places, result);
  if (error) return error;

  const place: Place = {
    ...getTownFields(result),
    id: nanoid(),
    lat: result.lat,
    lon: result.lon,
    isCurrentLocation: false,
    sceneId: "auto",
    tideStation: null,
    isStationPending: isTideCountry(result.countryCode),
    unitsOverride: null,
    sortIndex: (places.at(-1)?.sortIndex ?? -1) + 1,
    createdAt: new Date().toISOString(),
  };
  setPlaces(store, [...places, place]);
  setActivePlace(store, place.id);
  return null;
}

/** Throws a `ValiError` when `changes` would make the place invalid. Ignores an unknown id. */
export function updatePlace(
  store: AppStore,
  placeId: string,
  changes: Partial<Omit<Place, "id" | "sortIndex">>,
): void {
  const applyChanges = (place: Place) => v.parse(placeSchema, { ...place, ...changes });
  const { places } = store.getState();
  setPlaces(
    store,
    places.map((place) => (place.id === placeId ? applyChanges(place) : place)),
  );
}

/** Records the user's choice. Automatic linking never overrides it, null ("No station") included. */
export function setTideStation(
  store: AppStore,
  placeId: string,
  station: TideStation | null,
): void {
  updatePlace(store, placeId, { tideStation: station, isStationPending: false });
}

export function deletePlace(store: AppStore, placeId: string): void {
  const { places } = store.getState();
  const remainingPlaces = places.filter(({ id }) => id !== placeId);
  if (remainingPlaces.length < places.length) setPlaces(store, remainingPlaces);
}

export function movePlace(store: AppStore, placeId: string, toIndex: number): void {
  const state = store.getState();
  const movedPlace = selectPlace(state, placeId);
  const activePlace = selectActivePlace(state);
  if (!movedPlace || !activePlace) return;

  const places = state.places.filter((place) => place !== movedPlace);
  places.splice(Math.max(0, toIndex), 0, movedPlace);
  // The active place may be active only because it is first.
  setActivePlace(store, activePlace.id);
  setPlaces(
    store,
    places.map((place, sortIndex) =>
      place.sortIndex === sortIndex ? place : { ...place, sortIndex },
    ),
  );
}

/**
 * Creates the current-location place, or resets its name, zone and station after a move of more
 * than 10 km. It follows `timezone`, the device's, until a town or the weather supplies a zone.
 */
export function setCurrentPosition(store: AppStore, position: Coordinates, timezone: string): void {
  const state = store.getState();
  const previous = selectPlace(state, CURRENT_LOCATION_ID);
  if (previous && !hasRelocated(previous, position)) {
    const usesDeviceZone = previous.countryCode === null && !selectReports(state, previous).weather;
    if (usesDeviceZone) updatePlace(store, CURRENT_LOCATION_ID, { timezone });
    return;
  }

  const locationFields = {
    ...roundCoordinates(position),
    name: CURRENT_LOCATION_NAME,
    region: "",
    countryCode: null,
    timezone,
    tideStation: null,
    isTownPending: true,
    isStationPending: true,
  };
  if (previous) {
    updatePlace(store, CURRENT_LOCATION_ID, locationFields);
    return;
  }
  const place: Place = {
    ...locationFields,
    id: CURRENT_LOCATION_ID,
    isCurrentLocation: true,
    sceneId: "auto",
    unitsOverride: null,
    sortIndex: (state.places[0]?.sortIndex ?? 1) - 1,
    createdAt: new Date().toISOString(),
  };
  setPlaces(store, [place, ...state.places]);
}
