import { Dimensions } from "react-native";
import { clamp } from "@/utils/math";

const REFERENCE_WIDTH = 390;
const { width, height } = Dimensions.get("window");
const SIZE_FACTOR = clamp(Math.min(width, height) / REFERENCE_WIDTH, 0.86, 1.1);

/** Scales a size designed for a 390 pt phone to the device's shorter side. */
export function scaleSize(size: number): number {
  return Math.round(size * SIZE_FACTOR);
}

export const COLORS = {
  background: "#000000",
  text: "#ffffff",
  secondaryText: "#9a9a9a",
  accent: "#6cc4f0",
};

export const FONT_FAMILY = "PublicSans-Regular";

export const TEXT_STYLES = {
  display: { fontSize: scaleSize(64), lineHeight: scaleSize(74) },
  title: { fontSize: scaleSize(24), lineHeight: scaleSize(31) },
  heading: { fontSize: scaleSize(20), lineHeight: scaleSize(26) },
  body: { fontSize: scaleSize(16), lineHeight: scaleSize(23) },
  label: { fontSize: scaleSize(15), lineHeight: scaleSize(21) },
  caption: { fontSize: scaleSize(13), lineHeight: scaleSize(18) },
};

export const SPACING = {
  xs: scaleSize(4),
  sm: scaleSize(8),
  md: scaleSize(16),
  lg: scaleSize(28),
  xl: scaleSize(40),
};

export const MIN_TOUCH_SIZE = 44;
export const MAX_COLUMN_WIDTH = 560;
/** Excludes the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = scaleSize(56);
