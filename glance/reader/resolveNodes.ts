import type { GlanceTide, GlanceValues } from "../document";
import type { LayoutNode, ResolvedNode, Template } from "../layout";
import { buildPlot } from "./plot";

/** The data that layout nodes read. */
export interface Scope {
  values: GlanceValues;
  tide: GlanceTide | null;
  minute: number;
}

/** Returns undefined when `template` names a value that is absent or is not text. */
function fillTemplate(template: Template, values: GlanceValues): string | undefined {
  // Splitting on braces leaves the value names at the odd indexes.
  const parts = template.split(/[{}]/).map((part, index) => (index % 2 ? values[part] : part));
  return parts.every((part) => typeof part === "string") ? parts.join("") : undefined;
}

function pickNumbers(values: GlanceValues): Record<string, number> {
  const numbers: Record<string, number> = {};
  for (const [name, value] of Object.entries(values)) {
    if (typeof value === "number") numbers[name] = value;
  }
  return numbers;
}

/** Returns no node when `layoutNode` is hidden, and several for a `repeat`. */
function resolveNode(layoutNode: LayoutNode, scope: Scope): ResolvedNode[] {
  const { values } = scope;
  const { when, unless, ...node } = layoutNode;
  if (when !== undefined && values[when] === undefined) return [];
  if (unless !== undefined && values[unless] !== undefined) return [];

  if (node.kind === "repeat") {
    const rows = values[node.value];
    if (!Array.isArray(rows)) return [];
    return rows.flatMap((row) =>
      resolveNodes(node.children, { ...scope, values: { ...values, ...row } }),
    );
  }

  if (node.label !== undefined) node.label = fillTemplate(node.label, values);
  switch (node.kind) {
    case "vstack":
    case "hstack":
    case "zstack":
      return [{ ...node, children: resolveNodes(node.children, scope) }];
    case "spacer":
    case "gradient":
      return [node];
    case "text": {
      const text = fillTemplate(node.text, values);
      return text === undefined ? [] : [{ ...node, text }];
    }
    case "symbol": {
      const symbol = fillTemplate(node.symbol, values);
      return symbol === undefined ? [] : [{ ...node, symbol }];
    }
    case "gauge": {
      const fraction = values[node.value];
      return typeof fraction === "number" ? [{ ...node, fraction }] : [];
    }
    case "graph": {
      const plot = scope.tide && buildPlot(node, scope.tide, scope.minute);
      return plot ? [{ ...node, plot }] : [];
    }
    case "drawing": {
      const artId = fillTemplate(node.artId, values);
      const paletteKey = fillTemplate(node.paletteKey, values);
      if (artId === undefined || paletteKey === undefined) return [];
      return [{ ...node, artId, paletteKey, numbers: pickNumbers(values) }];
    }
  }
}

export function resolveNodes(nodes: LayoutNode[], scope: Scope): ResolvedNode[] {
  return nodes.flatMap((node) => resolveNode(node, scope));
}
