import { describe, expect, test } from "vitest";
import { getMoment } from "@/almanac/moment";
import { SCENE_IDS } from "@/almanac/sceneId";
import { getSamplePicture, SAMPLE_FRAMES } from "@/dev/contactSheets/samples";
import { recordLayers } from "@/scenes/canvas";
import { getCrop } from "@/scenes/crop";
import { getPositionNumbers } from "@/scenes/numbers";
import { getLandscape } from "@/scenes/registry";
import { getPixelLuminance, renderPixels } from "@/test/support/pixels";
import { DAY_MS, MINUTE_MS } from "@/utils/time";

const STEP_MINUTES = 10;
/** In stage units: the center of the disc, and points near its top, left and right. */
const DISC_OFFSETS = [
  [0, 0],
  [0, -16],
  [-16, 0],
  [16, 0],
];

const DAYS = [
  { lat: 44.64, lon: -124.05, start: "2027-12-21T00:00-08:00" },
  { lat: 44.64, lon: -124.05, start: "2027-06-21T00:00-07:00" },
  { lat: 25.76, lon: -80.19, start: "2027-03-20T00:00-04:00" },
  { lat: 51.51, lon: -0.13, start: "2027-12-21T00:00Z" },
  { lat: 69.65, lon: 18.96, start: "2027-03-20T00:00+01:00" },
  { lat: -33.87, lon: 151.21, start: "2027-06-21T00:00+10:00" },
];

/** Returns the position numbers at each step between sunrise and sunset. */
function listSunPositions({ lat, lon, start }) {
  const stepMs = STEP_MINUTES * MINUTE_MS;
  return Array.from({ length: DAY_MS / stepMs }, (_, index) => Date.parse(start) + index * stepMs)
    .map((instant) =>
      getMoment({ lat, lon, timezone: "UTC" }, { weather: null, tides: null }, instant),
    )
    .filter(({ sun }) => sun.elevationDeg > 0)
    .map((moment) => getPositionNumbers(moment, lat));
}

/** Renders the landscape alone, white on black, and returns whether it covers a sun position. */
function createOcclusionCheck(sceneId, cropName) {
  const frame = SAMPLE_FRAMES[cropName];
  const landscape = getLandscape(sceneId);
  const crop = getCrop(landscape, frame);
  const { palette, numbers } = getSamplePicture({ sceneId, crop: cropName, light: "day" });
  const drawing = { ...frame, layers: recordLayers(crop, frame.detail, landscape.draw) };
  const pixels = renderPixels({ drawing, palette: palette.map(() => "#ffffff"), numbers });
  const { skyBand, view, scale } = crop;
  return ({ sunX, sunY }) =>
    DISC_OFFSETS.every(([offsetX, offsetY]) => {
      const x = Math.round((skyBand.x + skyBand.width * sunX + offsetX - view.x) * scale);
      const y = Math.round((skyBand.y + skyBand.height * (1 - sunY) + offsetY - view.y) * scale);
      return getPixelLuminance(pixels[y * frame.width + x]) > 0.5;
    });
}

const SUN_PATHS = DAYS.map((day) => ({
  label: `${day.lat}° ${day.start}`,
  positions: listSunPositions(day),
}));

describe.each(["phone", "phoneSideways", "watch", "mediumWidget"])("in the %s crop", (crop) => {
  test.each(SCENE_IDS)("%s hides neither sunrise nor sunset", (sceneId) => {
    const isHidden = createOcclusionCheck(sceneId, crop);
    for (const { label, positions } of SUN_PATHS) {
      expect.soft([positions[0], positions.at(-1)].map(isHidden), label).toEqual([false, false]);
    }
  });

  test.each(SCENE_IDS)("%s hides the sun for at most an hour a day", (sceneId) => {
    const isHidden = createOcclusionCheck(sceneId, crop);
    for (const { label, positions } of SUN_PATHS) {
      expect.soft(positions.filter(isHidden).length * STEP_MINUTES, label).toBeLessThanOrEqual(60);
    }
  });
});

test("the lake's peak would hide a sun on the horizon behind it", () => {
  expect(createOcclusionCheck("lake", "phone")({ sunX: 0.5, sunY: 0 })).toBe(true);
});
