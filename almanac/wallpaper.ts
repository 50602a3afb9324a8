import * as v from "valibot";
import { timestampSchema } from "./fields";
import { SCENE_IDS } from "./sceneId";

export const wallpaperSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  placeId: v.string(),
  /** Copied from the place, because a wallpaper outlives the place's deletion. */
  placeName: v.string(),
  sceneId: v.picklist(SCENE_IDS),
  aspect: v.string(),
  dayAssetUri: v.string(),
  nightAssetUri: v.string(),
  createdAt: timestampSchema,
});

export type Wallpaper = v.InferOutput<typeof wallpaperSchema>;
