import type { LayoutNode } from "../layout";
import { SYMBOLS } from "../symbols";
import {
  createCircularLayout,
  createCornerLayout,
  createInlineLayout,
  createRectangularLayout,
  createSystemText,
  SYSTEM_TEXT_SIZE,
} from "./accessory";
import {
  createColumn,
  createLeadingColumn,
  createOverlay,
  createRow,
  createSecondaryText,
  createSpacer,
  createSymbol,
  createText,
  createTideGraph,
  GLANCE_COLORS,
} from "./nodes";
import { TIDE_LABEL } from "./parts";

const ACCENT = { color: GLANCE_COLORS.tide, isAccent: true };

const LEVEL_GAUGE: LayoutNode = { kind: "gauge", value: "tideLevel", size: 3, ...ACCENT };

const UNAVAILABLE_SYMBOL = createColumn({ unless: "tide1Name", label: "{noTideReason}" }, [
  createSymbol(SYMBOLS.tide, 13),
  createSecondaryText("None", 10),
]);

// A timeline entry lasts an hour, so these name the next extreme, not the present height.
const SUMMARY_TEXTS = [
  createSystemText("{tide1Name} {tide1Time}"),
  createSystemText("No tide data", { unless: "tide1Name" }),
];

export const TIDE_COMPLICATION = {
  circular: createCircularLayout(
    createOverlay({}, [
      createOverlay({ when: "tide1Name", label: TIDE_LABEL }, [
        LEVEL_GAUGE,
        createColumn({ padding: [7, 0, 0, 0] }, [
          createText("{tide1Name}", 9),
          createText("{tide1Clock}", 11.5, { weight: "semibold" }),
          createSymbol("{tideSymbol}", 8, ACCENT),
        ]),
      ]),
      UNAVAILABLE_SYMBOL,
    ]),
  ),

  corner: createCornerLayout(
    createOverlay({}, [
      createOverlay({ when: "tide1Name", label: TIDE_LABEL }, [
        LEVEL_GAUGE,
        createSymbol("{tideSymbol}", 13),
      ]),
      UNAVAILABLE_SYMBOL,
    ]),
    SUMMARY_TEXTS,
  ),

  inline: createInlineLayout([
    createSymbol(SYMBOLS.tide, SYSTEM_TEXT_SIZE, { when: "ready" }),
    ...SUMMARY_TEXTS,
  ]),

  rectangular: createRectangularLayout(
    createOverlay({}, [
      createColumn({ when: "tide1Name", label: TIDE_LABEL, spacing: 1 }, [
        createRow({ spacing: 2 }, [
          createText("{tide1Name} {tide1Time}", 13, { ...ACCENT, weight: "semibold" }),
          createSpacer(),
          createText("{tide1Height}", 12),
        ]),
        createTideGraph({ minutesBefore: 180, minutesAfter: 900, size: 0, isAccent: true }),
      ]),
      createLeadingColumn({ unless: "tide1Name" }, [
        createText("{placeName}", 14, { ...ACCENT, weight: "semibold" }),
        createText("{noTideReason}", 13, { maxLines: 2, align: "start" }),
      ]),
    ]),
  ),
};
