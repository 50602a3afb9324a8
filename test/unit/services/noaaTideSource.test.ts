import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from "vitest";
import { findNearbyStations } from "@/almanac/tides/station";
import { getTideHeightM, getUpcomingExtremes } from "@/almanac/tides/tideState";
import { NOAA_FAULTS } from "@/dev/providers/controls";
import { startProviders } from "@/dev/providers/providers";
import { createNoaaTideSource } from "@/services/adapters/noaaTideSource";
import { getDistanceKm } from "@/utils/coordinates";
import { HOUR_MS, MINUTE_MS } from "@/utils/time";

const NOW = Date.parse("2027-01-07T00:05:00Z");
const REFERENCE_STATION_ID = "9435380";

let providers;
let tideSource;
let stations;

function fetchReport(stationId) {
  return tideSource.fetchPredictions(
    stations.find(({ id }) => id === stationId),
    NOW,
  );
}

beforeAll(async () => {
  providers = await startProviders();
  stations = await createNoaaTideSource(providers.url).fetchStations();
});
beforeEach(() => {
  providers.reset();
  tideSource = createNoaaTideSource(providers.url);
});
afterAll(() => providers.close());

describe("a reference station", () => {
  test("has an extreme before the present, even just after midnight UTC", async () => {
    const { extremes } = await fetchReport(REFERENCE_STATION_ID);
    expect(extremes[0].time).toBeLessThan(NOW);
  });

  test("has a 6-minute curve of 192 hours from the start of yesterday", async () => {
    const { curve } = await fetchReport(REFERENCE_STATION_ID);
    expect(curve).toMatchObject({ startTime: Date.parse("2027-01-06T00:00:00Z"), stepMs: 360_000 });
    expect(curve.heightsM).toHaveLength(1921);
  });

  test("keeps its extremes when the curve request fails", async () => {
    const { extremes } = await fetchReport(REFERENCE_STATION_ID);
    providers.updateControls({ noaa: { fault: "missingCurve" } });
    expect(await fetchReport(REFERENCE_STATION_ID)).toEqual({ extremes, curve: null });
  });
});

describe.each(["8533941", "TWC1983"])("the subordinate station %s", (stationId) => {
  test("causes no curve request", async () => {
    await fetchReport(stationId);
    expect(providers.getState().callCounts).toMatchObject({ extremes: 1, curve: 0 });
  });

  test("has four upcoming extremes", async () => {
    expect(getUpcomingExtremes(await fetchReport(stationId), NOW)).toHaveLength(4);
  });

  test("has a height for each of the next 48 hours", async () => {
    const report = await fetchReport(stationId);
    const heightsM = Array.from({ length: 49 }, (_, hour) =>
      getTideHeightM(report, NOW + hour * HOUR_MS),
    );
    expect(heightsM).not.toContain(null);
  });
});

describe("the station list", () => {
  test("has a station near San Juan, Puerto Rico", () => {
    const sanJuan = { lat: 18.47, lon: -66.11, countryCode: "PR" };
    expect(findNearbyStations(stations, sanJuan)[0].distanceKm).toBeLessThan(5);
  });

  test("offers no station to Tijuana, although one is in range", () => {
    const tijuana = { lat: 32.53, lon: -117.02 };
    expect(findNearbyStations(stations, { ...tijuana, countryCode: "US" })).not.toEqual([]);
    expect(findNearbyStations(stations, { ...tijuana, countryCode: "MX" })).toEqual([]);
  });

  test("gives the true distance to an Aleutian station across the antimeridian", () => {
    const constantineHarbor = stations.find(({ lat, lon }) => lat > 51 && lat < 51.5 && lon > 179);
    expect(getDistanceKm({ lat: 51.41, lon: -179.9 }, constantineHarbor)).toBeCloseTo(57, -1);
  });
});

describe("a failing provider", () => {
  test.each(NOAA_FAULTS.filter((fault) => fault !== "missingCurve"))(
    "rejects the predictions on the fault %s",
    async (fault) => {
      providers.updateControls({ noaa: { fault } });
      await expect(fetchReport(REFERENCE_STATION_ID)).rejects.toThrow();
    },
  );

  test.each(["reset", "403", "html", "truncated"])(
    "rejects the list on the fault %s",
    async (fault) => {
      providers.updateControls({ noaa: { fault } });
      await expect(tideSource.fetchStations()).rejects.toThrow();
    },
  );

  test("a delay of 11 s times out the predictions but not the station list", async () => {
    providers.updateControls({ noaa: { delayMs: 11_000 } });
    const requests = [fetchReport(REFERENCE_STATION_ID), tideSource.fetchStations()];
    const results = await Promise.allSettled(requests);
    expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
  });
});

describe("after HTTP 403", () => {
  beforeEach(async () => {
    providers.updateControls({ noaa: { fault: "403" } });
    await expect(tideSource.fetchStations()).rejects.toThrow("403");
    providers.reset();
  });

  test("no request is sent for any station", async () => {
    await expect(fetchReport(REFERENCE_STATION_ID)).rejects.toThrow("paused");
    expect(providers.getState().callCounts).toMatchObject({ extremes: 0, curve: 0 });
  });

  test("requests resume a minute later", async () => {
    vi.setSystemTime(Date.now() + MINUTE_MS);
    onTestFinished(() => void vi.useRealTimers());
    expect((await fetchReport(REFERENCE_STATION_ID)).extremes).not.toEqual([]);
  });
});
