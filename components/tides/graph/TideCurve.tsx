import { Defs, G, LinearGradient, Path, Stop } from "react-native-svg";
import { COLORS } from "../../theme";
import type { GraphLayout } from "./graphLayout";

export function TideCurve({ layout }: { layout: GraphLayout }) {
  return (
    <G>
      <Defs>
        <LinearGradient id="tideWater" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={COLORS.accent} stopOpacity={0.55} />
          <Stop offset={1} stopColor={COLORS.accent} stopOpacity={0.06} />
        </LinearGradient>
      </Defs>
      <Path d={layout.areaPath} fill="url(#tideWater)" />
      <G fill="none" stroke={COLORS.accent} strokeWidth={2}>
        <Path d={layout.pastPath} strokeOpacity={0.45} />
        <Path d={layout.futurePath} />
      </G>
    </G>
  );
}
