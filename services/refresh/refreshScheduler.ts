import type { Place } from "@/almanac/places/place";
import { selectActivePlace } from "../store/selectors";
import type { AppState, AppStore } from "../store/state";
import type { LocationTracker } from "./locationTracker";
import type { PlaceRefresher } from "./placeRefresher";
import { INACTIVE_MAX_AGE_MS, ON_DISPLAY_MAX_AGE_MS, PERIODIC_MAX_AGE_MS } from "./policy";
import { getPlaceRequestKey } from "./requestKeys";
import type { RequestRunner } from "./requestRunner";

// A poll makes no request and no state change unless something is due.
const POLL_INTERVAL_MS = 15_000;

/** Decides when each place is refreshed. */
export class RefreshScheduler {
  private pollTimer: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly store: AppStore,
    private readonly requestRunner: RequestRunner,
    private readonly placeRefresher: PlaceRefresher,
    private readonly locationTracker: LocationTracker,
  ) {
    store.subscribe((state, previous) => this.handleStateChange(state, previous));
  }

  /** Refreshes `place` on the user's request, regardless of age and backoff. Never rejects. */
  async forceRefresh(place: Place): Promise<void> {
    this.requestRunner.resetBackoff();
    await this.placeRefresher.refreshPlace(place, 0);
  }

  /** Refreshes whatever is due, one place at a time because NOAA blocks bursts. Never rejects. */
  async refreshDuePlaces(): Promise<void> {
    const { places, widgetConfigs } = this.store.getState();
    await this.refreshActivePlace(PERIODIC_MAX_AGE_MS);
    for (const place of places) {
      const isInWidget = widgetConfigs.some(({ placeId }) => placeId === place.id);
      const maxAgeMs = isInWidget ? PERIODIC_MAX_AGE_MS : INACTIVE_MAX_AGE_MS;
      await this.placeRefresher.refreshPlace(place, maxAgeMs);
    }
  }

  private handleStateChange(state: AppState, previous: AppState): void {
    const isRunning = state.loadStatus === "loaded" && state.isForeground;
    const wasRunning = previous.loadStatus === "loaded" && previous.isForeground;
    const hasReconnected = state.isOnline && !previous.isOnline;

    if (!isRunning) {
      clearInterval(this.pollTimer);
    } else if (!wasRunning || hasReconnected) {
      void this.resumeRefreshing();
    } else if (selectActivePlace(state) !== selectActivePlace(previous)) {
      void this.refreshActivePlace(ON_DISPLAY_MAX_AGE_MS);
    } else if (state.places !== previous.places) {
      void this.refreshDuePlaces();
    }
  }

  private async resumeRefreshing(): Promise<void> {
    clearInterval(this.pollTimer);
    this.pollTimer = setInterval(() => {
      void this.locationTracker.refreshPosition(PERIODIC_MAX_AGE_MS);
      void this.refreshDuePlaces();
    }, POLL_INTERVAL_MS);

    this.requestRunner.resetBackoff();
    await this.locationTracker.syncPermission();
    void this.locationTracker.refreshPosition(0);
    await this.refreshActivePlace(ON_DISPLAY_MAX_AGE_MS);
    await this.refreshDuePlaces();
  }

  private async refreshActivePlace(maxWeatherAgeMs: number): Promise<void> {
    const state = this.store.getState();
    const place = selectActivePlace(state);
    if (!place) return;
    // A failure on display is retried regardless of age, so that its label clears by itself.
    const hasFailed = state.failedRequestKeys.includes(getPlaceRequestKey("weather", place));
    const isRetry = hasFailed && state.isForeground;
    await this.placeRefresher.refreshPlace(place, isRetry ? 0 : maxWeatherAgeMs);
  }
}
