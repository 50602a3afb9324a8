import { use } from "react";
import Svg from "react-native-svg";
import type { Layer, Rect, SceneNumbers } from "@/scenes/drawing";
import { LayerView } from "./LayerView";
import { PaletteContext } from "./PaletteContext";

interface CroppedLayersProps {
  layers: Layer[];
  bounds: Rect;
  numbers: SceneNumbers;
}

/** The part of `layers` inside `bounds`. An `Svg` holds a bitmap, so smaller bounds save memory. */
export function CroppedLayers({ layers, bounds, numbers }: CroppedLayersProps) {
  const palette = use(PaletteContext);
  const { x, y, width, height } = bounds;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${x} ${y} ${width} ${height}`}
      style={{ position: "absolute", left: x, top: y }}
    >
      {layers.map((layer, index) => (
        <LayerView key={index} layer={layer} palette={palette} numbers={numbers} />
      ))}
    </Svg>
  );
}
