import * as v from "valibot";
import { timestampSchema } from "./fields";
import { SCENE_IDS } from "./sceneId";

export const WALLPAPER_VARIANTS = ["day", "night"] as const;
export const WALLPAPER_ASPECTS = ["screen", "9:19.5", "9:16", "3:4", "16:9"] as const;

export const wallpaperSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  placeId: v.string(),
  /** Copied from the place, because a wallpaper outlives the place's deletion. */
  placeName: v.string(),
  sceneId: v.picklist(SCENE_IDS),
  aspect: v.picklist(WALLPAPER_ASPECTS),
  /** Both are relative to the app's wallpaper directory, whose path changes between releases. */
  dayAssetUri: v.string(),
  nightAssetUri: v.string(),
  createdAt: timestampSchema,
});

export type WallpaperVariant = (typeof WALLPAPER_VARIANTS)[number];
export type WallpaperAspect = (typeof WALLPAPER_ASPECTS)[number];
export type Wallpaper = v.InferOutput<typeof wallpaperSchema>;
