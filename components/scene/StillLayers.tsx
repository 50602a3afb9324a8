import { StyleSheet } from "react-native";
import Svg from "react-native-svg";
import type { Drawing, Layer, Palette, SceneNumbers } from "@/scenes/drawing";
import { getVisibleBounds } from "@/scenes/playback";
import { LayerView } from "./LayerView";

interface StillLayersProps {
  layers: Layer[];
  drawing: Drawing;
  palette: Palette;
  numbers: SceneNumbers;
}

/** The layers between two moving ones, in an `Svg` no larger than they are: each has a bitmap. */
export function StillLayers({ layers, drawing, palette, numbers }: StillLayersProps) {
  const bounds = getVisibleBounds(layers, numbers, drawing);
  if (!bounds) return null;

  const { x, y, width, height } = bounds;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${x} ${y} ${width} ${height}`}
      style={[styles.layers, { left: x, top: y }]}
    >
      {layers.map((layer, index) => (
        <LayerView key={index} layer={layer} palette={palette} numbers={numbers} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  layers: { position: "absolute" },
});
