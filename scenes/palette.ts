import type { Moment } from "@/almanac/moment";
import type { SceneId } from "@/almanac/sceneId";
import type { Palette } from "./drawing";
import {
  formatHex,
  mixOklab,
  mixRgb,
  multiplyRgb,
  parseHex,
  toOklab,
  toRgb,
  type Oklab,
} from "./light/color";
import { getAtmosphere } from "./light/atmospheres";
import { getKeyBlend, getLightColors, getLighting, type Lighting } from "./light/lighting";
import { getSharedColors } from "./light/sharedColors";
import { FACES, SHARED_SLOT_NAMES, type Face, type Material } from "./materials";
import { getLandscape } from "./registry";

const SNOW = parseHex("#fbfdff");
const SNOW_COVER = 0.85;

const lastPaletteBySceneId = new Map<SceneId, { key: string; palette: Palette }>();

function formatOklab(color: Oklab): string {
  return formatHex(toRgb(color));
}

export function buildPalette(sceneId: SceneId, lighting: Lighting): Palette {
  const light = getLightColors(lighting);
  const { hazeFactor } = getAtmosphere(lighting.atmosphereId);
  const tints = {
    lit: toRgb(light.lit),
    mid: toRgb(mixOklab(light.lit, light.shade, 0.5)),
    shade: toRgb(light.shade),
  };

  function getFaceColors(material: Material): Record<Face, string> {
    const { color, depth, isEmissive, collectsSnow } = material;
    const snowCover = collectsSnow && lighting.atmosphereId === "snow" ? SNOW_COVER : 0;
    const base = mixRgb(parseHex(color), SNOW, snowCover);
    const hazeFraction = 1 - (1 - depth) ** hazeFactor;
    const applyTint = (tint: keyof typeof tints) => {
      if (isEmissive) return color;
      const tinted = toOklab(multiplyRgb(base, tints[tint]));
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

/**
 * Returns the palette of `moment`, blended continuously by the sun's elevation.
 * While the light is constant, as by day and by night, it returns the same array.
 */
export function getScenePalette(sceneId: SceneId, moment: Moment, latitude: number): Palette {
  const lighting = getLighting(moment, latitude);
  const key = JSON.stringify([getKeyBlend(lighting), lighting.atmosphereId, lighting.litSide]);
  const cached = lastPaletteBySceneId.get(sceneId);
  const palette = cached?.key === key ? cached.palette : buildPalette(sceneId, lighting);
  lastPaletteBySceneId.set(sceneId, { key, palette });
  return palette;
}
