import { useId } from "react";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import type { Size } from "@/components/useLayoutSize";
import type { HexColor } from "@/glance/layout";

export function GradientView({ colors, width, height }: Size & { colors: HexColor[] }) {
  const gradientId = useId();
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {colors.map((color, index) => (
            // react-native-svg ignores the alpha channel of `stopColor`.
            <Stop
              key={index}
              offset={index / (colors.length - 1)}
              stopColor={color.slice(0, 7)}
              stopOpacity={parseInt(color.slice(7) || "ff", 16) / 255}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
