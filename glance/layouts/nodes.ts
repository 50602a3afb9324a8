// Constructors that give layout nodes their default style.
import type {
  Conditions,
  GraphNode,
  HexColor,
  LayoutNode,
  Modifiers,
  StackNode,
  SymbolNode,
  Template,
  TextNode,
} from "../layout";

export const GLANCE_COLORS = {
  text: "#ffffff",
  // Translucent rather than gray, because a tinted watch face keeps only opacity.
  secondary: "#ffffffb3",
  divider: "#ffffff26",
  tide: "#6cc4f0",
  sun: "#ffd27a",
  moon: "#f1eddc",
};

export type NodeOptions = Modifiers & Conditions;
type StackOptions = NodeOptions & Pick<StackNode<LayoutNode>, "spacing">;
type TextOptions = NodeOptions & Partial<Pick<TextNode, "weight" | "color" | "maxLines">>;
type SymbolOptions = NodeOptions & Partial<Pick<SymbolNode, "color">>;

export function createColumn(options: StackOptions, children: LayoutNode[]): LayoutNode {
  return { kind: "vstack", ...options, children };
}

export function createRow(options: StackOptions, children: LayoutNode[]): LayoutNode {
  return { kind: "hstack", ...options, children };
}

export function createOverlay(options: NodeOptions, children: LayoutNode[]): LayoutNode {
  return { kind: "zstack", ...options, children };
}

export function createSpacer(options: NodeOptions = {}): LayoutNode {
  return { kind: "spacer", ...options };
}

/** A column of full width, with its children at the left. */
export function createLeadingColumn(
  { spacing, ...options }: StackOptions,
  children: LayoutNode[],
): LayoutNode {
  return createRow(options, [createColumn({ align: "start", spacing }, children), createSpacer()]);
}

export function createRepeat(value: string, children: LayoutNode[]): LayoutNode {
  return { kind: "repeat", value, children };
}

export function createText(text: Template, size: number, options: TextOptions = {}): LayoutNode {
  const color = GLANCE_COLORS.text;
  return { kind: "text", text, size, weight: "medium", color, maxLines: 1, ...options };
}

export function createSecondaryText(
  text: Template,
  size: number,
  options: TextOptions = {},
): LayoutNode {
  return createText(text, size, { weight: "regular", color: GLANCE_COLORS.secondary, ...options });
}

export function createSymbol(
  symbol: Template,
  size: number,
  options: SymbolOptions = {},
): LayoutNode {
  return { kind: "symbol", symbol, size, color: GLANCE_COLORS.text, ...options };
}

export function createGradient(colors: HexColor[], options: NodeOptions = {}): LayoutNode {
  return { kind: "gradient", colors, ...options };
}

export function createFill(color: HexColor, options: NodeOptions = {}): LayoutNode {
  return createGradient([color, color], options);
}

export function createTideGraph(
  options: NodeOptions & Pick<GraphNode, "minutesBefore" | "minutesAfter" | "size">,
): LayoutNode {
  return { kind: "graph", color: GLANCE_COLORS.tide, ...options };
}
