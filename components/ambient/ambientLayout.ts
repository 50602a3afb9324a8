import type { EdgeInsets } from "react-native-safe-area-context";
import type { Rect } from "@/scenes/drawing";
import { MINUTE_MS } from "@/utils/time";
import { getOverlayTextScale } from "../overlay/textScale";
import { scaleSize, SPACING } from "../theme";
import type { Size } from "../useLayoutSize";

/** The overlay moves within a square of this side, to prevent burn-in. */
export const MAX_SHIFT = 24;

// Successive multiples of this angle are far apart and never repeat.
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));
const DETAILS_HEIGHT = scaleSize(100);

export interface AmbientLayout {
  /** Encloses the overlay at every shift. */
  region: Rect;
  clockFontSize: number;
}

export function getAmbientLayout(size: Size, insets: EdgeInsets, fontScale: number): AmbientLayout {
  const clockFontSize = Math.round(Math.min(size.width, size.height, 640) * 0.25);
  const textScale = getOverlayTextScale(fontScale);
  const x = insets.left + SPACING.lg;
  const preferredWidth = Math.max(clockFontSize * 3.2, scaleSize(300) * textScale) + MAX_SHIFT;
  const region = {
    x,
    y: Math.max(insets.top, size.height * 0.05),
    width: Math.min(preferredWidth, size.width - x - SPACING.sm),
    height: clockFontSize + DETAILS_HEIGHT * textScale + MAX_SHIFT,
  };
  return { region, clockFontSize };
}

/** Returns the overlay's offset inside its region. It changes every minute. */
export function getOverlayShift(instant: number): { x: number; y: number } {
  const angleRad = Math.floor(instant / MINUTE_MS) * GOLDEN_ANGLE_RAD;
  const radius = MAX_SHIFT / 2;
  return {
    x: Math.round(radius * (1 + Math.cos(angleRad))),
    y: Math.round(radius * (1 + Math.sin(angleRad))),
  };
}
