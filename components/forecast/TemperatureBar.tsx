import { StyleSheet, View } from "react-native";
import { COLORS } from "../theme";

export interface TemperatureRange {
  lowC: number;
  highC: number;
}

interface TemperatureBarProps {
  range: TemperatureRange;
  fullRange: TemperatureRange;
}

const BAR_HEIGHT = 3;

/** Marks where one day's `range` lies within `fullRange`. */
export function TemperatureBar({ range, fullRange }: TemperatureBarProps) {
  return (
    <View style={styles.track}>
      <View style={{ flexGrow: range.lowC - fullRange.lowC }} />
      <View style={[styles.bar, { flexGrow: range.highC - range.lowC }]} />
      <View style={{ flexGrow: fullRange.highC - range.highC }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    flexDirection: "row",
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT,
    backgroundColor: `${COLORS.secondaryText}40`,
  },
  bar: { minWidth: BAR_HEIGHT, borderRadius: BAR_HEIGHT, backgroundColor: COLORS.text },
});
