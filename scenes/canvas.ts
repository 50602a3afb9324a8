import type { Crop } from "./crop";
import type { Frame, Layer, Paint, Slot } from "./drawing";
import { getBox, toOutlineList, type Outline, type Point } from "./kit/outline";
import { createSolid } from "./kit/paint";
import { buildLayer, type Fill, type LayerOptions } from "./layerBuilder";

/** Collects shapes in stage units, from back to front. */
export interface Canvas extends Crop {
  /** True for the watch and widgets, which have a smaller shape budget. */
  isGlance: boolean;
  /** Whether any point within `radius` of `x` is in the crop. Use it to skip building geometry. */
  isInView(x: number, radius: number): boolean;
  /** Adds one shape, however many outlines it has. Outlines outside the crop cost nothing. */
  fill(outlines: Outline | Outline[], paint: Paint | Slot): void;
  /** Puts the shapes that `draw` fills on a layer with bindings or motion. Layers do not nest. */
  addLayer(options: LayerOptions, draw: () => void): void;
}

/** Whether any part of the horizontal extent of `line` is in the crop. */
export function isLineInView(canvas: Canvas, line: Point[]): boolean {
  const { left, right } = getBox(line);
  return canvas.isInView((left + right) / 2, (right - left) / 2);
}

/** Runs `draw` and returns its visible layers in frame points. */
export function recordLayers(
  crop: Crop,
  detail: Frame["detail"],
  draw: (canvas: Canvas) => void,
): Layer[] {
  const isGlance = detail === "glance";
  const layers: Layer[] = [];
  let pendingFills: Fill[] = [];
  let isInsideLayer = false;

  function flushFills(options: LayerOptions) {
    const layer = buildLayer(pendingFills, options, crop, isGlance);
    if (layer) layers.push(layer);
    pendingFills = [];
  }

  draw({
    ...crop,
    isGlance,
    isInView: (x, radius) => x + radius > crop.view.x && x - radius < crop.view.x + crop.view.width,
    fill(outlines, paint) {
      pendingFills.push({
        outlines: toOutlineList(outlines),
        paint: typeof paint === "number" ? createSolid(paint) : paint,
      });
    },
    addLayer(options, drawLayer) {
      if (isInsideLayer) throw new Error("addLayer was called inside another addLayer callback.");
      flushFills({});
      isInsideLayer = true;
      drawLayer();
      isInsideLayer = false;
      flushFills(options);
    },
  });
  flushFills({});
  return layers;
}
