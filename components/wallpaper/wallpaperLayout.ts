import type { ScaledSize } from "react-native";
import type { WallpaperAspect } from "@/almanac/wallpaper";
import type { Frame, Rect } from "@/scenes/drawing";
import type { Size } from "../useLayoutSize";

// Every side is a multiple of 6, so it is a whole number of points at pixel ratios 2 and 3.
const PRESET_SIZES_PX = {
  "9:19.5": { width: 1332, height: 2886 },
  "9:16": { width: 1458, height: 2592 },
  "3:4": { width: 2070, height: 2760 },
  "16:9": { width: 2880, height: 1620 },
};

const MIN_TABLET_WIDTH = 600;

/** Every image is composed at this height and then scaled, so the preview matches the file. */
const FRAME_HEIGHT = 844;

const CLOCK_BOTTOM = 250;
const DATE_REGION = { y: 760, width: 170, height: 22 };

/** `screen` is in points. A phone's wallpaper is upright even while the phone is on its side. */
export function getImageSizePx(
  aspect: WallpaperAspect,
  screen: Pick<ScaledSize, "width" | "height" | "scale">,
): Size {
  if (aspect !== "screen") return PRESET_SIZES_PX[aspect];
  const width = Math.round(screen.width * screen.scale);
  const height = Math.round(screen.height * screen.scale);
  const isRotatedPhone = screen.width > screen.height && screen.height < MIN_TABLET_WIDTH;
  return isRotatedPhone ? { width: height, height: width } : { width, height };
}

/** The date lies between the two shortcut buttons at the bottom of the Lock Screen. */
export function getDateRegion(frameWidth: number): Rect {
  return { ...DATE_REGION, x: (frameWidth - DATE_REGION.width) / 2 };
}

/** An upright frame keeps the subject, the sun and the moon below the Lock Screen's clock. */
export function getWallpaperFrame(sizePx: Size, hasDate: boolean): Frame {
  const width = (FRAME_HEIGHT * sizePx.width) / sizePx.height;
  const textRegions: Rect[] = [];
  if (width < FRAME_HEIGHT) textRegions.push({ x: 0, y: 0, width, height: CLOCK_BOTTOM });
  if (hasDate) textRegions.push(getDateRegion(width));
  return { width, height: FRAME_HEIGHT, detail: "full", textRegions };
}
