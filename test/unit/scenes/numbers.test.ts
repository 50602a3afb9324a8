import { describe, expect, test } from "vitest";
import { getMoment } from "@/almanac/moment";
import { SOLAR_PHASES } from "@/almanac/sky/sun";
import {
  createSampleMoment,
  SAMPLE_CONDITION_CODES,
  SAMPLE_LATITUDE,
} from "@/dev/contactSheets/samples";
import { getSceneNumbers, getWeatherNumbers } from "@/scenes/numbers";
import { getWeatherStyle } from "@/scenes/weatherStyles";
import { NEWPORT, BOSTON, SYDNEY } from "@/test/support/seedPlaces";
import { toRadians } from "@/utils/math";

function getNumbersWithoutReports(observer, time) {
  return getSceneNumbers(
    getMoment(observer, { weather: null, tides: null }, Date.parse(time)),
    observer.lat,
  );
}

function createWeather(overrides) {
  return { ...createSampleMoment({ light: "day" }).weather, ...overrides };
}

function listPhasesWith(numberName) {
  return SOLAR_PHASES.filter(
    (light) => getSceneNumbers(createSampleMoment({ light }), SAMPLE_LATITUDE)[numberName] > 0,
  );
}

describe("the sun", () => {
  test("rises on the left in the northern hemisphere", () => {
    expect(getNumbersWithoutReports(NEWPORT, "2027-03-20T07:25-07:00").sunX).toBeCloseTo(0);
  });

  test("rises on the right in the southern hemisphere", () => {
    expect(getNumbersWithoutReports(SYDNEY, "2027-03-20T07:00+11:00").sunX).toBeCloseTo(1);
  });

  test("is centered at solar noon", () => {
    expect(getNumbersWithoutReports(NEWPORT, "2027-03-20T13:24-07:00").sunX).toBeCloseTo(0.5);
  });

  test("is below the horizon at midnight", () => {
    expect(getNumbersWithoutReports(NEWPORT, "2027-03-20T00:00-07:00").sunY).toBeLessThan(-0.5);
  });
});

test.each([
  ["right in Boston", BOSTON, "2027-01-15T19:00-05:00", 1],
  ["left in Sydney", SYDNEY, "2027-01-15T20:30+11:00", -1],
])("the evening moon is lit on the %s", (_, observer, time, expectedSign) => {
  const { moonLimbAngleDeg } = getNumbersWithoutReports(observer, time);
  expect(Math.sign(Math.sin(toRadians(moonLimbAngleDeg)))).toBe(expectedSign);
});

test("life appears only at dawn, by day and in the golden hour", () => {
  expect(listPhasesWith("lifeOpacity")).toEqual(["dawn", "day", "golden"]);
});

test("lamps are lit from dusk through dawn", () => {
  expect(listPhasesWith("lampOpacity")).toEqual(["dawn", "dusk", "night"]);
});

test("the sea rests at mid-tide without a station", () => {
  expect(getNumbersWithoutReports(NEWPORT, "2027-03-20T12:00Z").tideLevel).toBe(0.5);
});

describe("weather", () => {
  const getSlant = (overrides) =>
    getWeatherNumbers(createWeather(overrides), NEWPORT.lat).windSlant;

  test("has a different style for every kind of condition", () => {
    const styles = SAMPLE_CONDITION_CODES.map((conditionCode) =>
      JSON.stringify(getWeatherStyle(createWeather({ conditionCode }))),
    );
    expect(new Set(styles).size).toBe(SAMPLE_CONDITION_CODES.length);
  });

  test("with an unknown code is drawn dry, under a visible sky", () => {
    const numbers = getWeatherNumbers(createWeather({ conditionCode: "Frogs" }), NEWPORT.lat);
    expect(numbers).toMatchObject({ skyClarity: 1, rainIntensity: 0, snowIntensity: 0 });
  });

  test("slants toward the east in a west wind", () => {
    expect(getSlant({ windKph: 30, windDirDeg: 270 })).toBeCloseTo(-0.5);
  });

  test("slants no further beyond a gale", () => {
    expect(getSlant({ windKph: 250, windDirDeg: 90 })).toBe(1);
  });
});
