import { expect, test } from "vitest";
import { buildFormatOptions } from "@/test/support/formatOptions";
import {
  formatDayAndTime,
  formatDuration,
  formatHeight,
  formatTemperature,
  formatTime,
  formatWeekday,
  formatWind,
} from "@/utils/format";
import { UNITS_BY_SYSTEM } from "@/utils/units";

const { metric, imperial } = UNITS_BY_SYSTEM;

test.each([
  [-0.3, metric, "0°"],
  [0, metric, "0°"],
  [-17.9, imperial, "0°"],
  [22, imperial, "72°"],
  [-40, imperial, "−40°"],
])("formats %s °C in %o as %s", (tempC, units, expected) => {
  expect(formatTemperature(tempC, units)).toBe(expected);
});

test.each([
  [-0.01, "0.0 ft"],
  [-0.15, "−0.5 ft"],
  [5.1, "16.7 ft"],
])("formats %s m as %s", (heightM, expected) => {
  expect(formatHeight(heightM, imperial)).toBe(expected);
});

test.each([351, 360, 0])("wind from %s° is from the north", (directionDeg) => {
  expect(formatWind(14, directionDeg, metric)).toBe("14 km/h N");
});

test("wind without a direction shows the speed alone", () => {
  expect(formatWind(14, null, imperial)).toBe("9 mph");
});

test.each([
  [true, "00:10"],
  [false, "12:10 AM"],
])("ten past midnight with clock24=%s is %s", (clock24, expected) => {
  const options = buildFormatOptions("Europe/Amsterdam", { clock24 });
  expect(formatTime(Date.parse("2027-01-07T23:10Z"), options)).toBe(expected);
});

test("a date's weekday does not depend on the device's zone", () => {
  expect(formatWeekday("2027-01-08")).toBe("Fri");
});

test.each([
  ["2027-01-08T05:00Z", "05:00"],
  ["2027-01-07T22:50Z", "Thu 22:50"],
  ["2027-01-01T05:00Z", "Jan 1, 05:00"],
])("%s seen on Friday the 8th is %s", (time, expected) => {
  const now = Date.parse("2027-01-08T07:00Z");
  expect(formatDayAndTime(Date.parse(time), now, buildFormatOptions("UTC"))).toBe(expected);
});

test.each([
  [1, "1 min"],
  [3_600_000, "1 h"],
  [6_480_000, "1 h 48 min"],
])("formats a duration of %s ms as %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
