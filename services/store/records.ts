// The storage format. Each record has its own key, so one corrupt record cannot affect another.
import * as v from "valibot";
import type { ReadError, Reports, StoredState } from "./state";

const STORAGE_FORMAT_VERSION = 1;

export const CACHE_KEY_PREFIX = "ebbsky/cache/";
export const BACKUP_KEY_PREFIX = "ebbsky/backup/";
/** Followed by a corrupt record's key, marks that the user has dismissed its report. */
export const DISMISSED_KEY_PREFIX = `${CACHE_KEY_PREFIX}dismissed/`;
export const PREFERENCES_KEY = "ebbsky/preferences";

/** A record's key is its prefix followed by its id. */
export const KEY_PREFIXES = {
  place: "ebbsky/place/",
  widgetConfig: "ebbsky/widget/",
  wallpaper: "ebbsky/wallpaper/",
  weather: `${CACHE_KEY_PREFIX}weather/`,
  tides: `${CACHE_KEY_PREFIX}tides/`,
};

export type DecodeResult<Data> = { data: Data; error: null } | { data: null; error: ReadError };

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.optional(v.unknown()) }),
);

export function isCacheKey(key: string): boolean {
  return key.startsWith(CACHE_KEY_PREFIX);
}

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, data });
}

export function decodeRecord<Data>(
  text: string | null,
  schema: v.GenericSchema<unknown, Data>,
): DecodeResult<Data> {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return { data: null, error: "corrupt" };
  if (envelope.output.version > STORAGE_FORMAT_VERSION)
    return { data: null, error: "newerVersion" };
  const result = v.safeParse(schema, envelope.output.data);
  return result.success ? { data: result.output, error: null } : { data: null, error: "corrupt" };
}

export function listReportRecords(reports: Reports): Map<string, unknown> {
  const records = new Map<string, unknown>();
  for (const [locationKey, report] of Object.entries(reports.weatherByLocation)) {
    records.set(KEY_PREFIXES.weather + locationKey, report);
  }
  for (const [stationId, report] of Object.entries(reports.tidesByStation)) {
    records.set(KEY_PREFIXES.tides + stationId, report);
  }
  return records;
}

/** Maps each storage key to its data, with user data before cache entries. */
export function listRecords(state: StoredState): Map<string, unknown> {
  const records = new Map<string, unknown>();
  for (const place of state.places) records.set(KEY_PREFIXES.place + place.id, place);
  records.set(PREFERENCES_KEY, state.preferences);
  for (const config of state.widgetConfigs) {
    records.set(KEY_PREFIXES.widgetConfig + config.id, config);
  }
  for (const wallpaper of state.wallpapers) {
    records.set(KEY_PREFIXES.wallpaper + wallpaper.id, wallpaper);
  }
  return new Map([...records, ...listReportRecords(state)]);
}
