import { Circle, G, Line } from "react-native-svg";
import { COLORS } from "../../theme";
import { GraphLabel } from "./GraphLabel";
import type { GraphLayout } from "./graphLayout";

// From an extreme to the baseline of its label: above a high, below a low.
const LABEL_OFFSETS = { H: -9, L: 17 };

export function ExtremeMarkers({ layout }: { layout: GraphLayout }) {
  return layout.extremes.map(({ type, x, y, label }, index) => (
    <G key={index}>
      <Circle cx={x} cy={y} r={2.5} fill={COLORS.text} />
      {label !== null && (
        <GraphLabel x={x} y={y + LABEL_OFFSETS[type]} fill={COLORS.text}>
          {label}
        </GraphLabel>
      )}
    </G>
  ));
}

export function NowMarker({ layout }: { layout: GraphLayout }) {
  const { x, y } = layout.nowPoint;
  return (
    <G>
      <Line x1={x} x2={x} y1={y} y2={layout.plotHeight} stroke={COLORS.text} strokeOpacity={0.5} />
      <Circle cx={x} cy={y} r={10} fill={COLORS.accent} fillOpacity={0.3} />
      <Circle cx={x} cy={y} r={5} fill={COLORS.text} />
    </G>
  );
}
