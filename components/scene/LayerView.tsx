import { G } from "react-native-svg";
import type { Layer, Palette, SceneNumbers } from "@/scenes/drawing";
import { getLayerState, getTransformMatrix } from "@/scenes/layerState";
import { ShapeView } from "./ShapeView";

interface LayerViewProps {
  layer: Layer;
  palette: Palette;
  numbers: Partial<SceneNumbers>;
}

/** A still layer inside an `Svg`. */
export function LayerView({ layer, palette, numbers }: LayerViewProps) {
  const state = getLayerState(layer, numbers);
  if (state.opacity === 0 || layer.isTransient) return null;

  // Opacity goes on the shapes, because a translucent group needs an offscreen bitmap.
  const shapes = state.shapes.map((shape, index) => (
    <ShapeView key={index} shape={shape} palette={palette} opacity={state.opacity} />
  ));
  const hasTransform = layer.x ?? layer.y ?? layer.rotationDeg ?? layer.scaleX ?? layer.scaleY;
  return hasTransform ? <G transform={getTransformMatrix(state)}>{shapes}</G> : shapes;
}
