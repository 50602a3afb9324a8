import { StyleSheet, View } from "react-native";
import type { Size } from "@/components/useLayoutSize";
import type { GlanceAction, ResolvedLayout } from "@/glance/layout";
import { NodeLayers } from "./NodeView";

interface LayoutViewProps extends Size {
  layout: ResolvedLayout;
  onAction?: (action: GlanceAction) => void;
}

export function getLayoutScale(layout: ResolvedLayout, container: Size): number {
  return Math.min(container.width / layout.width, container.height / layout.height);
}

/** Draws the background and the content of `layout`, as the SwiftUI renderer does on the device. */
export function LayoutView({ layout, width, height, onAction }: LayoutViewProps) {
  const scale = getLayoutScale(layout, { width, height });
  return (
    <View style={[styles.container, { width, height }]}>
      <NodeLayers nodes={layout.background} scale={scale} />
      <NodeLayers nodes={layout.content} scale={scale} onAction={onAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden" },
});
