import { Circle, Defs, G, LinearGradient, Rect, Stop } from "react-native-svg";
import { COLORS } from "../../theme";
import type { GraphLayout } from "./graphLayout";

const NIGHT_COLOR = "#1a2656";

// Offsets from a band's top left corner. Stars identify the band as night without a legend.
const STARS = [
  { x: 10, y: 11, radius: 0.8 },
  { x: 24, y: 20, radius: 0.6 },
  { x: 36, y: 8, radius: 1.1 },
  { x: 53, y: 16, radius: 0.7 },
  { x: 68, y: 7, radius: 0.6 },
  { x: 79, y: 18, radius: 0.9 },
  { x: 101, y: 10, radius: 0.7 },
  { x: 124, y: 17, radius: 1 },
];

export function NightBands({ layout }: { layout: GraphLayout }) {
  return (
    <G>
      <Defs>
        <LinearGradient id="tideNight" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={NIGHT_COLOR} stopOpacity={0.85} />
          <Stop offset={1} stopColor={NIGHT_COLOR} stopOpacity={0.3} />
        </LinearGradient>
      </Defs>
      {layout.nights.map(({ x, width }, index) => (
        <G key={index}>
          <Rect x={x} width={width} height={layout.plotHeight} fill="url(#tideNight)" />
          {STARS.filter((star) => star.x + star.radius < width).map((star) => (
            <Circle
              key={star.x}
              cx={x + star.x}
              cy={star.y}
              r={star.radius}
              fill={COLORS.text}
              fillOpacity={0.7}
            />
          ))}
        </G>
      ))}
    </G>
  );
}
