import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLayoutSize, type Size } from "@/components/useLayoutSize";

/** Fills its parent with a decorative graphic, which `children` renders once the size is known. */
export function MeasuredView({ children }: { children: (size: Size) => ReactNode }) {
  const { size, handleLayout } = useLayoutSize({ width: 0, height: 0 });
  return (
    <View aria-hidden style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {size.width > 0 && children(size)}
    </View>
  );
}
