import * as v from "valibot";
import { expect, test } from "vitest";
import { resolveSceneId } from "@/almanac/places/autoScene";
import { placeNameSchema } from "@/almanac/places/place";
import { findAddPlaceError } from "@/almanac/places/placeRules";
import { getFormatOptions } from "@/almanac/preferences";
import { buildSeedPlaces, DENVER, NEWPORT } from "@/test/support/seedPlaces";
import { UNITS_BY_SYSTEM } from "@/utils/units";

test.each([
  ["a linked station selects Coastal even when freezing", NEWPORT, -5, "coastal"],
  ["0 °C selects Winter", DENVER, 0, "winter"],
  ["above 0 °C the default applies", DENVER, 0.1, "desert"],
  ["a chosen scene overrides Auto", { ...NEWPORT, sceneId: "city" }, -5, "city"],
])("%s", (_, place, tempC, expected) => {
  expect(resolveSceneId(place, { source: "current", tempC }, "desert")).toBe(expected);
});

test.each([
  [0.008, "duplicate"],
  [0.01, null],
])("a place %s° north of a saved one gives %s", (offsetDeg, expected) => {
  expect(findAddPlaceError([DENVER], { ...DENVER, lat: DENVER.lat + offsetDeg })).toBe(expected);
});

test("the 21st place is refused", () => {
  expect(findAddPlaceError(buildSeedPlaces(20), DENVER)).toBe("limitReached");
});

test("the current location counts neither toward the limit nor as a duplicate", () => {
  const places = [{ ...DENVER, isCurrentLocation: true }, ...buildSeedPlaces(19)];
  expect(findAddPlaceError(places, DENVER)).toBeNull();
});

test("a name's whitespace is normalized", () => {
  expect(v.parse(placeNameSchema, "  Gran’s \n cabin ")).toBe("Gran’s cabin");
});

test.each([
  ["   ", false],
  ["x".repeat(41), false],
  ["🌊".repeat(40), true],
])("the name %j has validity %s", (name, expected) => {
  expect(v.safeParse(placeNameSchema, name).success).toBe(expected);
});

test("a units override replaces the preferred units", () => {
  const preferences = { ...UNITS_BY_SYSTEM.metric, clock24: true };
  const options = getFormatOptions({ ...DENVER, unitsOverride: "imperial" }, preferences);
  expect(options).toMatchObject(UNITS_BY_SYSTEM.imperial);
});
