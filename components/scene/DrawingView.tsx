import Svg from "react-native-svg";
import type { Drawing, Palette, SceneNumbers } from "@/scenes/drawing";
import { LayerView } from "./LayerView";

interface DrawingViewProps {
  drawing: Drawing;
  palette: Palette;
  numbers: Partial<SceneNumbers>;
  width?: number;
  height?: number;
}

/** A still drawing, scaled to cover `width` and `height`, which default to its own size. */
export function DrawingView({ drawing, palette, numbers, width, height }: DrawingViewProps) {
  // A native `Svg` truncates its size, which would leave a gap beside a fractional screen width.
  return (
    <Svg
      width={Math.ceil(width ?? drawing.width)}
      height={Math.ceil(height ?? drawing.height)}
      viewBox={`0 0 ${drawing.width} ${drawing.height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      {drawing.layers.map((layer, index) => (
        <LayerView key={index} layer={layer} palette={palette} numbers={numbers} />
      ))}
    </Svg>
  );
}
