import { expect, test } from "vitest";
import { listNights } from "@/almanac/sky/nights";
import { getSunTimes } from "@/almanac/sky/sunTimes";
import { NEWPORT, TROMSO } from "@/test/support/seedPlaces";
import { DAY_MS } from "@/utils/time";

function buildDayInterval(start: string) {
  return { startTime: Date.parse(start), endTime: Date.parse(start) + DAY_MS };
}

test("a night runs from sunset to the next sunrise", () => {
  expect(listNights(NEWPORT, buildDayInterval("2027-01-07T12:00-08:00"))).toEqual([
    {
      startTime: getSunTimes(NEWPORT, "2027-01-07").sunset,
      endTime: getSunTimes(NEWPORT, "2027-01-08").sunrise,
    },
  ]);
});

test("nights are clipped to the interval", () => {
  const interval = buildDayInterval("2027-01-07T00:00-08:00");
  const { sunrise, sunset } = getSunTimes(NEWPORT, "2027-01-07");

  expect(listNights(NEWPORT, interval)).toEqual([
    { startTime: interval.startTime, endTime: sunrise },
    { startTime: sunset, endTime: interval.endTime },
  ]);
});

test("polar night covers the whole interval", () => {
  const interval = buildDayInterval("2027-01-07T00:00Z");

  expect(listNights(TROMSO, interval)).toEqual([interval]);
});

test("polar day has no night", () => {
  expect(listNights(TROMSO, buildDayInterval("2027-06-21T00:00Z"))).toEqual([]);
});
