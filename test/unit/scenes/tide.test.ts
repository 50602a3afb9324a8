import { expect, test } from "vitest";
import { getSamplePicture } from "@/dev/contactSheets/samples";
import { renderPixels } from "@/test/support/pixels";

/** By day, sand is the largest area with more red than blue. */
function countWarmPixels(sceneId, tideLevel) {
  const pixels = renderPixels(
    getSamplePicture({ sceneId, crop: "square", light: "day", tideLevel }),
  );
  return pixels.filter((color) => color >> 16 > (color & 255) + 20).length;
}

test.each(["coastal", "beach"])("the ebb steadily uncovers the sand of %s", (sceneId) => {
  const [high, middle, low] = [1, 0.5, 0].map((tideLevel) => countWarmPixels(sceneId, tideLevel));
  expect(middle).toBeGreaterThan(high * 1.1);
  expect(low).toBeGreaterThan(middle * 1.1);
});
