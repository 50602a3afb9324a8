import { expect, test } from "vitest";
import { describeMoon } from "@/almanac/labels";
import { getMoonPhaseName, getMoonState } from "@/almanac/sky/moon";
import { findNextSyzygy, getMoonRiseSet } from "@/almanac/sky/moonEvents";
import { BOSTON, SYDNEY } from "@/test/support/seedPlaces";
import { getLocalDate, MINUTE_MS } from "@/utils/time";

test.each([
  ["2026-03-27T00:00Z", "Waxing gibbous 63%"],
  ["2023-09-29T01:00Z", "Full moon 100%"],
])("the moon at %s is %s", (time, expected) => {
  expect(describeMoon(getMoonState(BOSTON, Date.parse(time)))).toBe(expected);
});

test("a lunation passes through eight names", () => {
  const names = Array.from({ length: 100 }, (_, index) => getMoonPhaseName(index / 100));
  expect(new Set(names).size).toBe(8);
});

test("the first quarter is lit on the right in Boston", () => {
  const { brightLimbAngleDeg } = getMoonState(BOSTON, Date.parse("2027-01-15T18:30-05:00"));
  expect(Math.abs(brightLimbAngleDeg - 90)).toBeLessThan(60);
});

test("the first quarter is lit on the left in Sydney", () => {
  const { brightLimbAngleDeg } = getMoonState(SYDNEY, Date.parse("2027-01-15T20:30+11:00"));
  expect(Math.abs(brightLimbAngleDeg - 270)).toBeLessThan(60);
});

// Expected times: U.S. Naval Observatory.
test.each([
  ["2000-01-01T00:00Z", "new", "2000-01-06T18:14Z"],
  ["2000-01-07T00:00Z", "full", "2000-01-21T04:40Z"],
])("the syzygy after %s is the %s moon of %s", (start, expectedType, expectedTime) => {
  const { type, time } = findNextSyzygy(Date.parse(start));
  expect(type).toBe(expectedType);
  expect(Math.abs(time - Date.parse(expectedTime))).toBeLessThan(5 * MINUTE_MS);
});

test("moonrise falls on the requested local date", () => {
  const { moonrise } = getMoonRiseSet(SYDNEY, "2027-01-08");
  expect(getLocalDate(moonrise, SYDNEY.timezone)).toBe("2027-01-08");
});
