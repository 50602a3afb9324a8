import { clamp, toRadians } from "@/utils/math";
import type { Binding, Layer, SceneNumbers, Shape } from "./drawing";

/** A layer with its bindings evaluated. */
export interface LayerState {
  x: number;
  y: number;
  rotationDeg: number;
  scaleX: number;
  scaleY: number;
  opacity: number;
  shapes: Shape[];
}

/** A name that is absent from `numbers` counts as 0. */
function evaluateBinding(binding: Binding, numbers: Partial<SceneNumbers>): number {
  return binding.base + binding.factor * (binding.name ? (numbers[binding.name] ?? 0) : 0);
}

function selectShapes({ shapes, shapeIndex }: Layer, numbers: Partial<SceneNumbers>): Shape[] {
  if (!shapeIndex) return shapes;
  const index = clamp(Math.round(evaluateBinding(shapeIndex, numbers)), 0, shapes.length - 1);
  return shapes.slice(index, index + 1);
}

export function getLayerState(layer: Layer, numbers: Partial<SceneNumbers>): LayerState {
  const getBoundValue = (binding: Binding | undefined, defaultValue: number) =>
    binding ? evaluateBinding(binding, numbers) : defaultValue;
  return {
    x: getBoundValue(layer.x, 0),
    y: getBoundValue(layer.y, 0),
    rotationDeg: getBoundValue(layer.rotationDeg, 0),
    scaleX: getBoundValue(layer.scaleX, 1),
    scaleY: getBoundValue(layer.scaleY, 1),
    opacity: (layer.opacities ?? []).reduce(
      (product, binding) => product * clamp(evaluateBinding(binding, numbers), 0, 1),
      1,
    ),
    // A getter, so that a hidden layer's shapes are never built.
    get shapes() {
      return selectShapes(layer, numbers);
    },
  };
}

/** Returns the layer's transform as the arguments of SVG's `matrix(a b c d e f)`. */
export function getTransformMatrix(
  state: LayerState,
): [number, number, number, number, number, number] {
  const { x, y, rotationDeg, scaleX, scaleY } = state;
  const cosine = Math.cos(toRadians(rotationDeg));
  const sine = Math.sin(toRadians(rotationDeg));
  return [cosine * scaleX, sine * scaleX, -sine * scaleY, cosine * scaleY, x, y];
}
