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
import { createFullStates } from "./states";

export const PAGE_MARGIN = 13;

// The system draws its clock at the top right of every page.
const HEADER_HEIGHT = 18;
const CLOCK_WIDTH = 56;

export function createHeader(children: LayoutNode[]): LayoutNode {
  return createRow({ height: HEADER_HEIGHT, padding: [10, CLOCK_WIDTH, 0, PAGE_MARGIN + 2] }, [
    ...children,
    createSpacer(),
  ]);
}

/** The place's name, which opens the place picker. */
export function createPlaceButton(): LayoutNode {
  return createRow({ spacing: 2, action: "pickPlace", label: "{placeName}. Choose a place" }, [
    createText("{placeName}", 13, { weight: "semibold" }),
    createSymbol(SYMBOLS.picker, 8),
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
  return createSecondaryText(text, 10.5, { maxLines: 5, align: "start" });
}

export const LAST_SYNC = createRow(
  { when: "lastSyncTime", spacing: 2, label: "iPhone unreachable. Last synced {lastSyncTime}" },
  [createSymbol(SYMBOLS.unreachable, 8), createText("Synced {lastSyncTime}", 10)],
);

// The header's place name opens the picker too, but is smaller than a touch target should be.
const CHANGE_PLACE_BUTTON = createRow({ action: "pickPlace", height: 44 }, [
  createSpacer(),
  createText("Change place", 15, { color: GLANCE_COLORS.tide }),
  createSpacer(),
]);

const DEFAULT_FOOTER = createColumn({ padding: [1, 0, 7, 0] }, [
  LAST_SYNC,
  createSpacer({ height: 5, unless: "lastSyncTime" }),
]);

interface PageParts {
  background: LayoutNode[];
  /** The rows of the first screen, from the top. */
  rows: LayoutNode[];
  footer?: LayoutNode;
  /** The rows that scroll into view below the first screen. */
  details: LayoutNode[];
}

export function createPageLayout({
  background,
  rows,
  footer = DEFAULT_FOOTER,
  details,
}: PageParts): Layout {
  return {
    width: SCENE_FRAMES.watch.width,
    height: SCENE_FRAMES.watch.height,
    // The always-on display dims everything, and the background most.
    background: [...background, createFill("#00000099", { when: "dimmed" })],
    content: [
      createColumn({ when: "ready" }, [...rows, footer]),
      ...createFullStates(),
      createColumn({ when: "expired" }, [createSpacer(), CHANGE_PLACE_BUTTON]),
      createFill("#00000040", { when: "dimmed" }),
    ],
    details: [
      createLeadingColumn(
        {
          when: "ready",
          unless: "dimmed",
          spacing: 8,
          padding: [12, PAGE_MARGIN, 8, PAGE_MARGIN],
        },
        [...details, CHANGE_PLACE_BUTTON],
      ),
    ],
  };
}
