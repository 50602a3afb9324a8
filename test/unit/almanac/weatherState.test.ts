import { expect, test } from "vitest";
import { getCondition } from "@/almanac/weather/conditions";
import { getForecastDays, getWeatherState, isReportStale } from "@/almanac/weather/weatherState";
import { buildWeatherReport } from "@/test/support/reportFixtures";
import { formatWeekday } from "@/utils/format";
import { DAY_MS, MINUTE_MS } from "@/utils/time";

const FETCH_TIME = Date.parse("2027-01-07T12:00Z");
const REPORT = buildWeatherReport(FETCH_TIME, "UTC");

test.each([
  [89 * MINUTE_MS, "current"],
  [90 * MINUTE_MS, "hourly"],
  [2 * DAY_MS - 1, "hourly"],
  [2 * DAY_MS, "daily"],
])("at an age of %s ms the source is %s", (ageMs, expected) => {
  expect(getWeatherState(REPORT, FETCH_TIME + ageMs, "UTC").source).toBe(expected);
});

test("an old report gives the forecast of the hour that contains the instant", () => {
  expect(getWeatherState(REPORT, Date.parse("2027-01-07T17:59Z"), "UTC").tempC).toBe(5);
});

test("there is no weather after the last forecast day", () => {
  expect(getWeatherState(REPORT, FETCH_TIME + 7 * DAY_MS, "UTC")).toBeNull();
});

test("a snapshot from the future is not current after the clock is set back", () => {
  expect(getWeatherState(REPORT, FETCH_TIME - DAY_MS, "UTC")).toBeNull();
});

test.each([
  [60, false],
  [61, true],
])("at an age of %s minutes isReportStale is %s", (ageMinutes, expected) => {
  expect(isReportStale(REPORT, FETCH_TIME + ageMinutes * MINUTE_MS)).toBe(expected);
});

test("the first forecast day is the place's date, not UTC's", () => {
  const report = buildWeatherReport(FETCH_TIME, "Asia/Tokyo");
  const [firstDay] = getForecastDays(report, Date.parse("2027-01-07T22:00Z"), "Asia/Tokyo");
  expect(firstDay.date).toBe("2027-01-08");
});

test("five forecast days are consecutive across a clock change", () => {
  const now = Date.parse("2027-11-05T04:30Z");
  const days = getForecastDays(
    buildWeatherReport(now, "America/New_York"),
    now,
    "America/New_York",
  );
  expect(days.map(({ date }) => formatWeekday(date))).toEqual(["Fri", "Sat", "Sun", "Mon", "Tue"]);
});

test.each(["SomethingNew", "constructor"])("the code %s is an unknown condition", (code) => {
  expect(getCondition(code).kind).toBe("unknown");
});
