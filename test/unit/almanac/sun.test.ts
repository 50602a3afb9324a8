import { DateTime } from "luxon";
import { getTimes } from "suncalc";
import { expect, test } from "vitest";
import { describeSunTimes } from "@/almanac/labels";
import { getSolarPhase, getSunState } from "@/almanac/sky/sun";
import { getDisplayedSunTimes } from "@/almanac/sky/sunTimes";
import { buildFormatOptions } from "@/test/support/formatOptions";
import { APIA, NEWPORT, REYKJAVIK, TROMSO, UTRECHT, WELLINGTON } from "@/test/support/seedPlaces";

function parseLocalTime(observer, localTime) {
  return DateTime.fromISO(localTime, { zone: observer.timezone }).toMillis();
}

function getSunLabels(observer, localTime) {
  const instant = parseLocalTime(observer, localTime);
  const sunTimes = getDisplayedSunTimes(observer, instant);
  return describeSunTimes(sunTimes, instant, buildFormatOptions(observer.timezone));
}

test.each([
  [-6.01, true, "night"],
  [-6, true, "dawn"],
  [5.99, false, "dusk"],
  [6, false, "golden"],
  [15, true, "golden"],
  [15.01, true, "day"],
])("an elevation of %s° with isRising=%s is %s", (elevationDeg, isRising, expected) => {
  expect(getSolarPhase(elevationDeg, isRising)).toBe(expected);
});

test.each([
  ["dawn", -6],
  ["goldenHour", 6],
])("the elevation at suncalc's %s event is a geometric %s°", (eventName, expectedDeg) => {
  const event = getTimes(new Date("2027-01-07T20:00Z"), NEWPORT.lat, NEWPORT.lon)[eventName];
  expect(getSunState(NEWPORT, event.getTime()).elevationDeg).toBeCloseTo(expectedDeg, 2);
});

test("a southern morning is dawn, not dusk", () => {
  expect(getSunState(WELLINGTON, parseLocalTime(WELLINGTON, "2027-09-25T06:00")).phase).toBe(
    "dawn",
  );
});

test.each([
  ["2027-09-25T04:00", "Sunrise 06:06"],
  ["2027-09-26T04:00", "Sunrise 07:05"],
])("Wellington's sunrise follows the clock change: %s", (localTime, expected) => {
  expect(getSunLabels(WELLINGTON, localTime)[0]).toBe(expected);
});

test("just after midnight the times are those of the new date", () => {
  expect(getSunLabels(UTRECHT, "2027-11-20T00:10")).toEqual(["Sunrise 08:08", "Sunset 16:42"]);
});

test("a zone across the date line gets its own date's times", () => {
  expect(getSunLabels(APIA, "2027-01-07T12:00")).toEqual(["Sunrise was 06:06", "Sunset 19:00"]);
});

test.each(["2027-06-21T12:00", "2027-06-22T00:02"])(
  "a sunset after midnight has not passed at %s",
  (localTime) => {
    expect(getSunLabels(REYKJAVIK, localTime)[1]).toBe("Sunset 00:04");
  },
);

test("polar day has no sunset", () => {
  expect(getSunLabels(TROMSO, "2027-06-21T12:00")).toEqual(["No sunset today"]);
});

test("polar day is lit at midnight", () => {
  expect(getSunState(TROMSO, parseLocalTime(TROMSO, "2027-06-21T00:45")).phase).not.toBe("night");
});

test("polar night has no sunrise", () => {
  expect(getSunLabels(TROMSO, "2027-01-07T12:00")).toEqual(["No sunrise today"]);
});

test("polar night has twilight at noon", () => {
  expect(getSunState(TROMSO, parseLocalTime(TROMSO, "2027-01-07T12:00")).phase).toBe("dusk");
});

test("a sunrise without a sunset shows both facts", () => {
  expect(getSunLabels(TROMSO, "2027-05-18T12:00")).toEqual([
    "Sunrise was 01:01",
    "No sunset today",
  ]);
});
