import { getSolarPhase } from "@/almanac/sky/sun";
import { getFraction } from "@/utils/math";
import type { LightNumbers } from "../drawing";
import { getAtmosphere } from "./atmospheres";
import { getLuminance, mixRgb, toRgb } from "./color";
import { getLightColors, type Lighting } from "./lighting";

// White text has 4.5:1 at a luminance of 0.183. The margin covers glows and rain.
const MAX_BACKGROUND_LUMINANCE = 0.155;
const SCRIM_OPACITY_STEP_COUNT = 50;

/** Returns the lowest opacity at which the scrim darkens the light's palest colors enough. */
function findScrimOpacity(lighting: Lighting): number {
  const colors = getLightColors(lighting);
  const scrim = toRgb(colors.scrim);
  const backgrounds = [colors.skyHorizon, colors.lit, colors.cloudLit].map(toRgb);
  for (let step = 0; step < SCRIM_OPACITY_STEP_COUNT; step++) {
    const opacity = step / SCRIM_OPACITY_STEP_COUNT;
    const isDarkEnough = backgrounds.every(
      (background) => getLuminance(mixRgb(background, scrim, opacity)) <= MAX_BACKGROUND_LUMINANCE,
    );
    if (isDarkEnough) return opacity;
  }
  return 1;
}

export function getLightNumbers(lighting: Lighting): LightNumbers {
  const { sunElevationDeg, isSunRising, atmosphereId } = lighting;
  const phase = getSolarPhase(sunElevationDeg, isSunRising);
  const twilightLampOpacity = isSunRising
    ? getFraction(sunElevationDeg, 3, -4)
    : getFraction(sunElevationDeg, 6, 1);
  return {
    darkness: getFraction(sunElevationDeg, 2, -10),
    lampOpacity: Math.max(twilightLampOpacity, getAtmosphere(atmosphereId).isDim ? 0.8 : 0),
    lifeOpacity: phase === "dusk" || phase === "night" || atmosphereId === "storm" ? 0 : 1,
    scrimOpacity: findScrimOpacity(lighting),
  };
}
