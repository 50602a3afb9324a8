import { DateTime } from "luxon";
import { SCENE_NAMES } from "@/almanac/sceneId";
import type { Wallpaper, WallpaperAspect, WallpaperVariant } from "@/almanac/wallpaper";

export const STUDIO_TITLE = "Wallpaper studio";

export const VARIANT_NAMES: Record<WallpaperVariant, string> = { day: "Day", night: "Night" };

export const ASPECT_NAMES: Record<WallpaperAspect, string> = {
  screen: "This screen",
  "9:19.5": "Tall phone 9:19.5",
  "9:16": "Phone 9:16",
  "3:4": "Tablet 3:4",
  "16:9": "Desktop 16:9",
};

/** Example: "January 7, 2027". */
export function formatLongDate(dateTime: DateTime): string {
  return dateTime.toFormat("LLLL d, yyyy", { locale: "en-US" });
}

/** Example: "Newport · Coastal". */
export function getWallpaperName({ placeName, sceneId }: Wallpaper): string {
  return `${placeName} · ${SCENE_NAMES[sceneId]}`;
}

/** Example: "January 7, 2027 · This screen". The date of saving is in the device's zone. */
export function describeWallpaper({ createdAt, aspect }: Wallpaper): string {
  return `${formatLongDate(DateTime.fromISO(createdAt))} · ${ASPECT_NAMES[aspect]}`;
}
