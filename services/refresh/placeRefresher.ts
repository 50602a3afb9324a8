import type { Place } from "@/almanac/places/place";
import type { Services } from "../services";
import type { StationCatalog } from "../stationCatalog";
import { getTownFields, setTideStation, updatePlace } from "../store/placeActions";
import { saveTideReport, saveWeatherReport } from "../store/reportActions";
import { getLocationKey, selectPlace, selectReports } from "../store/selectors";
import type { AppStore } from "../store/state";
import { areTidesDue, isWeatherDue } from "./policy";
import { getPlaceRequestKey, getTidesRequestKey } from "./requestKeys";
import type { RequestRunner } from "./requestRunner";

/** Fetches whatever one place lacks or has outdated: weather, town, station and tides. */
export class PlaceRefresher {
  constructor(
    private readonly store: AppStore,
    private readonly services: Services,
    private readonly requestRunner: RequestRunner,
    private readonly stationCatalog: StationCatalog,
  ) {}

  /** Never rejects. A failed request keeps the cached data. */
  async refreshPlace(place: Place, maxWeatherAgeMs: number): Promise<void> {
    const refreshTideData = async () => {
      await this.resolveTown(place);
      await this.linkStation(place);
      await this.refreshTides(place);
    };
    await Promise.all([this.refreshWeather(place, maxWeatherAgeMs), refreshTideData()]);
  }

  /** Returns the store's version of `place`, or null if it has since been deleted or moved. */
  private getLatestPlace(place: Place): Place | null {
    const latest = selectPlace(this.store.getState(), place.id);
    return latest && getLocationKey(latest) === getLocationKey(place) ? latest : null;
  }

  private async refreshWeather(place: Place, maxAgeMs: number): Promise<void> {
    const { weather } = selectReports(this.store.getState(), place);
    if (!this.getLatestPlace(place) || !isWeatherDue(weather, Date.now(), maxAgeMs)) return;

    await this.requestRunner.runRequest(getPlaceRequestKey("weather", place), async () => {
      const report = await this.services.weather.fetchWeather(place);
      const current = { ...report.current, fetchedAt: new Date().toISOString() };
      saveWeatherReport(this.store, place, { ...report, current });
      const hasNoTown = this.getLatestPlace(place)?.countryCode === null;
      if (hasNoTown) updatePlace(this.store, place.id, { timezone: current.timezone });
    });
  }

  private async resolveTown(place: Place): Promise<void> {
    if (!this.getLatestPlace(place)?.isTownPending) return;

    await this.requestRunner.runRequest(getPlaceRequestKey("town", place), async () => {
      const town = await this.services.geocoder.findNearestPlace(place);
      if (!this.getLatestPlace(place)) return;
      updatePlace(this.store, place.id, town ? getTownFields(town) : { isTownPending: false });
    });
  }

  private async linkStation(place: Place): Promise<void> {
    const latest = this.getLatestPlace(place);
    // The country decides whether a station may be linked, so the town must be known first.
    if (!latest?.isStationPending || latest.isTownPending) return;

    await this.requestRunner.runRequest(getPlaceRequestKey("station", place), async () => {
      const [nearest] = await this.stationCatalog.findStationsNear(latest);
      if (!this.getLatestPlace(place)?.isStationPending) return;
      setTideStation(this.store, place.id, nearest?.station ?? null);
    });
  }

  private async refreshTides(place: Place): Promise<void> {
    const latest = this.getLatestPlace(place);
    if (!latest?.tideStation) return;
    if (!areTidesDue(selectReports(this.store.getState(), latest).tides, Date.now())) return;

    const station = latest.tideStation;
    await this.requestRunner.runRequest(getTidesRequestKey(station), async () => {
      const report = await this.services.tides.fetchPredictions(station, Date.now());
      if (areTidesDue(report, Date.now())) {
        throw new Error(`Predictions for station ${station.id} do not cover the next two days`);
      }
      saveTideReport(this.store, station.id, report);
    });
  }
}
