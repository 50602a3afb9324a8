import { customAlphabet } from "nanoid/non-secure";
import type { View } from "react-native";
import { WALLPAPER_VARIANTS, type Wallpaper, type WallpaperVariant } from "@/almanac/wallpaper";
import type { AppStore } from "../store/state";
import type { CapturedImage, WallpaperServices } from "./wallpaperServices";

export type WallpaperFields = Pick<Wallpaper, "placeId" | "placeName" | "sceneId" | "aspect">;
export type WallpaperViews = Record<WallpaperVariant, View>;

/** After "partlySaved" the photo library holds an image that add-only access cannot remove. */
export type SaveResult =
  { status: "saved"; wallpaperId: string } | { status: "failed" | "partlySaved" };

// The id is part of the file names that the user sees.
const createWallpaperId = customAlphabet("0123456789abcdefghijklmnopqrstuvwxyz", 8);

/** Requires the photo library's permission. Never rejects, and leaves no file after a failure. */
export async function saveWallpaper(
  store: AppStore,
  { photoLibrary, imageStorage }: WallpaperServices,
  fields: WallpaperFields,
  views: WallpaperViews,
): Promise<SaveResult> {
  const id = createWallpaperId();
  const getFileName = (variant: WallpaperVariant) =>
    `ebbsky-${fields.sceneId}-${id}-${variant}.png`;
  const images: CapturedImage[] = [];
  let hasAddedImage = false;

  try {
    // Both captures come first, because an addition to the photo library cannot be undone.
    for (const variant of WALLPAPER_VARIANTS) {
      images.push(await imageStorage.captureView(views[variant], getFileName(variant)));
    }
    for (const image of images) {
      await photoLibrary.addImage(image);
      hasAddedImage = true;
    }
    for (const image of images) await imageStorage.persistImage(image);
  } catch {
    await Promise.allSettled(
      WALLPAPER_VARIANTS.map((variant) => imageStorage.deleteImage(getFileName(variant))),
    );
    return { status: hasAddedImage ? "partlySaved" : "failed" };
  }

  const wallpaper: Wallpaper = {
    ...fields,
    id,
    dayAssetUri: getFileName("day"),
    nightAssetUri: getFileName("night"),
    createdAt: new Date().toISOString(),
  };
  store.setState(({ wallpapers }) => ({ wallpapers: [...wallpapers, wallpaper] }));
  return { status: "saved", wallpaperId: id };
}

/** Deletes the app's copies. Rejects, and keeps the record, when a file cannot be deleted. */
export async function deleteWallpaper(
  store: AppStore,
  { imageStorage }: WallpaperServices,
  wallpaper: Wallpaper,
): Promise<void> {
  await imageStorage.deleteImage(wallpaper.dayAssetUri);
  await imageStorage.deleteImage(wallpaper.nightAssetUri);
  store.setState(({ wallpapers }) => ({
    wallpapers: wallpapers.filter(({ id }) => id !== wallpaper.id),
  }));
}
