// The drawings and palettes that `drawing` nodes name.
import type { SceneId } from "@/almanac/sceneId";
import type { Drawing, Frame, LightNumbers, Palette } from "@/scenes/drawing";
import { getKeyLightNumbers, getKeyPalette } from "@/scenes/keyPalettes";
import { bindConstant } from "@/scenes/kit/bindings";
import { buildMoonDrawing, MOON_PALETTE } from "@/scenes/moonDrawing";
import { getSceneDrawing } from "@/scenes/sceneDrawing";

/** The `artId` and the `paletteKey` of the moon. */
export const MOON_ART = "moon";

export type ArtId = SceneId | typeof MOON_ART;
export type MoonCrop = keyof typeof MOON_DRAWINGS;
export type SceneCrop = keyof typeof SCENE_FRAMES;

export interface GlancePalette {
  colors: Palette;
  /** Merged over the numbers of the `drawing` node. */
  numbers: Partial<LightNumbers>;
}

/** Each text region covers the text that the crop's layouts put there. */
export const SCENE_FRAMES = {
  watch: { width: 162, height: 197, textRegion: { x: 0, y: 0, width: 162, height: 87 } },
  smartStack: { width: 58, height: 70 },
  small: { width: 158, height: 158, textRegion: { x: 0, y: 0, width: 158, height: 78 } },
  medium: { width: 338, height: 158, textRegion: { x: 0, y: 0, width: 136, height: 122 } },
  large: { width: 338, height: 262, textRegion: { x: 0, y: 0, width: 338, height: 102 } },
} satisfies Record<string, Omit<Frame, "detail">>;

const MOON_DRAWING = buildMoonDrawing(100);
const UNLIT_OPACITY = 0.22;

/** Shows the phase by opacity alone, because a tinted watch face discards color. */
function buildMoonSilhouette(): Drawing {
  const phaseLayers = MOON_DRAWING.layers.filter((layer) => layer.shapeIndex);
  // The last phase is the whole disc.
  const discLayers = phaseLayers.map((layer) => ({
    ...layer,
    shapes: layer.shapes.slice(-1),
    opacities: [bindConstant(UNLIT_OPACITY)],
  }));
  return { ...MOON_DRAWING, layers: [...discLayers, ...phaseLayers] };
}

export const MOON_DRAWINGS = { detailed: MOON_DRAWING, silhouette: buildMoonSilhouette() };

export function getGlanceDrawing(artId: ArtId, crop: string): Drawing {
  if (artId === MOON_ART) return MOON_DRAWINGS[crop as MoonCrop];
  return getSceneDrawing(artId, { ...SCENE_FRAMES[crop as SceneCrop], detail: "glance" });
}

export function getGlancePalette(artId: ArtId, paletteKey: string): GlancePalette {
  if (artId === MOON_ART) return { colors: MOON_PALETTE, numbers: {} };
  return { colors: getKeyPalette(artId, paletteKey), numbers: getKeyLightNumbers(paletteKey) };
}
