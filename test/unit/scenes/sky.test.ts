import { oklch } from "culori";
import { describe, expect, test } from "vitest";
import { getSamplePicture } from "@/dev/contactSheets/samples";
import { getLayerState } from "@/scenes/layerState";
import { SLOTS } from "@/scenes/materials";
import { buildMoonDrawing, MOON_PALETTE } from "@/scenes/moonDrawing";
import { getPixelLuminance, renderPixels } from "@/test/support/pixels";

const MOON_SIZE = 100;
const MOON_AREA = (Math.PI * MOON_SIZE ** 2) / 4;

function measureLitFraction(numbers, region) {
  const pixels = renderPixels(
    { drawing: buildMoonDrawing(MOON_SIZE), palette: MOON_PALETTE, numbers },
    region,
  );
  return pixels.filter((color) => getPixelLuminance(color) > 0.2).length / MOON_AREA;
}

function isSlotVisible(slot, conditions, numberOverrides = {}) {
  const { drawing, numbers } = getSamplePicture({
    sceneId: "coastal",
    crop: "phone",
    ...conditions,
  });
  return drawing.layers
    .map((layer) => getLayerState(layer, { ...numbers, ...numberOverrides }))
    .filter((state) => state.opacity > 0)
    .flatMap((state) => state.shapes.flatMap(({ paint }) => paint.stops ?? [paint]))
    .some((source) => source.slot === slot);
}

describe("the moon", () => {
  test.each([0, 0.12, 0.5, 0.72, 1])(
    "has a lit area of %d at that illumination",
    (moonIllumination) => {
      expect(Math.abs(measureLitFraction({ moonIllumination }) - moonIllumination)).toBeLessThan(
        0.02,
      );
    },
  );

  test("is lit on the right at a limb angle of 90°", () => {
    const rightHalf = { x: MOON_SIZE / 2, y: 0, width: MOON_SIZE / 2, height: MOON_SIZE };
    expect(
      measureLitFraction({ moonIllumination: 0.3, moonLimbAngleDeg: 90 }, rightHalf),
    ).toBeCloseTo(0.3, 1);
  });

  test.each([
    { moonY: 0.5, expected: true },
    { moonY: -0.2, expected: false },
  ])("and its glitter have visibility $expected at moonY $moonY", ({ moonY, expected }) => {
    expect(isSlotVisible(SLOTS.moon, { light: "night" }, { moonY })).toBe(expected);
  });
});

describe("the sun's glitter", () => {
  test("shows in the golden hour", () => {
    expect(isSlotVisible(SLOTS.glitter, { light: "golden" })).toBe(true);
  });

  test("is gone after sunset", () => {
    expect(isSlotVisible(SLOTS.glitter, { light: "dusk" })).toBe(false);
  });

  test("is gone under an overcast sky", () => {
    expect(isSlotVisible(SLOTS.glitter, { light: "golden", conditionCode: "Cloudy" })).toBe(false);
  });
});

describe("the sky by day", () => {
  const measureChroma = (conditionCode) => {
    const { palette } = getSamplePicture({
      sceneId: "coastal",
      crop: "phone",
      light: "day",
      conditionCode,
    });
    return oklch(palette[SLOTS.skyUpper]).c;
  };

  test.each(["MostlyCloudy", "Cloudy", "Drizzle", "Rain", "Snow"])(
    "has under half of a clear sky's chroma in %s weather",
    (conditionCode) => {
      expect(measureChroma(conditionCode)).toBeLessThan(measureChroma("Clear") / 2);
    },
  );
});
