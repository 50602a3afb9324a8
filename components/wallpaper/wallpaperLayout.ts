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

/** The Lock Screen's clock and the row of widgets below it end here. */
const CLOCK_BOTTOM = 290;
const DATE_SIZE = { width: 240, height: 26 };
const CORNER_MARGIN = 64;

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

/** The date is below the clock in an upright frame, and in the top left corner of a wide one. */
export function getDateRegion({ width, height }: Size): Rect {
  return width < height
    ? { ...DATE_SIZE, x: (width - DATE_SIZE.width) / 2, y: CLOCK_BOTTOM }
    : { ...DATE_SIZE, x: CORNER_MARGIN, y: CORNER_MARGIN };
}

/** The frame keeps the subject, the sun and the moon clear of the clock and of the date. */
export function getWallpaperFrame(sizePx: Size, hasDate: boolean): Frame {
  const size = { width: (FRAME_HEIGHT * sizePx.width) / sizePx.height, height: FRAME_HEIGHT };
  if (size.width >= size.height) {
    return { ...size, detail: "full", textRegion: hasDate ? getDateRegion(size) : undefined };
  }
  const headerHeight = hasDate ? CLOCK_BOTTOM + DATE_SIZE.height : CLOCK_BOTTOM;
  const header = { x: 0, y: 0, width: size.width, height: headerHeight };
  return { ...size, detail: "full", textRegion: header };
}
