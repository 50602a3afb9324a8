import type { SceneId } from "@/almanac/sceneId";
import type { Landscape } from "./landscape";
import { coastal } from "./landscapes/coastal";
import { forest } from "./landscapes/forest";
import { lake } from "./landscapes/lake";
import { winter } from "./landscapes/winter";

// Metro's `inlineRequires` moves each import into its function, so that only the module of a
// displayed landscape is evaluated.
const LOADERS: Record<SceneId, () => Landscape> = {
  beach: () => coastal,
  coastal: () => coastal,
  desert: () => coastal,
  forest: () => forest,
  lake: () => lake,
  winter: () => winter,
  city: () => coastal,
};

export function getLandscape(sceneId: SceneId): Landscape {
  return LOADERS[sceneId]();
}
