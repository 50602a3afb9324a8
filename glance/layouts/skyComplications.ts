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
  createRepeat,
  createRow,
  createSecondaryText,
  createSymbol,
  createText,
  GLANCE_COLORS,
} from "./nodes";
import { createMoon, MOON_LABEL } from "./parts";

const SUN_ACCENT = { color: GLANCE_COLORS.sun, isAccent: true };
const MOON_ACCENT = { color: GLANCE_COLORS.moon, isAccent: true };

// The sunrise and sunset symbols look alike at this size, so each family also names the event.
export const SUN_COMPLICATION = {
  circular: createCircularLayout(
    createColumn({ label: "{sunSummary}" }, [
      createSymbol("{sunSymbol}", 10, SUN_ACCENT),
      createText("{sunEventClock}", 13, { weight: "semibold" }),
      createText("{sunEventName}", 8, SUN_ACCENT),
    ]),
  ),

  corner: createCornerLayout(createSymbol("{sunSymbol}", 20, SUN_ACCENT), [
    createSystemText("{sunSummary}"),
  ]),

  inline: createInlineLayout([
    createSymbol("{sunSymbol}", SYSTEM_TEXT_SIZE),
    createSystemText("{sunSummary}"),
  ]),

  rectangular: createRectangularLayout(
    createLeadingColumn({ spacing: 1 }, [
      createRow({ spacing: 4 }, [
        createSymbol("{sunSymbol}", 13, SUN_ACCENT),
        createText("{solarPhase}", 15, { ...SUN_ACCENT, weight: "semibold" }),
      ]),
      createRepeat("sunLabels", [createText("{sunLabel}", 13)]),
    ]),
  ),
};

export const MOON_COMPLICATION = {
  circular: createCircularLayout(
    createColumn({ label: MOON_LABEL, spacing: 1 }, [
      createMoon("silhouette", 26),
      createText("{moonPercent}", 10, MOON_ACCENT),
    ]),
  ),

  corner: createCornerLayout(createColumn({ label: MOON_LABEL }, [createMoon("silhouette", 28)]), [
    createSystemText("Moon {moonPercent}"),
  ]),

  // An inline image must be a symbol, and no symbol has the moon's true tilt.
  inline: createInlineLayout([createSystemText("{moonName} {moonPercent}")]),

  rectangular: createRectangularLayout(
    createLeadingColumn({ spacing: 2 }, [
      createRow({ spacing: 6, label: MOON_LABEL }, [
        createMoon("silhouette", 34),
        createColumn({ align: "start" }, [
          createText("{moonName}", 13.5, { ...MOON_ACCENT, weight: "semibold" }),
          createText("{moonPercent} lit", 13),
        ]),
      ]),
      createSecondaryText("{nextSyzygy}", 13),
    ]),
  ),
};
