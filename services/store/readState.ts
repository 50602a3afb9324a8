import type * as v from "valibot";
import { placeSchema } from "@/almanac/places/place";
import { createDefaultPreferences, preferencesSchema } from "@/almanac/preferences";
import { tideReportSchema } from "@/almanac/tides/report";
import { wallpaperSchema } from "@/almanac/wallpaper";
import { weatherReportSchema } from "@/almanac/weather/report";
import { widgetConfigSchema } from "@/almanac/widgetConfig";
import type { Services } from "../services";
import { decodeRecord, isCacheKey, KEY_PREFIXES, PREFERENCES_KEY } from "./records";
import type { ReadError, StoredState } from "./state";

export interface UnreadableRecord {
  text: string;
  error: ReadError;
}

interface ReadResult {
  state: StoredState;
  /** User data only, by key. An unreadable cache entry is fetched again. */
  unreadableRecords: Map<string, UnreadableRecord>;
}

const STATE_KEY_PREFIXES = [PREFERENCES_KEY, ...Object.values(KEY_PREFIXES)];

function compareCreationTimes(first: { createdAt: string }, second: { createdAt: string }): number {
  return Date.parse(first.createdAt) - Date.parse(second.createdAt);
}

/** Reads and validates every record. Rejects only when the storage itself fails. */
export async function readState({ storage, device }: Services): Promise<ReadResult> {
  const allKeys = await storage.getAllKeys();
  const entries = await storage.multiGet(
    allKeys.filter((key) => STATE_KEY_PREFIXES.some((prefix) => key.startsWith(prefix))),
  );
  const unreadableRecords = new Map<string, UnreadableRecord>();

  function decodeRecords<Data>(prefix: string, schema: v.GenericSchema<unknown, Data>) {
    const dataById: Record<string, Data> = {};
    for (const [key, text] of entries) {
      if (!key.startsWith(prefix) || text === null) continue;
      const { data, error } = decodeRecord(text, schema);
      if (error === null) dataById[key.slice(prefix.length)] = data;
      else if (!isCacheKey(key)) unreadableRecords.set(key, { text, error });
    }
    return dataById;
  }

  const places = Object.values(decodeRecords(KEY_PREFIXES.place, placeSchema));
  const widgetConfigs = Object.values(decodeRecords(KEY_PREFIXES.widgetConfig, widgetConfigSchema));
  const wallpapers = Object.values(decodeRecords(KEY_PREFIXES.wallpaper, wallpaperSchema));
  const [preferences] = Object.values(decodeRecords(PREFERENCES_KEY, preferencesSchema));
  const state: StoredState = {
    preferences: preferences ?? {
      ...createDefaultPreferences(device.getRegionDefaults()),
      // A place can be saved only after the disclaimer was accepted.
      disclaimerAccepted: places.length > 0,
    },
    places: places.sort((first, second) => first.sortIndex - second.sortIndex),
    widgetConfigs: widgetConfigs.sort(compareCreationTimes),
    wallpapers: wallpapers.sort(compareCreationTimes),
    weatherByLocation: decodeRecords(KEY_PREFIXES.weather, weatherReportSchema),
    tidesByStation: decodeRecords(KEY_PREFIXES.tides, tideReportSchema),
  };
  return { state, unreadableRecords };
}
