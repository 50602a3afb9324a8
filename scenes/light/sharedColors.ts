import { getFraction } from "@/utils/math";
import type { SharedSlotName } from "../materials";
import { mixOklab, parseHex, toOklab, type Oklab } from "./color";
import type { LightColors } from "./keyLights";

const MOON_LIGHTNESS = 0.965;
const STAR = toOklab(parseHex("#eef3ff"));
const LAMP = toOklab(parseHex("#ffc966"));
const LAMP_CORE = toOklab(parseHex("#fff3c9"));
/** Keeps `cloudHigh` dark enough to lie behind white text. */
const MAX_HIGH_CLOUD_LIGHTNESS = 0.555;

/** Adds the colors that derive from `light`, and those that no light changes. */
export function getSharedColors(light: LightColors<Oklab>): Record<SharedSlotName, Oklab> {
  const maxCloudFraction = getFraction(
    MAX_HIGH_CLOUD_LIGHTNESS,
    light.skyUpper.l,
    light.cloudLit.l,
  );
  return {
    ...light,
    skyUpperMiddle: mixOklab(light.skyUpper, light.skyMiddle, 0.3),
    cloudHigh: mixOklab(light.skyUpper, light.cloudLit, Math.min(0.4, maxCloudFraction)),
    waterMiddle: mixOklab(light.waterFar, mixOklab(light.water, light.skyUpper, 0.2), 0.62),
    glitter: mixOklab(light.sun, light.glow, 0.45),
    shadow: { l: light.shade.l * 0.34, a: light.shade.a * 0.6, b: light.shade.b * 0.6 },
    foam: mixOklab(mixOklab(light.lit, light.skyLower, 0.15), STAR, 0.14),
    precipitation: mixOklab(light.lit, STAR, 0.35),
    // The air that reddens the sun also reddens the moon.
    moon: { ...light.sun, l: MOON_LIGHTNESS },
    star: STAR,
    lamp: LAMP,
    lampCore: LAMP_CORE,
  };
}
