import { createStore, type StoreApi } from "zustand/vanilla";
import type { Place } from "@/almanac/places/place";
import { createDefaultPreferences, type Preferences } from "@/almanac/preferences";
import type { TideReport } from "@/almanac/tides/report";
import type { Wallpaper } from "@/almanac/wallpaper";
import type { WeatherReport } from "@/almanac/weather/report";
import type { WidgetConfig } from "@/almanac/widgetConfig";
import { UNITS_BY_SYSTEM } from "@/utils/units";

/** The persisted part of the state. Values are immutable: persistence compares by identity. */
export interface StoredState {
  preferences: Preferences;
  /** Ordered by `sortIndex`. */
  places: Place[];
  /** Oldest first. */
  widgetConfigs: WidgetConfig[];
  /** Oldest first. */
  wallpapers: Wallpaper[];
  /** Keyed by `getLocationKey`, so a place that moves cannot keep its previous weather. */
  weatherByLocation: Record<string, WeatherReport>;
  tidesByStation: Record<string, TideReport>;
}

export type Reports = Pick<StoredState, "weatherByLocation" | "tidesByStation">;

export type ReadError = "corrupt" | "newerVersion";

export interface AppState extends StoredState {
  /** While "partial", only the active place has reports, and nothing is written or fetched. */
  loadStatus: "loading" | "partial" | "loaded" | "failed";
  /** Why a stored record other than a cache entry was skipped. */
  readError: ReadError | null;
  /** True while a change to user data exists only in memory. */
  hasWriteError: boolean;
  isForeground: boolean;
  isOnline: boolean;
  /** The keys of the requests whose latest attempt failed. */
  failedRequestKeys: string[];
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(): AppStore {
  return createStore<AppState>(() => ({
    preferences: createDefaultPreferences({ ...UNITS_BY_SYSTEM.metric, clock24: true }),
    places: [],
    widgetConfigs: [],
    wallpapers: [],
    weatherByLocation: {},
    tidesByStation: {},
    loadStatus: "loading",
    readError: null,
    hasWriteError: false,
    isForeground: false,
    isOnline: true,
    failedRequestKeys: [],
  }));
}
