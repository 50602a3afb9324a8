import pTimeout from "p-timeout";
import { CURRENT_LOCATION_ID } from "@/almanac/places/placeRules";
import type { LocationPermission } from "@/almanac/preferences";
import { getAgeMs } from "@/utils/time";
import type { Services } from "../services";
import { deletePlace, setActivePlace, setCurrentPosition } from "../store/placeActions";
import { updatePreferences } from "../store/preferenceActions";
import type { AppStore } from "../store/state";
import { POSITION_REQUEST_KEY } from "./requestKeys";
import type { RequestRunner } from "./requestRunner";

const POSITION_TIMEOUT_MS = 15_000;

/** Synchronizes the current-location place with the system's permission and position. */
export class LocationTracker {
  private lastFixTime: number | null = null;

  constructor(
    private readonly store: AppStore,
    private readonly services: Services,
    private readonly requestRunner: RequestRunner,
  ) {}

  /** Prompts the user. When granted, the current location becomes active once it has a fix. */
  async requestPermission(): Promise<LocationPermission> {
    const permission = await this.services.location.requestPermission();
    this.applyPermission(permission);
    if (permission === "granted") {
      setActivePlace(this.store, CURRENT_LOCATION_ID);
      void this.retryPosition();
    }
    return permission;
  }

  async syncPermission(): Promise<void> {
    await this.requestRunner.runRequest("permission", async () => {
      this.applyPermission(await this.services.location.getPermission());
    });
  }

  /** Requests a fix if permitted and the last one is at least `maxAgeMs` old. Never rejects. */
  async refreshPosition(maxAgeMs: number): Promise<void> {
    const isDue = this.lastFixTime === null || getAgeMs(this.lastFixTime, Date.now()) >= maxAgeMs;
    if (!isDue || !this.isPermitted()) return;

    this.lastFixTime = null;
    await this.requestRunner.runRequest(POSITION_REQUEST_KEY, async () => {
      const { location, device } = this.services;
      const position = await pTimeout(location.getPosition(), {
        milliseconds: POSITION_TIMEOUT_MS,
      });
      if (!this.isPermitted()) return;
      this.lastFixTime = Date.now();
      setCurrentPosition(this.store, position, device.getTimezone());
    });
  }

  async retryPosition(): Promise<void> {
    this.requestRunner.resetBackoff();
    await this.refreshPosition(0);
  }

  private isPermitted(): boolean {
    return this.store.getState().preferences.locationPermission === "granted";
  }

  private applyPermission(locationPermission: LocationPermission): void {
    updatePreferences(this.store, { locationPermission });
    if (locationPermission !== "granted") deletePlace(this.store, CURRENT_LOCATION_ID);
  }
}
