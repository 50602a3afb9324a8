import { use, useId } from "react";
import { StyleSheet, Text } from "react-native";
import Svg, { Circle, Defs, Line, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import type { Size } from "@/components/useLayoutSize";
import type { GraphNode, Plot } from "@/glance/layout";
import { FontStylesContext } from "./FontStylesContext";

// The size of a tick label's box, as multiples of its font size.
const TICK_HEIGHT_RATIO = 1.3;
const TICK_WIDTH_RATIO = 4;

interface PlotViewProps extends Size {
  node: GraphNode & { plot: Plot };
  scale: number;
}

export function PlotView({ node, scale, width, height }: PlotViewProps) {
  const gradientId = useId();
  const fontStyles = use(FontStylesContext);
  const { points, marker, nights, ticks } = node.plot;
  const fontSize = node.size * scale;
  const tickWidth = fontSize * TICK_WIDTH_RATIO;
  const plotHeight = Math.max(0, height - fontSize * TICK_HEIGHT_RATIO);
  const getX = (fraction = 0) => fraction * width;
  const getY = (fraction: number) => (1 - fraction) * plotHeight;

  const curvePath = `M${points.map(({ x, y }) => `${getX(x)} ${getY(y)}`).join("L")}`;
  const areaPath = `${curvePath}V${plotHeight}H${getX(points[0]?.x)}Z`;
  return (
    <>
      <Svg width={width} height={plotHeight}>
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={0}
            y2={plotHeight}
          >
            <Stop offset={0} stopColor={node.color} stopOpacity={0.45} />
            <Stop offset={1} stopColor={node.color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {nights.map(({ startX, endX }) => (
          <Rect
            key={startX}
            x={getX(startX)}
            width={getX(endX - startX)}
            height={plotHeight}
            fill="white"
            opacity={0.09}
          />
        ))}
        <Path d={areaPath} fill={`url(#${gradientId})`} />
        <Path d={curvePath} fill="none" stroke={node.color} strokeWidth={2 * scale} />
        <Line
          x1={getX(marker.x)}
          x2={getX(marker.x)}
          y2={plotHeight}
          stroke="white"
          strokeWidth={scale}
          opacity={0.5}
        />
        <Circle cx={getX(marker.x)} cy={getY(marker.y)} r={3.5 * scale} fill="white" />
      </Svg>
      {fontSize > 0 &&
        ticks.map(({ x, text }) => (
          <Text
            key={x}
            allowFontScaling={false}
            style={[
              styles.tick,
              fontStyles.regular,
              { fontSize, width: tickWidth, left: getX(x) - tickWidth / 2 },
            ]}
          >
            {text}
          </Text>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  tick: { position: "absolute", bottom: 0, textAlign: "center", color: "#ffffff99" },
});
