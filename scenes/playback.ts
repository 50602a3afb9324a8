// What a renderer needs in order to play a drawing as separate still and moving views.
import type { Drawing, Layer, Rect, SceneNumbers } from "./drawing";
import { getBox, transformOutline } from "./kit/outline";
import { createRect } from "./kit/primitives";
import { getLayerState } from "./layerState";

/** Keeps each moving layer alone, and collects consecutive still layers in an array. */
export function groupStillLayers(layers: Layer[]): (Layer | Layer[])[] {
  const groups: (Layer | Layer[])[] = [];
  for (const layer of layers) {
    const lastGroup = groups[groups.length - 1];
    if (layer.motions) groups.push(layer);
    else if (Array.isArray(lastGroup)) lastGroup.push(layer);
    else groups.push([layer]);
  }
  return groups;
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
