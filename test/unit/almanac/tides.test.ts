import { expect, test } from "vitest";
import { describeTide } from "@/almanac/labels";
import { findNearbyStations } from "@/almanac/tides/station";
import { getTideHeightM, getTideState, getUpcomingExtremes } from "@/almanac/tides/tideState";
import { buildFormatOptions } from "@/test/support/formatOptions";
import { buildTideReport } from "@/test/support/reportFixtures";
import { HOUR_MS } from "@/utils/time";

const LOW_TIME = Date.parse("2027-01-07T14:00Z");
const REPORT = buildTideReport(LOW_TIME);

const CONSECUTIVE_LOWS = {
  curve: null,
  extremes: [
    { time: Date.parse("2026-12-30T22:00Z"), heightM: 0.3, type: "H" },
    { time: Date.parse("2026-12-31T11:18Z"), heightM: -0.02, type: "L" },
    { time: Date.parse("2027-01-01T11:36Z"), heightM: -0.08, type: "L" },
    { time: Date.parse("2027-01-02T01:00Z"), heightM: 0.35, type: "H" },
  ],
};

function buildStation(lat, lon) {
  return { id: `${lat},${lon}`, name: "Station", lat, lon, state: "", type: "reference" };
}

test("without a curve the height follows a half cosine between extremes", () => {
  expect(getTideHeightM(REPORT, LOW_TIME + 2 * HOUR_MS)).toBeCloseTo(0.5);
});

test("a curve takes precedence over the extremes", () => {
  const curve = { startTime: LOW_TIME, stepMs: HOUR_MS, heightsM: [0, 1, 1.5] };
  expect(getTideHeightM({ ...REPORT, curve }, LOW_TIME + 1.5 * HOUR_MS)).toBeCloseTo(1.25);
});

test("there is no tide state outside the predictions", () => {
  expect(getTideState(REPORT, LOW_TIME - 1)).toBeNull();
});

test("the level is 1 at the highest extreme", () => {
  expect(getTideState(REPORT, LOW_TIME + 6 * HOUR_MS).level).toBe(1);
});

test("the next tide is shown in the place's zone", () => {
  const now = Date.parse("2027-01-07T16:00Z");
  const label = describeTide(
    getTideState(REPORT, now),
    now,
    buildFormatOptions("America/New_York"),
  );
  expect(label).toBe("Tide rising · High 15:00");
});

test("two consecutive lows are both listed", () => {
  const extremes = getUpcomingExtremes(CONSECUTIVE_LOWS, Date.parse("2026-12-31T00:00Z"));
  expect(extremes.map(({ type }) => type)).toEqual(["L", "L", "H"]);
});

test("no high is interpolated between two consecutive lows", () => {
  expect(getTideHeightM(CONSECUTIVE_LOWS, Date.parse("2026-12-31T23:27Z"))).toBeCloseTo(-0.05);
});

test("distances to stations are correct across the antimeridian", () => {
  const place = { lat: 51.9, lon: -179.9, countryCode: "US" };
  const [nearest] = findNearbyStations([buildStation(51.9, 179.8)], place);
  expect(nearest.distanceKm).toBeCloseTo(20.6, 1);
});

test("Tijuana gets no station although one is 15 km away", () => {
  const tijuana = { lat: 32.5, lon: -117.0, countryCode: "MX" };
  expect(findNearbyStations([buildStation(32.58, -117.13)], tijuana)).toEqual([]);
});

test("San Juan, Puerto Rico gets a station", () => {
  const sanJuan = { lat: 18.47, lon: -66.11, countryCode: "PR" };
  expect(findNearbyStations([buildStation(18.46, -66.12)], sanJuan)).toHaveLength(1);
});

test("a station beyond 50 km is not offered", () => {
  expect(
    findNearbyStations([buildStation(0.46, 0)], { lat: 0, lon: 0, countryCode: "US" }),
  ).toEqual([]);
});

test("the ten nearest stations are listed, nearest first", () => {
  const stations = Array.from({ length: 12 }, (_, index) => buildStation(index / 100, 0));
  const nearby = findNearbyStations([...stations].reverse(), { lat: 0, lon: 0, countryCode: "US" });
  expect(nearby.map(({ station }) => station)).toEqual(stations.slice(0, 10));
});
