// The layout tree that SwiftUI draws on the device and React Native draws in previews.
// Sizing follows SwiftUI: text and symbols have their intrinsic size; a spacer (along its stack's
// axis), gauge, graph, drawing and gradient expand unless `width` or `height` fixes them; a stack
// expands along each axis on which a child does.

/** Text with value names in braces: "{temperature} {condition}". An absent value hides the node. */
export type Template = string;

/** `#rrggbb` or `#rrggbbaa`. */
export type HexColor = string;

export type Alignment = "start" | "center" | "end";

/** What a tap does in the watch app. */
export type GlanceAction = "pickPlace" | "toggleCrown";

/** Applied in this order: frame, padding, accent, label, action. */
export interface Modifiers {
  width?: number;
  height?: number;
  /**
   * Horizontal position inside `width`, of a text's lines, and of the children of a `vstack` or
   * `zstack`. The default is "center". Vertical alignment is always centered.
   */
  align?: Alignment;
  /** Top, right, bottom, left. */
  padding?: [number, number, number, number];
  /** Takes the accent color on a tinted watch face. */
  isAccent?: boolean;
  /** Makes the node one VoiceOver element. Dropped when it names an absent value. */
  label?: Template;
  action?: GlanceAction;
}

/** The node shows only if the value that `when` names is present and that of `unless` is absent. */
export interface Conditions {
  when?: string;
  unless?: string;
}

export interface StackNode<Child> extends Modifiers {
  kind: "vstack" | "hstack" | "zstack";
  spacing?: number;
  children: Child[];
}

export interface SpacerNode extends Modifiers {
  kind: "spacer";
}

/** Shrinks to `MIN_TEXT_SCALE` of `size` to fit, then truncates. */
export interface TextNode extends Modifiers {
  kind: "text";
  text: Template;
  size: number;
  weight: "light" | "regular" | "medium" | "semibold";
  color: HexColor;
  maxLines: number;
}

export const MIN_TEXT_SCALE = 0.8;

/** Hidden from VoiceOver, as are gauges, graphs, drawings and gradients. */
export interface SymbolNode extends Modifiers {
  kind: "symbol";
  /** The name of an SF Symbol. */
  symbol: Template;
  size: number;
  color: HexColor;
}

/** Evenly spaced colors from top to bottom. */
export interface GradientNode extends Modifiers {
  kind: "gradient";
  colors: HexColor[];
}

/** A 270° arc with round caps, open at the bottom: a 30% opaque track, filled clockwise. */
export interface GaugeNode extends Modifiers {
  kind: "gauge";
  /** The name of a number from 0 to 1. */
  value: string;
  /** The stroke width. */
  size: number;
  color: HexColor;
}

/** The tide curve around the displayed instant. */
export interface GraphNode extends Modifiers {
  kind: "graph";
  minutesBefore: number;
  minutesAfter: number;
  /** The font size of the tick labels under the curve; 0 omits them. */
  size: number;
  color: HexColor;
}

/** Scaled to cover its frame, centered and clipped. */
export interface DrawingNode extends Modifiers {
  kind: "drawing";
  /** A scene id or "moon". Selects the resources `drawing-{artId}-{crop}` and `palettes-{artId}`. */
  artId: Template;
  crop: string;
  paletteKey: Template;
}

/** Puts `children` into the parent stack once per row. A row's fields are values in them. */
export interface RepeatNode {
  kind: "repeat";
  /** The name of a list of rows. */
  value: string;
  children: LayoutNode[];
}

type StaticNode = SpacerNode | TextNode | SymbolNode | GradientNode;

export type LayoutNode = Conditions &
  (StackNode<LayoutNode> | StaticNode | GaugeNode | GraphNode | DrawingNode | RepeatNode);

/** Coordinates are fractions of the plot: `x` from its left edge, `y` from its bottom edge. */
export interface Plot {
  points: { x: number; y: number }[];
  marker: { x: number; y: number };
  nights: { startX: number; endX: number }[];
  ticks: { x: number; text: string }[];
}

/** A layout node with its templates filled in, its data attached and no hidden descendants. */
export type ResolvedNode =
  | StackNode<ResolvedNode>
  | StaticNode
  | (GaugeNode & { fraction: number })
  | (GraphNode & { plot: Plot })
  | (DrawingNode & { numbers: Record<string, number> });

/** Each list of nodes is drawn as a centered `zstack`. */
export interface Layout<Node = LayoutNode> {
  /**
   * The design size in points. A renderer multiplies every length and font size by
   * `min(containerWidth / width, containerHeight / height)`.
   */
  width: number;
  height: number;
  /** A widget's `containerBackground`; the backdrop of a watch page's `content`. */
  background: Node[];
  /** Fills the container edge to edge, so it holds its own margins. */
  content: Node[];
  /** Watch pages: scrolls into view below `content`. Corner complications: the curved text. */
  details: Node[];
}

export type ResolvedLayout = Layout<ResolvedNode>;
