import { describe, expect, test } from "vitest";
import { SCENE_IDS } from "@/almanac/sceneId";
import { SOLAR_PHASES } from "@/almanac/sky/sun";
import {
  getSamplePicture,
  SAMPLE_CONDITION_CODES,
  SAMPLE_FRAMES,
  SAMPLE_LIGHTS,
} from "@/dev/contactSheets/samples";
import { getMinWhiteContrast, renderPixels } from "@/test/support/pixels";

const MIN_CONTRAST = 4.5;

/** Returns the lowest contrast between white and any pixel of the sample's text region. */
function measureMinContrast(sample) {
  const region = SAMPLE_FRAMES[sample.crop].textRegion;
  return getMinWhiteContrast(renderPixels(getSamplePicture(sample), region));
}

describe.each(["smallPhone", "mediumWidget"])("white text in the %s crop", (crop) => {
  test.each(SAMPLE_CONDITION_CODES)("has 4.5:1 in %s weather", (conditionCode) => {
    for (const light of SAMPLE_LIGHTS) {
      const contrast = measureMinContrast({ sceneId: "coastal", crop, light, conditionCode });
      expect.soft(contrast, light).toBeGreaterThanOrEqual(MIN_CONTRAST);
    }
  });
});

describe.each(["phone", "phoneSideways", "desktop", "watch", "mediumWidget"])(
  "white text in the %s crop",
  (crop) => {
    test.each(SCENE_IDS)("has 4.5:1 over the %s landscape", (sceneId) => {
      for (const light of SOLAR_PHASES) {
        const contrast = measureMinContrast({ sceneId, crop, light, moonPhase: 0.5 });
        expect.soft(contrast, light).toBeGreaterThanOrEqual(MIN_CONTRAST);
      }
    });
  },
);
