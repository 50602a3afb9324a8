import type { EdgeInsets } from "react-native-safe-area-context";
import type { Rect } from "@/scenes/drawing";
import { getOverlayTextScale } from "../overlay/textScale";
import { scaleSize, SPACING } from "../theme";
import type { Size } from "../useLayoutSize";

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
  const textScale = getOverlayTextScale(fontScale);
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
