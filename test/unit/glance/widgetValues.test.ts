// The large widget shows every value that a smaller one does.
import { expect, test } from "vitest";
import { WIDGET_FAMILIES } from "@/almanac/widgetConfig";
import { buildTestDocument, resolveSurface } from "@/test/support/glance";
import { buildTideReport, buildWeatherReport } from "@/test/support/reportFixtures";
import {
  APIA,
  BEACH_HAVEN,
  DENVER,
  REYKJAVIK,
  TOKYO,
  TROMSO,
  UTRECHT,
  WELLINGTON,
} from "@/test/support/seedPlaces";
import { HOUR_MS } from "@/utils/time";

// A Thursday.
const FETCH_TIME = Date.parse("2027-01-07T22:50-07:00");
const REPORT = buildWeatherReport(FETCH_TIME, DENVER.timezone);

async function listTexts(fixture, { family = "large", ageMs = 0 } = {}) {
  const document = await buildTestDocument(fixture);
  return resolveSurface(`widget.${family}`, document, fixture.now + ageMs).texts;
}

function buildSnapshotFixture(snapshot, preferences = {}) {
  const weather = { ...REPORT, current: { ...REPORT.current, ...snapshot } };
  return { places: [DENVER], now: FETCH_TIME, weather, preferences };
}

function joinWeekdays(texts: string[]) {
  return texts.filter((text) => /^(Mon|Tue|Wed|Thu|Fri|Sat|Sun)$/.test(text)).join();
}

test.each([
  ["before a clock change", WELLINGTON, "2027-09-25T04:00+12:00", /^Sunrise 06:0[4-8]$/],
  ["after a clock change", WELLINGTON, "2027-09-26T04:00+13:00", /^Sunrise 07:0[3-7]$/],
  ["just after midnight", UTRECHT, "2027-11-20T00:10+01:00", /^Sunrise 08:0[6-9]$/],
  ["at the date line", APIA, "2027-01-07T12:00+13:00", /^Sunset 19:0[0-2]$/],
  ["with a sunset after midnight", REYKJAVIK, "2027-06-21T12:00Z", /^Sunset 00:0[2-6]$/],
  ["in polar day", TROMSO, "2027-06-21T12:00+02:00", /^No sunset today$/],
  ["in polar night", TROMSO, "2027-01-07T12:00+01:00", /^No sunrise today$/],
  ["after a sunrise with no sunset", TROMSO, "2027-05-18T12:00+02:00", /^No sunset today$/],
])("the next sun event is correct %s", async (_, place, time, expected) => {
  const fixture = { places: [place], now: Date.parse(time), preferences: { clock24: true } };
  expect(await listTexts(fixture)).toContainEqual(expect.stringMatching(expected));
});

test.each([
  ["starts with the place's date, not UTC's", TOKYO, "2027-01-07T22:00Z", 0],
  ["spans a 25-hour day", BEACH_HAVEN, "2027-11-05T00:30-04:00", 0],
  ["of last night starts with today", DENVER, "2027-01-07T22:50-07:00", 8 * HOUR_MS],
])("the forecast %s", async (_, place, time, ageMs) => {
  const texts = await listTexts({ places: [place], now: Date.parse(time) }, { ageMs });
  expect(joinWeekdays(texts)).toBe("Fri,Sat,Sun,Mon,Tue");
});

test("a day with an unknown condition keeps its column", async () => {
  const daily = REPORT.daily.with(2, { ...REPORT.daily[2], conditionCode: "SomethingNew" });
  const fixture = { places: [DENVER], now: FETCH_TIME, weather: { ...REPORT, daily } };
  expect(joinWeekdays(await listTexts(fixture))).toBe("Thu,Fri,Sat,Sun,Mon");
});

test.each([
  ["2027-01-07T20:00Z", true, "High 15:00"],
  ["2027-01-07T05:10Z", true, "High 00:10"],
  ["2027-01-07T05:10Z", false, "High 12:10 AM"],
])("an east coast high tide at %s with clock24 %s reads %s", async (time, clock24, expected) => {
  const now = Date.parse(time) - HOUR_MS / 10;
  const tides = buildTideReport(Date.parse(time) - 6 * HOUR_MS);
  const fixture = { places: [BEACH_HAVEN], now, tides, preferences: { clock24 } };
  expect(await listTexts(fixture)).toContain(expected);
});

test("a station without a curve has a next tide", async () => {
  const texts = await listTexts({ places: [BEACH_HAVEN], now: FETCH_TIME });
  expect(texts).toContainEqual(expect.stringMatching(/^(High|Low) /));
});

test("between two consecutive lows, the next tide is the second", async () => {
  const extremes = [
    { time: Date.parse("2026-12-31T11:18Z"), type: "L", heightM: 0.03 },
    { time: Date.parse("2027-01-01T11:36Z"), type: "L", heightM: -0.06 },
  ];
  const now = Date.parse("2026-12-31T11:20Z");
  const texts = await listTexts({ places: [BEACH_HAVEN], now, tides: { extremes, curve: null } });
  expect(texts).toContain("Low Fri 6:36 AM");
});

test.each(WIDGET_FAMILIES)("the %s widget shows −0.3 °C as 0°", async (family) => {
  const texts = await listTexts(buildSnapshotFixture({ tempC: -0.3 }, { tempUnit: "C" }), {
    family,
  });
  expect(texts).toContainEqual(expect.stringMatching(/^0°/));
});

test.each([
  [{ tempC: 0 }, { tempUnit: "C" }, "0°"],
  [{ tempC: -17.9 }, { tempUnit: "F" }, "0°"],
  [{ windKph: 10, windDirDeg: null }, { speedUnit: "km/h" }, "10 km/h"],
  [{ precipChancePct: 57 }, {}, "57%"],
])("%o with %o reads %s", async (snapshot, preferences, expected) => {
  expect(await listTexts(buildSnapshotFixture(snapshot, preferences))).toContain(expected);
});
