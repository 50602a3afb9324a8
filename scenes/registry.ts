import type { SceneId } from "@/almanac/sceneId";
import type { Landscape } from "./landscape";
import { beach } from "./landscapes/beach";
import { city } from "./landscapes/city";
import { coastal } from "./landscapes/coastal";
import { desert } from "./landscapes/desert";
import { forest } from "./landscapes/forest";
import { lake } from "./landscapes/lake";
import { winter } from "./landscapes/winter";

// Metro's `inlineRequires` moves each import into its function, so that only the module of a
// displayed landscape is evaluated.
const LOADERS: Record<SceneId, () => Landscape> = {
  beach: () => beach,
  coastal: () => coastal,
  desert: () => desert,
  forest: () => forest,
  lake: () => lake,
  winter: () => winter,
  city: () => city,
};

export function getLandscape(sceneId: SceneId): Landscape {
  return LOADERS[sceneId]();
}
