// The frames of WidgetKit's accessory families: watch complications and Lock Screen widgets.
import type { Layout, LayoutNode, Template } from "../layout";
import { createText, type NodeOptions } from "./nodes";
import { createRectangularStates, createSymbolStates, createTextStates } from "./states";

/** The system sets the font of inline and curved text; this size serves previews. */
export const SYSTEM_TEXT_SIZE = 13;

export function createSystemText(text: Template, options: NodeOptions = {}): LayoutNode {
  return createText(text, SYSTEM_TEXT_SIZE, { when: "ready", ...options });
}

export function createCircularLayout(content: LayoutNode): Layout {
  return {
    width: 42,
    height: 42,
    background: [],
    content: [{ ...content, when: "ready" }, ...createSymbolStates(18)],
    details: [],
  };
}

/** Exactly one of `labels` must be visible: WidgetKit curves a single text along the bezel. */
export function createCornerLayout(center: LayoutNode, labels: LayoutNode[]): Layout {
  return {
    width: 32,
    height: 32,
    background: [],
    content: [{ ...center, when: "ready" }, ...createSymbolStates(18)],
    details: [...labels, ...createTextStates(SYSTEM_TEXT_SIZE)],
  };
}

/** WidgetKit displays at most one symbol and exactly one text, so `nodes` holds no stack. */
export function createInlineLayout(nodes: LayoutNode[]): Layout {
  return {
    width: 150,
    height: 18,
    background: [],
    content: [...nodes, ...createTextStates(SYSTEM_TEXT_SIZE)],
    details: [],
  };
}

export function createRectangularLayout(content: LayoutNode): Layout {
  return {
    width: 150,
    height: 56,
    background: [],
    content: [{ ...content, when: "ready" }, ...createRectangularStates()],
    details: [],
  };
}
