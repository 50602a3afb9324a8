import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../theme";
import type { OverlayLayout } from "./overlayLayout";

const DOT_SIZE = 5;
const OFFSET_ABOVE_OVERLAY = 11;

interface PageIndicatorProps {
  activeIndex: number;
  pageCount: number;
  layout: OverlayLayout;
}

export const PageIndicator = memo(function PageIndicator({
  activeIndex,
  pageCount,
  layout: { region, alignment },
}: PageIndicatorProps) {
  if (pageCount < 2) return null;
  const position = { left: region.x, top: region.y - OFFSET_ABOVE_OVERLAY, width: region.width };

  return (
    <View
      accessible
      role="img"
      aria-label={`Place ${activeIndex + 1} of ${pageCount}`}
      style={[styles.row, position, { justifyContent: alignment }]}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index !== activeIndex && styles.inactiveDot]} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: "absolute", flexDirection: "row", gap: DOT_SIZE + 1, pointerEvents: "none" },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: COLORS.text,
  },
  inactiveDot: { opacity: 0.4 },
});
