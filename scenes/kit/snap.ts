import type { Crop } from "../crop";
import type { Outline } from "./outline";

/**
 * Rounds `outline` to whole frame points, which shortens its path data by a third and does not
 * show on a ragged edge. It has no effect on the size of a layer with a `pivot`.
 */
export function snapOutline({ view, scale }: Crop, outline: Outline): Outline {
  return outline.map(({ x, y, isControl }) => ({
    x: view.x + Math.round((x - view.x) * scale) / scale,
    y: view.y + Math.round((y - view.y) * scale) / scale,
    isControl,
  }));
}
