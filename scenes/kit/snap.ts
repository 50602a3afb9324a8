import type { Crop } from "../crop";
import type { Outline } from "./outline";

// The scale of an upright phone.
const MAX_DETAIL_SCALE = 0.75;

/** Returns the scale that sets the amount of detail. Larger frames only enlarge that detail. */
export function getDetailScale({ scale }: Crop): number {
  return Math.min(scale, MAX_DETAIL_SCALE);
}

/**
 * Rounds `outline` to whole frame points, which shortens its path data by a third and does not
 * show on a ragged edge. It saves nothing on a layer with a `pivot`.
 */
export function snapOutline({ view, scale }: Crop, outline: Outline): Outline {
  return outline.map(({ x, y, isControl }) => ({
    x: view.x + Math.round((x - view.x) * scale) / scale,
    y: view.y + Math.round((y - view.y) * scale) / scale,
    isControl,
  }));
}
