import * as fc from "fast-check";
import { expect, test } from "vitest";
import { getMoonState } from "@/almanac/sky/moon";
import { getSunState } from "@/almanac/sky/sun";
import { getDayInstant, getNightInstant } from "@/services/wallpaper/wallpaperInstants";
import { NEWPORT, TROMSO } from "@/test/support/seedPlaces";
import { addDays, getLocalDate } from "@/utils/time";

test("the day image shows the requested date when it has full daylight", () => {
  expect(getLocalDate(getDayInstant(NEWPORT, "2027-01-07"), NEWPORT.timezone)).toBe("2027-01-07");
});

test("the day image shows day during the polar night", () => {
  expect(getSunState(TROMSO, getDayInstant(TROMSO, "2027-01-07")).phase).toBe("day");
});

test("the night image shows night during the polar day", () => {
  expect(getSunState(TROMSO, getNightInstant(TROMSO, "2027-06-21")).phase).toBe("night");
});

test("a night from a later season keeps the date's moon phase", () => {
  const expectedPhase = getMoonState(TROMSO, Date.parse("2027-06-21T23:00Z")).phase;
  const { phase } = getMoonState(TROMSO, getNightInstant(TROMSO, "2027-06-21"));
  expect(phase).toBeCloseTo(expectedPhase, 1);
});

test.each([
  ["sets before midnight", "2027-01-13"],
  ["rises after midnight", "2027-01-28"],
])("the night image shows a moon that %s", (_name, date) => {
  expect(getMoonState(NEWPORT, getNightInstant(NEWPORT, date)).elevationDeg).toBeGreaterThan(20);
});

test("every latitude has a day and a night image on every date", () => {
  const latitudes = fc.integer({ min: -90, max: 90 });
  const dayOffsets = fc.integer({ min: 0, max: 365 });
  fc.assert(
    fc.property(latitudes, dayOffsets, (lat, dayOffset) => {
      const observer = { lat, lon: 15, timezone: "Europe/Oslo" };
      const date = addDays("2027-01-01", dayOffset);
      expect(getSunState(observer, getDayInstant(observer, date)).phase).toBe("day");
      expect(getSunState(observer, getNightInstant(observer, date)).phase).toBe("night");
    }),
    {
      seed: 1,
      numRuns: 300,
      examples: [
        [90, 215],
        [-90, 35],
      ],
    },
  );
});
