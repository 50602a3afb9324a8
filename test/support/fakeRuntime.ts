import { afterEach, beforeEach, vi } from "vitest";
import { startRuntime } from "@/services/runtime";
import { DAY_MS } from "@/utils/time";
import { UNITS_BY_SYSTEM } from "@/utils/units";
import { buildTideReport, buildWeatherReport } from "./reportFixtures";
import { NEWPORT } from "./seedPlaces";
import { buildStorageEntries } from "./storageSeed";

export const FAKE_DEVICE_TIMEZONE = "Europe/London";
export const FAKE_WEATHER_TIMEZONE = "America/Los_Angeles";

function createFakeStorage(entries) {
  const items = new Map(entries);
  return {
    items,
    getAllKeys: vi.fn(async () => [...items.keys()]),
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    getItem: async (key) => items.get(key) ?? null,
    setItem: vi.fn(async (key, text) => void items.set(key, text)),
    removeItem: async (key) => void items.delete(key),
  };
}

function createFakeDevice(isForeground) {
  const device = {
    getRegionDefaults: () => ({ ...UNITS_BY_SYSTEM.metric, clock24: true }),
    getTimezone: () => FAKE_DEVICE_TIMEZONE,
    observeForeground(listener) {
      device.setForeground = listener;
      listener(isForeground);
    },
    observeConnection(listener) {
      device.setOnline = listener;
    },
  };
  return device;
}

/** In-memory services whose requests succeed until a test mocks them otherwise. */
export function createFakeServices(seed = {}, { isForeground = true } = {}) {
  const backgroundScheduler = { scheduleTask: (task) => (backgroundScheduler.runTask = task) };
  return {
    storage: createFakeStorage(buildStorageEntries(seed)),
    device: createFakeDevice(isForeground),
    backgroundScheduler,
    location: {
      getPermission: vi.fn(async () => seed.preferences?.locationPermission ?? "denied"),
      requestPermission: vi.fn(async () => "granted"),
      getPosition: vi.fn(async () => ({ lat: NEWPORT.lat, lon: NEWPORT.lon })),
    },
    weather: {
      fetchWeather: vi.fn(async () => buildWeatherReport(Date.now(), FAKE_WEATHER_TIMEZONE)),
    },
    geocoder: { findNearestPlace: vi.fn(async () => toSearchResult(NEWPORT)) },
    tides: {
      fetchStations: vi.fn(async () => [NEWPORT.tideStation]),
      fetchPredictions: vi.fn(async () => buildTideReport(Date.now() - DAY_MS)),
    },
    glanceLink: null,
    billing: null,
    wallpapers: null,
  };
}

export function toSearchResult({ name, region, countryCode, lat, lon, timezone }) {
  return { name, region, country: countryCode, countryCode, lat, lon, timezone };
}

/** Lets pending promises settle. Requires `vi.useFakeTimers()`. */
export async function flushPromises() {
  await vi.advanceTimersByTimeAsync(0);
}

export async function startLoadedRuntime(services) {
  const runtime = startRuntime(services);
  await flushPromises();
  runtime.persistence.finishLoad();
  await flushPromises();
  return runtime;
}

/** Makes the next call of `mock` stay pending, and returns the function that resolves it. */
export function deferNextCall(mock) {
  let resolveCall;
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return resolveCall;
}

/** Runs each test of the calling file on fake timers. */
export function installFakeClock() {
  beforeEach(() => void vi.useFakeTimers({ now: Date.parse("2027-01-07T20:00Z") }));
  afterEach(() => void vi.useRealTimers());
}
