import type { TideReport } from "@/almanac/tides/report";
import type { WeatherReport } from "@/almanac/weather/report";
import type { Coordinates } from "@/utils/coordinates";
import { getLocationKey } from "./selectors";
import type { AppStore, StoredState } from "./state";

function pickEntries<Value>(record: Record<string, Value>, keys: (string | undefined)[]) {
  return Object.fromEntries(Object.entries(record).filter(([key]) => keys.includes(key)));
}

/** Returns the caches without the reports that no place refers to. */
export function pruneReports({ places, weatherByLocation, tidesByStation }: StoredState) {
  const stationIds = places.map((place) => place.tideStation?.id);
  return {
    weatherByLocation: pickEntries(weatherByLocation, places.map(getLocationKey)),
    tidesByStation: pickEntries(tidesByStation, stationIds),
  };
}

/** Discards `report` when its place was deleted or moved during the request. */
export function saveWeatherReport(store: AppStore, location: Coordinates, report: WeatherReport) {
  const state = store.getState();
  const weatherByLocation = { ...state.weatherByLocation, [getLocationKey(location)]: report };
  store.setState(pruneReports({ ...state, weatherByLocation }));
}

/** Discards `report` when its station was unlinked during the request. */
export function saveTideReport(store: AppStore, stationId: string, report: TideReport) {
  const state = store.getState();
  const tidesByStation = { ...state.tidesByStation, [stationId]: report };
  store.setState(pruneReports({ ...state, tidesByStation }));
}
