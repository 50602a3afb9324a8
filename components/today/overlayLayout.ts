import type { EdgeInsets } from "react-native-safe-area-context";
import type { Rect } from "@/scenes/drawing";
import { clamp } from "@/utils/math";
import { scaleSize, SPACING } from "../theme";
import type { Size } from "../useLayoutSize";

/** Text over the scene cannot scroll, so it follows the system text size only this far. */
export const MAX_OVERLAY_FONT_SCALE = 1.5;

// The extent of the text rows other than the temperature, at the default text size.
const TEXT_WIDTH = scaleSize(340);
const TEXT_HEIGHT = scaleSize(184);

// Below this frame height, as on a phone on its side, the temperature is smaller.
const COMPACT_HEIGHT = 560;

export interface OverlayLayout {
  region: Rect;
  /** Centered in a tall frame, at the left in a wide one. */
  alignment: "center" | "flex-start";
  /** Large enough already, so it does not follow the system text size. */
  temperatureHeight: number;
}

export function getOverlayLayout(size: Size, insets: EdgeInsets, fontScale: number): OverlayLayout {
  const textScale = clamp(fontScale, 1, MAX_OVERLAY_FONT_SCALE);
  const isWide = size.width > size.height;
  const width = Math.min(TEXT_WIDTH * textScale, size.width - 2 * SPACING.sm);
  const temperatureHeight = scaleSize(size.height < COMPACT_HEIGHT ? 56 : 90);
  const region = {
    x: isWide ? insets.left + SPACING.lg : (size.width - width) / 2,
    y: Math.max(insets.top + scaleSize(20), size.height * 0.05),
    width,
    height: temperatureHeight + TEXT_HEIGHT * textScale,
  };
  return { region, alignment: isWide ? "flex-start" : "center", temperatureHeight };
}
