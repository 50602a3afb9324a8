// Reproduces SwiftUI's sizing rules with flexbox.
import type { FlexAlignType, ViewStyle } from "react-native";
import type { Alignment, ResolvedNode } from "@/glance/layout";

export type Axis = "width" | "height";

const FLEX_ALIGNMENTS: Record<Alignment, FlexAlignType> = {
  start: "flex-start",
  center: "center",
  end: "flex-end",
};

export function getMainAxis(node: ResolvedNode): Axis {
  return node.kind === "hstack" ? "width" : "height";
}

function isExpanding(node: ResolvedNode, axis: Axis, parentAxis: Axis): boolean {
  if (node[axis] !== undefined) return false;
  switch (node.kind) {
    case "text":
    case "symbol":
      return false;
    case "spacer":
      return axis === parentAxis;
    case "vstack":
    case "hstack":
      return node.children.some((child) => isExpanding(child, axis, getMainAxis(node)));
    default:
      return true;
  }
}

export function getNodeStyle(node: ResolvedNode, parentAxis: Axis, scale: number): ViewStyle {
  const [top, right, bottom, left] = node.padding ?? [0, 0, 0, 0];
  const crossAxis = parentAxis === "width" ? "height" : "width";
  const canShrink = parentAxis === "width" && node.width === undefined && node.kind !== "symbol";
  return {
    // SwiftUI pads outside the frame; flexbox pads inside it.
    width: node.width && (left + node.width + right) * scale,
    height: node.height && (top + node.height + bottom) * scale,
    maxWidth: "100%",
    paddingTop: top * scale,
    paddingRight: right * scale,
    paddingBottom: bottom * scale,
    paddingLeft: left * scale,
    flexGrow: isExpanding(node, parentAxis, parentAxis) ? 1 : 0,
    flexShrink: canShrink ? 1 : 0,
    alignSelf: isExpanding(node, crossAxis, parentAxis) ? "stretch" : "auto",
    flexDirection: node.kind === "hstack" ? "row" : "column",
    alignItems: node.kind === "hstack" ? "center" : FLEX_ALIGNMENTS[node.align ?? "center"],
    justifyContent: "center",
    gap: "spacing" in node ? (node.spacing ?? 0) * scale : 0,
  };
}
