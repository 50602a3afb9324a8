import { SCENE_IDS } from "@/almanac/sceneId";
import { PALETTE_KEYS } from "@/scenes/keyPalettes";
import {
  getGlanceDrawing,
  getGlancePalette,
  MOON_ART,
  MOON_DRAWINGS,
  SCENE_FRAMES,
  type ArtId,
} from "./art";
import { LAYOUTS } from "./layouts/catalog";

function buildArtResources(artId: ArtId, crops: string[], paletteKeys: readonly string[]) {
  const palettes = paletteKeys.map((key) => [key, getGlancePalette(artId, key)]);
  return [
    [`palettes-${artId}`, Object.fromEntries(palettes)],
    ...crops.map((crop) => [`drawing-${artId}-${crop}`, getGlanceDrawing(artId, crop)]),
  ];
}

/** Returns the JSON resources that prebuild writes into the native targets, by base name. */
export function buildGlanceResources(): Record<string, unknown> {
  return Object.fromEntries([
    ["layouts", LAYOUTS],
    ...buildArtResources(MOON_ART, Object.keys(MOON_DRAWINGS), [MOON_ART]),
    ...SCENE_IDS.flatMap((id) => buildArtResources(id, Object.keys(SCENE_FRAMES), PALETTE_KEYS)),
  ]);
}
