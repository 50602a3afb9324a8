import { describe, expect, test } from "vitest";
import { generateWeatherReport } from "@/test/support/generatedReports";
import { buildTestDocument, resolveSurface } from "@/test/support/glance";
import { DENVER, TOKYO } from "@/test/support/seedPlaces";
import { formatTemperature } from "@/utils/format";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/time";
import { UNITS_BY_SYSTEM } from "@/utils/units";

// A Thursday.
const FETCH_TIME = Date.parse("2027-01-07T22:50-07:00");
const report = generateWeatherReport(DENVER, FETCH_TIME);

const WEATHER_LAYOUT_IDS = [
  "page.scene",
  "conditions.circular",
  "conditions.corner",
  "conditions.inline",
  "conditions.rectangular",
  "smartStack",
  "widget.small",
  "widget.medium",
  "widget.large",
  "widget.standby",
] as const;

function buildDocument(snapshot: object, preferences = {}, place = DENVER) {
  const weather = { ...report, current: { ...report.current, ...snapshot } };
  return buildTestDocument({ places: [place], now: FETCH_TIME, weather, preferences });
}

function listWeekdays(document, now: number) {
  const { texts } = resolveSurface("page.forecast", document, now);
  return texts.filter((text) => /^(Mon|Tue|Wed|Thu|Fri|Sat|Sun)$/.test(text));
}

describe("old weather", async () => {
  // 45 °C (113 °F) occurs in no forecast of a Denver January.
  const document = await buildDocument({ tempC: 45 });
  const getText = (layoutId, ageMs: number) =>
    resolveSurface(layoutId, document, FETCH_TIME + ageMs).texts.join();

  test.each(WEATHER_LAYOUT_IDS)("%s shows the snapshot for 89 minutes", (layoutId) => {
    expect(getText(layoutId, 89 * MINUTE_MS)).toContain("113°");
    expect(getText(layoutId, 89 * MINUTE_MS)).not.toContain("Forecast");
  });

  test.each(WEATHER_LAYOUT_IDS)("%s labels the hour's forecast after 90 minutes", (layoutId) => {
    const expected = formatTemperature(report.hourly[2].tempC, UNITS_BY_SYSTEM.imperial);
    expect(getText(layoutId, 90 * MINUTE_MS)).toContain(expected);
    expect(getText(layoutId, 90 * MINUTE_MS)).toContain("Forecast");
  });

  test.each(WEATHER_LAYOUT_IDS)("%s labels the day's forecast after three days", (layoutId) => {
    const expected = formatTemperature(report.daily[3].highC, UNITS_BY_SYSTEM.imperial);
    expect(getText(layoutId, 3 * DAY_MS)).toContain(expected);
    expect(getText(layoutId, 3 * DAY_MS)).toContain("Forecast");
  });

  test("the scene is still drawn after the forecast ends", () => {
    const { texts, drawing } = resolveSurface("page.scene", document, FETCH_TIME + 7 * DAY_MS);
    expect(texts).toContain("Weather unavailable offline");
    expect(drawing).toBeDefined();
  });

  test("a widget shows the data's age only after 60 minutes", () => {
    expect(getText("widget.medium", 60 * MINUTE_MS)).not.toContain("Last updated");
    expect(getText("widget.medium", 61 * MINUTE_MS)).toContain("Last updated 10:50 PM");
  });

  test("the next morning, the data's age names the day", () => {
    expect(getText("page.scene", 8 * HOUR_MS)).toContain("Last updated Thu 10:50 PM");
  });

  test("the next morning, the forecast starts with Friday", () => {
    expect(listWeekdays(document, FETCH_TIME + 8 * HOUR_MS).join()).toBe("Fri,Sat,Sun,Mon,Tue");
  });
});

describe("the forecast page", () => {
  test.each([
    ["starts with the place's date, not UTC's", TOKYO, "2027-01-07T22:00Z"],
    ["spans a 25-hour day", { ...DENVER, timezone: "America/New_York" }, "2027-11-05T00:30-04:00"],
  ])("%s", async (_, place, time) => {
    const now = Date.parse(time);
    const document = await buildTestDocument({ places: [place], now });
    expect(listWeekdays(document, now).join()).toBe("Fri,Sat,Sun,Mon,Tue");
  });

  test("gives an unknown condition a neutral symbol and label", async () => {
    const daily = report.daily.with(2, { ...report.daily[2], conditionCode: "SomethingNew" });
    const fixture = { places: [DENVER], now: FETCH_TIME, weather: { ...report, daily } };
    const document = await buildTestDocument(fixture);
    const { labels, symbols } = resolveSurface("page.forecast", document, FETCH_TIME);

    expect(listWeekdays(document, FETCH_TIME)).toHaveLength(5);
    expect(labels).toContainEqual(expect.stringMatching(/^Sat, No description/));
    expect(symbols).toContain("thermometer.medium");
  });
});

test.each([
  [{ tempC: 22 }, { tempUnit: "F" }, "72°"],
  [{ tempC: -0.3 }, { tempUnit: "C" }, "0°"],
  [{ tempC: 0 }, { tempUnit: "C" }, "0°"],
  [{ tempC: -17.9 }, { tempUnit: "F" }, "0°"],
  [{ windKph: 10, windDirDeg: 351 }, { speedUnit: "km/h" }, "10 km/h N"],
  [{ windKph: 10, windDirDeg: 360 }, { speedUnit: "km/h" }, "10 km/h N"],
  [{ windKph: 10, windDirDeg: 0 }, { speedUnit: "km/h" }, "10 km/h N"],
  [{ windKph: 10, windDirDeg: null }, { speedUnit: "km/h" }, "10 km/h"],
  [{ precipChancePct: 57, humidityPct: 1 }, {}, "57%"],
  [{ precipChancePct: 0, humidityPct: 1 }, {}, "0%"],
])("the scene page shows %o with %o as %s", async (snapshot, preferences, expected) => {
  const document = await buildDocument(snapshot, preferences);
  expect(resolveSurface("page.scene", document, FETCH_TIME).texts).toContain(expected);
});

test("a place's units override the settings", async () => {
  const place = { ...DENVER, unitsOverride: "metric" as const };
  const document = await buildDocument({ tempC: 22 }, { tempUnit: "F" }, place);
  expect(resolveSurface("widget.small", document, FETCH_TIME).texts).toContain("22°");
});

test.each([
  [true, "Synced 00:10"],
  [false, "Synced 12:10 AM"],
])("with clock24 %s, a sync at ten past midnight reads %s", async (clock24, expected) => {
  const document = await buildDocument({}, { clock24 });
  const lastSyncTime = Date.parse("2027-01-08T00:10-07:00");
  const surface = resolveSurface("page.scene", document, lastSyncTime + HOUR_MS, { lastSyncTime });
  expect(surface.texts).toContain(expected);
});
