import Svg, { Circle, G } from "react-native-svg";
import type { Size } from "@/components/useLayoutSize";
import type { GaugeNode } from "@/glance/layout";

const ARC_FRACTION = 270 / 360;
// Clockwise from 3 o'clock, where an SVG circle's stroke starts.
const ARC_START_DEG = 135;
const TRACK_OPACITY = 0.3;

interface GaugeViewProps extends Size {
  node: GaugeNode & { fraction: number };
  scale: number;
}

export function GaugeView({ node, scale, width, height }: GaugeViewProps) {
  const strokeWidth = node.size * scale;
  const radius = (Math.min(width, height) - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = circumference * ARC_FRACTION;
  return (
    <Svg width={width} height={height}>
      <G
        transform={`translate(${width / 2} ${height / 2}) rotate(${ARC_START_DEG})`}
        fill="none"
        stroke={node.color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      >
        <Circle r={radius} strokeDasharray={[arcLength, circumference]} opacity={TRACK_OPACITY} />
        <Circle r={radius} strokeDasharray={[arcLength * node.fraction, circumference]} />
      </G>
    </Svg>
  );
}
