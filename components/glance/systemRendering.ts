// Previews of what WidgetKit itself does to a layout.
import type { HexColor, ResolvedLayout, ResolvedNode } from "@/glance/layout";

const WHITE = "#ffffff";

function tintNode(node: ResolvedNode, accentColor: HexColor): ResolvedNode {
  if ("children" in node) {
    return { ...node, children: node.children.map((child) => tintNode(child, accentColor)) };
  }
  if (!("color" in node)) return node;
  const alpha = node.color.slice(7);
  return { ...node, color: (node.isAccent ? accentColor : WHITE) + alpha };
}

/**
 * Approximates a tinted watch face or, without `accentColor`, the Lock Screen: the system removes
 * the background and replaces each color but keeps its opacity.
 */
export function tintLayout(layout: ResolvedLayout, accentColor = WHITE): ResolvedLayout {
  const content = layout.content.map((node) => tintNode(node, accentColor));
  return { ...layout, background: [], content };
}

/** Puts the symbol and the text of an inline family side by side. */
export function arrangeInlineLayout(layout: ResolvedLayout): ResolvedLayout {
  return { ...layout, content: [{ kind: "hstack", spacing: 3, children: layout.content }] };
}
