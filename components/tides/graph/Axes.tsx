import { G, Line } from "react-native-svg";
import { COLORS } from "../../theme";
import { GraphLabel, LABEL_FONT_SIZE } from "./GraphLabel";
import type { GraphLayout } from "./graphLayout";

const TICK_LENGTH = 4;
const LABEL_GAP = 8;

export function HeightAxis({ layout }: { layout: GraphLayout }) {
  return layout.heightTicks.map(({ y, label, isDatum }) => (
    <G key={label}>
      <Line
        x1={0}
        x2={layout.plotWidth}
        y1={y}
        y2={y}
        stroke={COLORS.text}
        strokeOpacity={isDatum ? 0.22 : 0.08}
      />
      <GraphLabel x={layout.plotWidth + LABEL_GAP} y={y + LABEL_FONT_SIZE / 3} textAnchor="start">
        {label}
      </GraphLabel>
    </G>
  ));
}

export function TimeAxis({ layout }: { layout: GraphLayout }) {
  const { nowPoint, plotHeight, timeTicks } = layout;
  const labelY = plotHeight + LABEL_GAP + LABEL_FONT_SIZE;
  return (
    <G>
      <GraphLabel x={nowPoint.x} y={labelY} fill={COLORS.accent}>
        Now
      </GraphLabel>
      {timeTicks.map(({ x, label, isDayStart }, index) => (
        <G key={index}>
          <Line
            x1={x}
            x2={x}
            y1={plotHeight}
            y2={plotHeight + TICK_LENGTH}
            stroke={COLORS.secondaryText}
          />
          <GraphLabel x={x} y={labelY} fill={isDayStart ? COLORS.text : COLORS.secondaryText}>
            {label}
          </GraphLabel>
        </G>
      ))}
    </G>
  );
}
