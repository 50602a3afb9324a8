import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLayoutSize, type Size } from "@/components/useLayoutSize";

/** Fills its parent with a decorative graphic, which `children` renders once the size is known. */
export function MeasuredView({ children }: { children: (size: Size) => ReactNode }) {
  const { size, handleLayout } = useLayoutSize({ width: 0, height: 0 });
  return (
    <View aria-hidden style={styles.frame} onLayout={handleLayout}>
      <View style={StyleSheet.absoluteFill}>{size.width > 0 && children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignSelf: "stretch", pointerEvents: "none" },
});
