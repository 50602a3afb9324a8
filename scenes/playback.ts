// What a renderer needs in order to play a drawing as separate still and moving views.
import { toRadians } from "@/utils/math";
import type { Drawing, Fall, Layer, Motion, NumberName, Rect, SceneNumbers } from "./drawing";
import { getBox, transformOutline } from "./kit/outline";
import { createRect } from "./kit/primitives";
import { getLayerState } from "./layerState";

/** The layers that one view draws. */
export type LayerGroup =
  | { type: "still"; layers: Layer[] }
  | { type: "falling"; layers: Layer[]; fall: Fall }
  | { type: "moving"; layer: Layer };

// The end of an iteration wakes the main thread, and one fall of rain lasts under half a second.
const FALLS_PER_ITERATION = 10;
const JUMP_FRACTION = 0.00001;

/** Joins consecutive layers that are still, or that fall at the same speed. */
export function groupLayers(layers: Layer[]): LayerGroup[] {
  const groups: LayerGroup[] = [];
  layers.forEach((layer, index) => {
    const lastGroup = groups[groups.length - 1];
    const hasSameFall = layer.fall?.durationMs === layers[index - 1]?.fall?.durationMs;
    if (layer.motions) groups.push({ type: "moving", layer });
    else if (lastGroup && lastGroup.type !== "moving" && hasSameFall) lastGroup.layers.push(layer);
    else if (layer.fall) groups.push({ type: "falling", layers: [layer], fall: layer.fall });
    else groups.push({ type: "still", layers: [layer] });
  });
  return groups;
}

/** Lists the numbers that the view of `group` depends on. */
export function listNumberNames(group: LayerGroup): NumberName[] {
  const layers = group.type === "moving" ? [group.layer] : group.layers;
  const names = layers
    .flatMap(({ x, y, rotationDeg, scaleX, scaleY, shapeIndex, opacities = [] }) =>
      [x, y, rotationDeg, scaleX, scaleY, shapeIndex].concat(opacities),
    )
    .flatMap((binding) => binding?.name ?? []);
  const isWindDriven = layers.some(({ motions }) => motions?.some((motion) => motion.isWindDriven));
  return isWindDriven ? [...names, "windSlant"] : names;
}

/** Returns the motion of a fall at a slant, and the bounds that cover `drawing` throughout it. */
export function getFallPlayback(
  fall: Fall,
  slantDeg: number,
  drawing: Drawing,
): { motion: Motion; bounds: Rect } {
  const x = Math.round(-fall.distance * Math.sin(toRadians(slantDeg)));
  const y = Math.round(fall.distance * Math.cos(toRadians(slantDeg)));
  const keyframes = Array.from({ length: FALLS_PER_ITERATION }).flatMap((_, index) => [
    { progress: index / FALLS_PER_ITERATION + JUMP_FRACTION },
    { progress: (index + 1) / FALLS_PER_ITERATION, x, y },
  ]);
  return {
    motion: { durationMs: fall.durationMs * FALLS_PER_ITERATION, easing: "linear", keyframes },
    bounds: {
      x: Math.min(0, -x),
      y: -y,
      width: Math.ceil(drawing.width) + Math.abs(x),
      height: Math.ceil(drawing.height) + y,
    },
  };
}

/** Returns the part of the drawing that `layers` cover, in whole points; null when it is empty. */
export function getVisibleBounds(
  layers: Layer[],
  numbers: SceneNumbers,
  drawing: Drawing,
): Rect | null {
  const corners = layers.flatMap((layer) => {
    const state = getLayerState(layer, numbers);
    const { x, y, width, height } = layer.bounds;
    return state.opacity === 0 ? [] : transformOutline(createRect(x, y, width, height), state);
  });
  const box = getBox(corners);
  const x = Math.floor(Math.max(box.left, 0));
  const y = Math.floor(Math.max(box.top, 0));
  const width = Math.ceil(Math.min(box.right, drawing.width)) - x;
  const height = Math.ceil(Math.min(box.bottom, drawing.height)) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** Has three speeds only, because each change of rate moves a running animation abruptly. */
export function getWindPlaybackRate(windSlant: number): number {
  const direction = windSlant < 0 ? -1 : 1;
  if (Math.abs(windSlant) < 0.25) return direction;
  return direction * (Math.abs(windSlant) < 0.6 ? 2 : 4.5);
}
