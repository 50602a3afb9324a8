// The frame that the four watch pages share.
import { SCENE_FRAMES } from "../art";
import type { Layout, LayoutNode, Template } from "../layout";
import { SYMBOLS } from "../symbols";
import {
  createColumn,
  createFill,
  createLeadingColumn,
  createRow,
  createSecondaryText,
  createSpacer,
  createSymbol,
  createText,
  GLANCE_COLORS,
} from "./nodes";
import { createSymbolText } from "./parts";
import { createFullStates } from "./states";

export const PAGE_MARGIN = 11;

// The system draws its clock at the top right of every page.
const HEADER_HEIGHT = 18;
const CLOCK_WIDTH = 56;

export function createHeader(children: LayoutNode[]): LayoutNode {
  return createRow({ height: HEADER_HEIGHT, padding: [10, CLOCK_WIDTH, 0, PAGE_MARGIN + 4] }, [
    ...children,
    createSpacer(),
  ]);
}

/** The place's name, which opens the place picker. */
export function createPlaceButton(color = GLANCE_COLORS.text): LayoutNode {
  return createRow({ spacing: 2, action: "pickPlace", label: "{placeName}. Choose a place" }, [
    createText("{placeName}", 13, { weight: "semibold", color }),
    createSymbol(SYMBOLS.picker, 8, { color }),
  ]);
}

/** A small title over a value. Hidden when the value is absent. */
export function createDetail(title: string, valueName: string): LayoutNode {
  return createColumn({ when: valueName, align: "start", label: `${title} {${valueName}}` }, [
    createSecondaryText(title, 12),
    createText(`{${valueName}}`, 16, { weight: "regular", maxLines: 3, align: "start" }),
  ]);
}

export function createNote(text: Template): LayoutNode {
  return createSecondaryText(text, 12, { maxLines: 5, align: "start" });
}

interface PageParts {
  background: LayoutNode;
  /** The rows of the first screen, from the top. */
  rows: LayoutNode[];
  /** The rows that scroll into view below it. */
  details: LayoutNode[];
}

export function createPage({ background, rows, details }: PageParts): Layout {
  const lastSync = createSymbolText(SYMBOLS.unreachable, "Synced {lastSyncTime}", 10.5, {
    when: "lastSyncTime",
    label: "iPhone unreachable. Last synced {lastSyncTime}",
  });
  return {
    width: SCENE_FRAMES.watch.width,
    height: SCENE_FRAMES.watch.height,
    // The always-on display dims everything, and the background most.
    background: [background, createFill("#00000099", { when: "dimmed" })],
    content: [
      createColumn({ when: "ready", padding: [0, 0, 8, 0] }, [...rows, lastSync]),
      ...createFullStates(),
      createFill("#00000040", { when: "dimmed" }),
    ],
    details: [
      createLeadingColumn(
        {
          when: "ready",
          unless: "dimmed",
          spacing: 8,
          padding: [12, PAGE_MARGIN, 24, PAGE_MARGIN],
        },
        details,
      ),
    ],
  };
}
