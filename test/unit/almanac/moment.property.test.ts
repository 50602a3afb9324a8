import * as fc from "fast-check";
import { expect, test } from "vitest";
import { describeLastUpdate, describeMoon, describeSunTimes, describeTide } from "@/almanac/labels";
import { getMoment } from "@/almanac/moment";
import { getDisplayedSunTimes } from "@/almanac/sky/sunTimes";
import { buildTideReport, buildWeatherReport } from "@/test/support/reportFixtures";
import {
  formatDate,
  formatHeight,
  formatTemperature,
  formatTime,
  formatWind,
} from "@/utils/format";
import { DAY_MS } from "@/utils/time";
import { UNITS_BY_SYSTEM } from "@/utils/units";

const RUN_PARAMETERS = { seed: 20270107, numRuns: 500 };
const INVALID_TEXT = /NaN|Invalid|undefined|Infinity|[-−]0(\.0)?(?![.\d])|24:\d\d/;

const generateNumber = (min, max) => fc.double({ min, max, noNaN: true });
const unitsArbitrary = fc.constantFrom(...Object.values(UNITS_BY_SYSTEM));
const instantArbitrary = fc.integer({
  min: Date.parse("2020-01-01"),
  max: Date.parse("2060-01-01"),
});
const observerArbitrary = fc.record({
  lat: fc.integer({ min: -9000, max: 9000 }).map((hundredths) => hundredths / 100),
  lon: fc.integer({ min: -18000, max: 18000 }).map((hundredths) => hundredths / 100),
  timezone: fc.constantFrom(...Intl.supportedValuesOf("timeZone")),
});

test("the labels of any place, zone and instant are valid text", () => {
  const ageArbitrary = fc.integer({ min: 0, max: 7 * DAY_MS });
  const property = fc.property(
    observerArbitrary,
    instantArbitrary,
    ageArbitrary,
    fc.boolean(),
    (observer, instant, ageMs, clock24) => {
      const options = { ...UNITS_BY_SYSTEM.metric, clock24, timezone: observer.timezone };
      const weather = buildWeatherReport(instant - ageMs, observer.timezone);
      const moment = getMoment(
        observer,
        { weather, tides: buildTideReport(instant - ageMs) },
        instant,
      );
      const labels = [
        formatDate(instant, options),
        formatTime(instant, options),
        ...describeSunTimes(getDisplayedSunTimes(observer, instant), instant, options),
        describeMoon(moment.moon),
        describeTide(moment.tide, instant, options),
        describeLastUpdate(instant - ageMs, instant, options),
      ];
      expect(labels.join("\n")).not.toMatch(INVALID_TEXT);
    },
  );
  fc.assert(property, RUN_PARAMETERS);
});

test("any measurement formats as valid text", () => {
  const property = fc.property(
    generateNumber(-90, 60),
    generateNumber(-360, 720),
    unitsArbitrary,
    (value, directionDeg, units) => {
      const labels = [
        formatTemperature(value, units),
        formatHeight(value, units),
        formatWind(Math.abs(value), directionDeg, units),
      ];
      expect(labels.join("\n")).not.toMatch(INVALID_TEXT);
    },
  );
  fc.assert(property, RUN_PARAMETERS);
});
