// The settings of the provider stand-ins. The workbench imports this file, so it is free of Node.
import * as v from "valibot";
import { MINUTE_MS } from "@/utils/time";

const TRANSPORT_FAULTS = ["reset", "401", "403", "429", "500", "html", "truncated"] as const;
export const WEATHERKIT_FAULTS = [
  ...TRANSPORT_FAULTS,
  "missingCurrent",
  "missingHourly",
  "missingDaily",
] as const;
export const NOAA_FAULTS = [...TRANSPORT_FAULTS, "errorAs200", "missingCurve"] as const;

const delayMsSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(120_000));

const weatherKitControlsSchema = v.strictObject({
  delayMs: delayMsSchema,
  fault: v.nullable(v.picklist(WEATHERKIT_FAULTS)),
  /** Replaces the condition of every hour and day. */
  conditionCode: v.nullable(v.string()),
  /** The current temperature. The forecast shifts by the same difference. */
  tempC: v.nullable(v.number()),
  /** How long the current weather is valid, and so how long the server caches it. */
  lifetimeMs: v.pipe(v.number(), v.minValue(0)),
});

const noaaControlsSchema = v.strictObject({
  delayMs: delayMsSchema,
  fault: v.nullable(v.picklist(NOAA_FAULTS)),
});

/** The body of `PATCH /control`. */
export const controlUpdateSchema = v.strictObject({
  /** Sets the backend's clock, which keeps running. Null restores the system clock. */
  now: v.optional(v.nullable(v.number())),
  weatherKit: v.optional(v.partial(weatherKitControlsSchema)),
  noaa: v.optional(v.partial(noaaControlsSchema)),
});

export type ControlUpdate = v.InferOutput<typeof controlUpdateSchema>;
export type WeatherKitControls = v.InferOutput<typeof weatherKitControlsSchema>;
export type NoaaControls = v.InferOutput<typeof noaaControlsSchema>;

/** The body of every `/control` response. */
export interface ControlState {
  clockOffsetMs: number;
  weatherKit: WeatherKitControls;
  noaa: NoaaControls;
  /** Requests received, including the failed ones. */
  callCounts: Record<"weather" | "attribution" | "stations" | "extremes" | "curve", number>;
}

export function createControlState(): ControlState {
  return {
    clockOffsetMs: 0,
    weatherKit: {
      delayMs: 0,
      fault: null,
      conditionCode: null,
      tempC: null,
      lifetimeMs: 5 * MINUTE_MS,
    },
    noaa: { delayMs: 0, fault: null },
    callCounts: { weather: 0, attribution: 0, stations: 0, extremes: 0, curve: 0 },
  };
}

export function applyControlUpdate(state: ControlState, update: ControlUpdate): ControlState {
  if (update.now !== undefined) {
    state.clockOffsetMs = update.now === null ? 0 : update.now - Date.now();
  }
  state.weatherKit = { ...state.weatherKit, ...update.weatherKit };
  state.noaa = { ...state.noaa, ...update.noaa };
  return state;
}

export function getBackendNow(state: ControlState): number {
  return Date.now() + state.clockOffsetMs;
}
