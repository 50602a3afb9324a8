import { clamp } from "@/utils/math";

/** Text over the scene cannot scroll, so it follows the system text size only this far. */
export const MAX_OVERLAY_FONT_SCALE = 1.5;

export function getOverlayTextScale(fontScale: number): number {
  return clamp(fontScale, 1, MAX_OVERLAY_FONT_SCALE);
}
