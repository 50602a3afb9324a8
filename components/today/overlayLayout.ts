import type { EdgeInsets } from "react-native-safe-area-context";
import type { Rect } from "@/scenes/drawing";
import { clamp } from "@/utils/math";
import { scaleSize, SPACING } from "../theme";
import type { Size } from "../useLayoutSize";

/** Text over the scene cannot scroll, so it follows the system text size only this far. */
export const MAX_OVERLAY_FONT_SCALE = 1.5;

// The overlay's extent at the default text size, with every row present.
const OVERLAY_WIDTH = scaleSize(366);
const OVERLAY_HEIGHT = scaleSize(274);

export interface OverlayLayout {
  region: Rect;
  /** Centered in a tall frame, at the left in a wide one. */
  alignment: "center" | "flex-start";
}

export function getOverlayLayout(size: Size, insets: EdgeInsets, fontScale: number): OverlayLayout {
  const textScale = clamp(fontScale, 1, MAX_OVERLAY_FONT_SCALE);
  const isWide = size.width > size.height;
  const width = Math.min(OVERLAY_WIDTH * textScale, size.width - 2 * SPACING.sm);
  const region = {
    x: isWide ? insets.left + SPACING.lg : (size.width - width) / 2,
    y: Math.max(insets.top + scaleSize(20), size.height * 0.05),
    width,
    height: OVERLAY_HEIGHT * textScale,
  };
  return { region, alignment: isWide ? "flex-start" : "center" };
}
