import { differenceEuclidean, oklab, wcagLuminance } from "culori";
import { describe, expect, test } from "vitest";
import { SOLAR_PHASES } from "@/almanac/sky/sun";
import { CONDITION_CODES } from "@/almanac/weather/conditions";
import { createSampleMoment, SAMPLE_LATITUDE, SAMPLE_LIGHTS } from "@/dev/contactSheets/samples";
import { getKeyPalette, getPaletteKey, PALETTE_KEYS } from "@/scenes/keyPalettes";
import { MATERIALS } from "@/scenes/landscapes/coastal/materials";
import { formatHex, parseHex, toOklab, toRgb } from "@/scenes/light/color";
import { SLOTS } from "@/scenes/materials";
import { buildPalette, getScenePalette } from "@/scenes/palette";

const getColorDistance = differenceEuclidean("oklab");

function getSamplePalette(conditions, latitude = SAMPLE_LATITUDE) {
  return getScenePalette("coastal", createSampleMoment(conditions), latitude);
}

function getMaxDistance(first, second) {
  return Math.max(...first.map((color, slot) => getColorDistance(color, second[slot])));
}

describe.each(["#000000", "#ffffff", "#1a5fae", "#ff9f5e", "#020a01"])("the color %s", (hex) => {
  test("has the OKLab coordinates that culori gives", () => {
    const { l, a, b } = oklab(hex);
    expect(toOklab(parseHex(hex))).toEqual({
      l: expect.closeTo(l, 4),
      a: expect.closeTo(a, 4),
      b: expect.closeTo(b, 4),
    });
  });

  test("survives a round trip through OKLab", () => {
    expect(formatHex(toRgb(toOklab(parseHex(hex))))).toBe(hex);
  });
});

test("every two solar phases have clearly different skies", () => {
  const skies = SOLAR_PHASES.map((light) =>
    getSamplePalette({ light }).slice(SLOTS.skyTop, SLOTS.skyHorizon + 1),
  );
  const distances = skies.flatMap((sky, index) =>
    skies.slice(index + 1).map((other) => getMaxDistance(sky, other)),
  );
  expect(Math.min(...distances)).toBeGreaterThan(0.08);
});

test.each([true, false])("no color jumps as the sun moves (rising: %s)", (isSunRising) => {
  const palettes = Array.from({ length: 160 }, (_, step) =>
    buildPalette("coastal", {
      sunElevationDeg: -15 + step / 4,
      isSunRising,
      atmosphereId: "clear",
      litSide: "left",
    }),
  );
  const distances = palettes
    .slice(1)
    .map((palette, index) => getMaxDistance(palette, palettes[index]));
  expect(Math.max(...distances)).toBeLessThan(0.025);
});

test.each([
  { light: "morning", latitude: 45, litFace: "left" },
  { light: "golden", latitude: 45, litFace: "right" },
  { light: "morning", latitude: -34, litFace: "right" },
  { light: "night", latitude: 45, litFace: "left" },
])(
  "$light light at latitude $latitude falls on the $litFace faces",
  ({ light, latitude, litFace }) => {
    const palette = getSamplePalette({ light }, latitude);
    expect(palette[MATERIALS.chalk[litFace]]).toBe(palette[MATERIALS.chalk.lit]);
  },
);

test("a storm darkens the land", () => {
  const getLuminance = (conditionCode) =>
    wcagLuminance(getSamplePalette({ light: "day", conditionCode })[MATERIALS.sand.lit]);
  expect(getLuminance("Thunderstorms")).toBeLessThan(getLuminance("Clear") / 2);
});

test("fog hides distant materials", () => {
  const palette = getSamplePalette({ light: "day", conditionCode: "Foggy" });
  expect(getColorDistance(palette[MATERIALS.farCape.mid], palette[SLOTS.haze])).toBeLessThan(0.02);
});

test("snow whitens the materials that collect it", () => {
  const palette = getSamplePalette({ light: "day", conditionCode: "Snow" });
  expect(wcagLuminance(palette[MATERIALS.turf.lit])).toBeGreaterThan(0.65);
});

describe("key palettes", () => {
  test("exist for every light and condition in both hemispheres", () => {
    const keys = SAMPLE_LIGHTS.flatMap((light) =>
      CONDITION_CODES.flatMap((conditionCode) =>
        [45, -45].map((latitude) =>
          getPaletteKey(createSampleMoment({ light, conditionCode }), latitude),
        ),
      ),
    );
    expect(new Set(keys)).toEqual(new Set(PALETTE_KEYS));
  });

  test.each(SOLAR_PHASES)("equal the phone's palette in the middle of %s", (light) => {
    const key = getPaletteKey(createSampleMoment({ light }), SAMPLE_LATITUDE);
    expect(getKeyPalette("coastal", key)).toEqual(getSamplePalette({ light }));
  });

  test("reject an unknown key by name", () => {
    expect(() => getKeyPalette("coastal", "noon")).toThrow('Unknown palette key "noon"');
  });
});
