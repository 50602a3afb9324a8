import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { getLayoutScale, LayoutView } from "@/components/glance/LayoutView";
import { NodeView } from "@/components/glance/NodeView";
import { arrangeInlineLayout, tintLayout } from "@/components/glance/systemRendering";
import { SPACING } from "@/components/theme";
import type { GlanceDocument } from "@/glance/document";
import { LAYOUTS, type LayoutId } from "@/glance/layouts/catalog";
import { resolveLayout, type GlanceRequest } from "@/glance/reader/resolveLayout";
import type { WatchCase } from "./watchCases";

const KINDS = ["conditions", "tide", "sun", "moon"] as const;
const FAMILIES = ["circular", "corner", "inline", "rectangular"] as const;
const FACE_TINT = "#ff9f6b";

interface ComplicationsProps {
  watchCase: WatchCase;
  document: GlanceDocument | null;
  request: GlanceRequest;
  isTinted: boolean;
}

export function Complications({ watchCase, document, request, isTinted }: ComplicationsProps) {
  function resolveComplication(layoutId: LayoutId) {
    const layout = resolveLayout(LAYOUTS[layoutId], document, request);
    return isTinted ? tintLayout(layout, FACE_TINT) : layout;
  }

  function renderCell(layoutId: LayoutId, family: (typeof FAMILIES)[number]) {
    const layout = resolveComplication(layoutId);
    const size = watchCase[family];
    return (
      <View
        key={layoutId}
        testID={layoutId}
        style={[styles.cell, { height: watchCase.rectangular.height }]}
      >
        <LayoutView layout={family === "inline" ? arrangeInlineLayout(layout) : layout} {...size} />
        {layout.details.map((node, index) => (
          <NodeView
            key={index}
            node={node}
            parentAxis="width"
            scale={getLayoutScale(layout, size)}
          />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.columns}>
      {FAMILIES.map((family) => (
        <View key={family} style={styles.column}>
          <AppText variant="caption" color="secondaryText" style={styles.title}>
            {family}
          </AppText>
          {KINDS.map((kind) => renderCell(`${kind}.${family}`, family))}
        </View>
      ))}
      <View style={styles.column}>
        <AppText variant="caption" color="secondaryText">
          Smart Stack
        </AppText>
        <View testID="smartStack" style={styles.smartStack}>
          <LayoutView layout={resolveComplication("smartStack")} {...watchCase.smartStack} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.lg },
  column: { gap: SPACING.md },
  title: { textTransform: "capitalize" },
  cell: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  smartStack: { borderRadius: 14, overflow: "hidden" },
});
