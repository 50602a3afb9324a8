import { getSolarPhase } from "@/almanac/sky/sun";
import { getFraction } from "@/utils/math";
import type { LightNumbers } from "../drawing";
import { getAtmosphere } from "./atmospheres";
import { getLuminance, mixRgb, toRgb, type Rgb } from "./color";
import { getLightColors, type Lighting } from "./lighting";
import { getSharedColors } from "./sharedColors";

// White text has 4.5:1 at a luminance of 0.183. The margin covers rounding to 8 bits.
const MAX_BACKGROUND_LUMINANCE = 0.176;
const OPACITY_TOLERANCE = 0.01;
const WHITE: Rgb = { r: 1, g: 1, b: 1 };

/** Finds by bisection the lowest opacity of `scrim` over `background` that suits white text. */
function findScrimOpacity(scrim: Rgb, background: Rgb): number {
  let low = 0;
  let high = 1;
  while (high - low > OPACITY_TOLERANCE) {
    const middle = (low + high) / 2;
    if (getLuminance(mixRgb(background, scrim, middle)) > MAX_BACKGROUND_LUMINANCE) low = middle;
    else high = middle;
  }
  return high;
}

export function getLightNumbers(lighting: Lighting): LightNumbers {
  const { sunElevationDeg, isSunRising, atmosphereId } = lighting;
  const { scrim, skyUpper, precipitation } = getSharedColors(getLightColors(lighting));
  const phase = getSolarPhase(sunElevationDeg, isSunRising);
  const twilightLampOpacity = isSunRising
    ? getFraction(sunElevationDeg, 3, 1)
    : getFraction(sunElevationDeg, 6, 3);
  return {
    darkness: getFraction(sunElevationDeg, 2, -10),
    lampOpacity: Math.max(twilightLampOpacity, getAtmosphere(atmosphereId).isDim ? 0.9 : 0),
    lifeOpacity: phase === "dusk" || phase === "night" || atmosphereId === "storm" ? 0 : 1,
    scrimOpacity: findScrimOpacity(toRgb(scrim), WHITE),
    precipitationScrimOpacity: findScrimOpacity(toRgb(skyUpper), toRgb(precipitation)),
  };
}
