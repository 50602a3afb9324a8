import { expect, test } from "vitest";
import { getMoment } from "@/almanac/moment";
import { getPaletteKey } from "@/scenes/keyPalettes";
import { getPositionNumbers } from "@/scenes/numbers";
import { generateWeatherReport } from "@/test/support/generatedReports";
import { buildTestDocument, resolveSurface } from "@/test/support/glance";
import {
  APIA,
  BOSTON,
  REYKJAVIK,
  SYDNEY,
  TROMSO,
  UTRECHT,
  WELLINGTON,
} from "@/test/support/seedPlaces";
import { toRadians } from "@/utils/math";
import { DAY_MS, MINUTE_MS } from "@/utils/time";

/** Resolves a layout at `time` from a document that is two days old. */
async function resolveAt(layoutId, place, time: string) {
  const now = Date.parse(time);
  const fixture = { places: [place], now: now - 2 * DAY_MS, preferences: { clock24: true } };
  return resolveSurface(layoutId, await buildTestDocument(fixture), now);
}

test.each([
  ["before a clock change", WELLINGTON, "2027-09-25T04:00+12:00", /Sunrise 06:0[4-8]/],
  ["after a clock change", WELLINGTON, "2027-09-26T04:00+13:00", /Sunrise 07:0[3-7]/],
  ["just after midnight", UTRECHT, "2027-11-20T00:10+01:00", /Sunrise 08:0[6-9],Sunset 16:4[0-4]/],
  ["at the date line", APIA, "2027-01-07T04:00+13:00", /Sunrise 06:0[4-8],Sunset 19:0[0-2]/],
  ["with a sunset after midnight", REYKJAVIK, "2027-06-21T12:00Z", /Sunset 00:0[2-6]/],
  ["in polar day", TROMSO, "2027-06-21T12:00+02:00", /No sunset today/],
  ["in polar night", TROMSO, "2027-01-07T12:00+01:00", /No sunrise today/],
  [
    "with only a sunrise",
    TROMSO,
    "2027-05-18T12:00+02:00",
    /Sunrise was 01:0[0-3],No sunset today/,
  ],
])("the sun times are correct %s", async (_, place, time, expected) => {
  expect((await resolveAt("page.scene", place, time)).texts.join()).toMatch(expected);
  expect((await resolveAt("sun.rectangular", place, time)).texts.join()).toMatch(expected);
});

test("after sunset the next event is tomorrow's sunrise", async () => {
  const { texts } = await resolveAt("sun.inline", UTRECHT, "2027-11-19T20:00+01:00");
  expect(texts).toEqual([expect.stringMatching(/^Sunrise 08:0[6-9]$/)]);
});

test("after sunset the next sunrise replaces the past one", async () => {
  const { texts } = await resolveAt("sun.rectangular", UTRECHT, "2027-11-19T20:00+01:00");
  expect(texts.join()).toMatch(/^Night,Sunset was 16:4\d,Sunrise 08:0[6-9]$/);
});

test.each([
  ["2027-06-21T12:00+02:00", "No sunset today"],
  ["2027-01-07T12:00+01:00", "No sunrise today"],
  ["2027-05-18T12:00+02:00", "No sunset today"],
])("the inline sun complication in Tromsø at %s says %s", async (time, expected) => {
  expect((await resolveAt("sun.inline", TROMSO, time)).texts).toEqual([expected]);
});

test.each([
  ["midnight in polar day", "2027-06-21T00:45+02:00"],
  ["noon in polar night", "2027-01-07T12:00+01:00"],
])("the scene has twilight at %s", async (_, time) => {
  expect((await resolveAt("page.scene", TROMSO, time)).drawing.paletteKey).toMatch(/^(dawn|dusk)/);
});

test.each([
  ["right in Boston", BOSTON, "2027-01-15T19:00-05:00", 1],
  ["left in Sydney", SYDNEY, "2027-01-15T20:30+11:00", -1],
])("the evening moon is lit on the %s", async (_, place, time, expectedSign) => {
  const { drawing } = await resolveAt("page.moon", place, time);
  expect(Math.sign(Math.sin(toRadians(drawing.numbers.moonLimbAngleDeg)))).toBe(expectedSign);
});

test.each([
  ["2026-03-27T00:00Z", "Waxing gibbous 63%"],
  ["2023-09-29T01:00Z", "Full moon 100%"],
])("the moon at %s is %s", async (time, expected) => {
  expect((await resolveAt("moon.inline", BOSTON, time)).texts).toEqual([expected]);
});

// The full moon is at 2027-01-22T12:17Z, and the next new moon on 6 February.
test.each([
  ["2027-01-17T23:00-05:00", "Full moon in 5 days"],
  ["2027-01-21T23:00-05:00", "Full moon tomorrow"],
  ["2027-01-22T01:00-05:00", "Full moon today"],
  ["2027-01-22T20:00-05:00", "New moon in 15 days"],
])("the moon page at %s says %s", async (time, expected) => {
  expect((await resolveAt("page.moon", BOSTON, time)).texts).toContain(expected);
});

test("the scene agrees with the phone's for seven days", async () => {
  const buildTime = Date.parse("2027-03-11T20:00Z");
  const weather = generateWeatherReport(BOSTON, buildTime);
  const document = await buildTestDocument({ places: [BOSTON], now: buildTime, weather });

  for (let now = buildTime; now < buildTime + 7 * DAY_MS; now += 7 * MINUTE_MS) {
    const moment = getMoment(BOSTON, { weather, tides: null }, now);
    const expected = getPositionNumbers(moment, BOSTON.lat);
    const { paletteKey, numbers } = resolveSurface("page.scene", document, now).drawing;
    const [phase, atmosphere] = getPaletteKey(moment, BOSTON.lat).split(".");
    expect(paletteKey).toContain(`${phase}.${atmosphere}.`);
    for (const name of ["sunX", "sunY", "moonX", "moonY", "moonIllumination"]) {
      expect(Math.abs(numbers[name] - expected[name])).toBeLessThan(0.06);
    }
  }
});
