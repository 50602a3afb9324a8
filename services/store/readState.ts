import type * as v from "valibot";
import { placeSchema } from "@/almanac/places/place";
import { createDefaultPreferences, preferencesSchema } from "@/almanac/preferences";
import { tideReportSchema } from "@/almanac/tides/report";
import { wallpaperSchema } from "@/almanac/wallpaper";
import { weatherReportSchema } from "@/almanac/weather/report";
import { widgetConfigSchema } from "@/almanac/widgetConfig";
import type { Services } from "../services";
import {
  decodeRecord,
  DISMISSED_KEY_PREFIX,
  isCacheKey,
  KEY_PREFIXES,
  PREFERENCES_KEY,
} from "./records";
import { getLocationKey, selectActivePlace } from "./selectors";
import type { ReadError, Reports, StoredState } from "./state";

export interface UnreadableRecord {
  text: string;
  error: ReadError;
  isDismissed: boolean;
}

interface ReadResult {
  /** Holds the active place's reports only. */
  state: StoredState;
  decodeOtherReports(): Reports;
  /** User data only, by key. An unreadable cache entry is fetched again. */
  unreadableRecords: Map<string, UnreadableRecord>;
}

const STATE_KEY_PREFIXES = [PREFERENCES_KEY, ...Object.values(KEY_PREFIXES)];

function compareCreationTimes(first: { createdAt: string }, second: { createdAt: string }): number {
  return Date.parse(first.createdAt) - Date.parse(second.createdAt);
}

/** Reads every record, and validates those of the first screen. Rejects only if storage fails. */
export async function readState({ storage, device }: Services): Promise<ReadResult> {
  const allKeys = await storage.getAllKeys();
  const keys = allKeys.filter((key) => STATE_KEY_PREFIXES.some((prefix) => key.startsWith(prefix)));
  // iOS keeps each report in a file, and one unreadable file fails the whole call.
  const entries = await storage
    .multiGet(keys)
    .catch(() => storage.multiGet(keys.filter((key) => !isCacheKey(key))));
  const unreadableRecords = new Map<string, UnreadableRecord>();

  function decodeRecords<Data>(
    prefix: string,
    schema: v.GenericSchema<unknown, Data>,
    isIncluded: (id: string) => boolean = () => true,
  ) {
    const dataById: Record<string, Data> = {};
    for (const [key, text] of entries) {
      const id = key.slice(prefix.length);
      if (!key.startsWith(prefix) || text === null || !isIncluded(id)) continue;
      const { data, error } = decodeRecord(text, schema);
      if (error === null) {
        dataById[id] = data;
      } else if (!isCacheKey(key)) {
        const isDismissed = allKeys.includes(DISMISSED_KEY_PREFIX + key);
        unreadableRecords.set(key, { text, error, isDismissed });
      }
    }
    return dataById;
  }

  const places = Object.values(decodeRecords(KEY_PREFIXES.place, placeSchema));
  const widgetConfigs = Object.values(decodeRecords(KEY_PREFIXES.widgetConfig, widgetConfigSchema));
  const wallpapers = Object.values(decodeRecords(KEY_PREFIXES.wallpaper, wallpaperSchema));
  const [preferences] = Object.values(decodeRecords(PREFERENCES_KEY, preferencesSchema));
  const userData = {
    preferences: preferences ?? {
      ...createDefaultPreferences(device.getRegionDefaults()),
      // A place can be saved only after the disclaimer was accepted.
      disclaimerAccepted: places.length > 0,
    },
    places: places.sort((first, second) => first.sortIndex - second.sortIndex),
    widgetConfigs: widgetConfigs.sort(compareCreationTimes),
    wallpapers: wallpapers.sort(compareCreationTimes),
  };

  const decodeReports = (isIncluded: (id: string) => boolean): Reports => ({
    weatherByLocation: decodeRecords(KEY_PREFIXES.weather, weatherReportSchema, isIncluded),
    tidesByStation: decodeRecords(KEY_PREFIXES.tides, tideReportSchema, isIncluded),
  });
  const activePlace = selectActivePlace(userData);
  const activeIds = activePlace ? [getLocationKey(activePlace), activePlace.tideStation?.id] : [];
  return {
    state: { ...userData, ...decodeReports((id) => activeIds.includes(id)) },
    decodeOtherReports: () => decodeReports((id) => !activeIds.includes(id)),
    unreadableRecords,
  };
}
