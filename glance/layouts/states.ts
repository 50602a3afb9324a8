// What each surface displays in place of data, in every `GlanceState` but "ready".
import type { LayoutNode } from "../layout";
import type { GlanceState } from "../reader/selection";
import { SYMBOLS, type SymbolName } from "../symbols";
import {
  createColumn,
  createLeadingColumn,
  createSecondaryText,
  createSymbol,
  createText,
  GLANCE_COLORS,
} from "./nodes";

interface StateMessage {
  state: Exclude<GlanceState, "ready">;
  symbol: SymbolName;
  title: string;
  instruction: string;
}

const STATE_MESSAGES: StateMessage[] = [
  {
    state: "neverSynced",
    symbol: SYMBOLS.phone,
    title: "Not synced yet",
    instruction: "Open Ebbsky on your iPhone to begin.",
  },
  {
    state: "notPurchased",
    symbol: SYMBOLS.locked,
    title: "Unlock Ebbsky",
    instruction: "Buy once in Ebbsky’s Settings on your iPhone.",
  },
  {
    state: "noPlaces",
    symbol: SYMBOLS.place,
    title: "No places yet",
    instruction: "Add a place in Ebbsky on your iPhone.",
  },
  {
    state: "expired",
    symbol: SYMBOLS.expired,
    title: "Out of date",
    instruction: "Open Ebbsky on your iPhone to update.",
  },
];

function getStateOptions({ state, title, instruction }: StateMessage) {
  return { when: state, label: `${title}. ${instruction}` };
}

/** For a watch page or a Home Screen widget. */
export function createFullStates(): LayoutNode[] {
  return STATE_MESSAGES.map((message) =>
    createColumn({ ...getStateOptions(message), spacing: 5, padding: [0, 12, 0, 12] }, [
      createSymbol(message.symbol, 26, { color: GLANCE_COLORS.tide }),
      createText(message.title, 16, { weight: "semibold" }),
      createSecondaryText(message.instruction, 13, { maxLines: 3 }),
    ]),
  );
}

export function createRectangularStates(sidePadding = 0): LayoutNode[] {
  return STATE_MESSAGES.map((message) =>
    createLeadingColumn(
      { ...getStateOptions(message), padding: [0, sidePadding, 0, sidePadding] },
      [
        createText(message.title, 15, { weight: "semibold", isAccent: true }),
        createSecondaryText(message.instruction, 12, { maxLines: 2, align: "start" }),
      ],
    ),
  );
}

export function createSymbolStates(size: number): LayoutNode[] {
  return STATE_MESSAGES.map((message) =>
    createColumn(getStateOptions(message), [createSymbol(message.symbol, size)]),
  );
}

export function createTextStates(size: number): LayoutNode[] {
  return STATE_MESSAGES.map(({ state, title }) => createText(title, size, { when: state }));
}
