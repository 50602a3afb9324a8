import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { WidgetConfig, WidgetFamily } from "@/almanac/widgetConfig";
import type { Size } from "@/components/useLayoutSize";
import { useGlancePreview } from "@/contexts/useGlancePreview";
import { useNow } from "@/contexts/useNow";
import { toSelection } from "@/glance/builder/buildWidget";
import type { ResolvedLayout } from "@/glance/layout";
import { LAYOUTS } from "@/glance/layouts/catalog";
import { resolveLayout } from "@/glance/reader/resolveLayout";
import { LayoutView } from "./LayoutView";
import { arrangeInlineLayout, tintLayout } from "./systemRendering";

// In points, on a 390 pt wide iPhone.
const WIDGET_FRAMES: Record<WidgetFamily, Size & { cornerRadius: number }> = {
  small: { width: 158, height: 158, cornerRadius: 22 },
  medium: { width: 338, height: 158, cornerRadius: 22 },
  large: { width: 338, height: 354, cornerRadius: 22 },
  lockRect: { width: 160, height: 72, cornerRadius: 0 },
  lockCircle: { width: 72, height: 72, cornerRadius: 36 },
  lockInline: { width: 234, height: 26, cornerRadius: 0 },
  standby: { width: 260, height: 260, cornerRadius: 32 },
};

function applySystemRendering(layout: ResolvedLayout, family: WidgetFamily): ResolvedLayout {
  if (family === "lockInline") return arrangeInlineLayout(layout);
  return family === "lockRect" || family === "lockCircle" ? tintLayout(layout) : layout;
}

/** Draws a widget as it would look now, once unlocked. Shrinks to fit a narrow parent. */
export function WidgetPreview(config: Pick<WidgetConfig, "family" | "placeId" | "sceneId">) {
  const { family, placeId } = config;
  const frame = WIDGET_FRAMES[family];
  const aspectRatio = frame.width / frame.height;
  const [width, setWidth] = useState(frame.width);
  const content = useGlancePreview(placeId);
  const request = { ...toSelection(config), now: useNow() };
  const layout = content && resolveLayout(LAYOUTS[`widget.${family}`], content, request);

  return (
    <View
      testID={`widget-preview-${family}`}
      style={[styles.frame, { width: frame.width, aspectRatio, borderRadius: frame.cornerRadius }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {layout && (
        <LayoutView
          layout={applySystemRendering(layout, family)}
          width={width}
          height={width / aspectRatio}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: "100%", overflow: "hidden" },
});
