import type { Moment } from "@/almanac/moment";
import type { SceneId } from "@/almanac/sceneId";
import type { Palette } from "./drawing";
import {
  formatHex,
  mixOklab,
  multiplyRgb,
  parseHex,
  toOklab,
  toRgb,
  type Oklab,
} from "./light/color";
import { getAtmosphere } from "./light/atmospheres";
import type { LightColors } from "./light/keyLights";
import { getLightColors, getLighting, type Lighting } from "./light/lighting";
import {
  FACES,
  SHARED_SLOT_NAMES,
  type Face,
  type Material,
  type SharedSlotName,
} from "./materials";
import { getLandscape } from "./registry";

const MOON = toOklab(parseHex("#f8f4e3"));
const STAR = toOklab(parseHex("#eef3ff"));
const LAMP = toOklab(parseHex("#ffc966"));
const LAMP_CORE = toOklab(parseHex("#fff3c9"));

function formatOklab(color: Oklab): string {
  return formatHex(toRgb(color));
}

function getSharedColors(light: LightColors<Oklab>): Record<SharedSlotName, Oklab> {
  return {
    ...light,
    skyUpperMiddle: mixOklab(light.skyUpper, light.skyMiddle, 0.3),
    waterMiddle: mixOklab(light.waterFar, mixOklab(light.water, light.skyUpper, 0.2), 0.62),
    glitter: mixOklab(light.sun, light.glow, 0.45),
    shadow: { l: light.shade.l * 0.34, a: light.shade.a * 0.6, b: light.shade.b * 0.6 },
    foam: mixOklab(mixOklab(light.lit, light.skyLower, 0.15), STAR, 0.14),
    precipitation: mixOklab(light.lit, STAR, 0.5),
    moon: MOON,
    star: STAR,
    lamp: LAMP,
    lampCore: LAMP_CORE,
  };
}

export function buildPalette(sceneId: SceneId, lighting: Lighting): Palette {
  const light = getLightColors(lighting);
  const { hazeFactor } = getAtmosphere(lighting.atmosphereId);
  const tints = {
    lit: toRgb(light.lit),
    mid: toRgb(mixOklab(light.lit, light.shade, 0.5)),
    shade: toRgb(light.shade),
  };

  function getFaceColors({ color, depth, isEmissive }: Material): Record<Face, string> {
    const hazeFraction = 1 - (1 - depth) ** hazeFactor;
    const applyTint = (tint: keyof typeof tints) => {
      if (isEmissive) return color;
      const tinted = toOklab(multiplyRgb(parseHex(color), tints[tint]));
      return formatOklab(mixOklab(tinted, light.haze, hazeFraction));
    };
    const lit = applyTint("lit");
    const shade = applyTint("shade");
    const sides =
      lighting.litSide === "left" ? { left: lit, right: shade } : { left: shade, right: lit };
    return { lit, mid: applyTint("mid"), shade, ...sides };
  }

  const sharedColors = getSharedColors(light);
  const palette = SHARED_SLOT_NAMES.map((name) => formatOklab(sharedColors[name]));
  for (const material of Object.values(getLandscape(sceneId).materials)) {
    const faceColors = getFaceColors(material);
    for (const face of FACES) palette[material[face]] = faceColors[face];
  }
  return palette;
}

/** Returns the palette of `moment`, blended continuously by the sun's elevation. */
export function getScenePalette(sceneId: SceneId, moment: Moment, latitude: number): Palette {
  return buildPalette(sceneId, getLighting(moment, latitude));
}
