import { WEATHER_UNAVAILABLE_TEXT } from "@/almanac/labels";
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
  createSymbol,
  createText,
  GLANCE_COLORS,
} from "./nodes";
import { createCondition } from "./parts";

const ACCENT = { color: GLANCE_COLORS.sun, isAccent: true };

const UNAVAILABLE_SYMBOL = createColumn({ unless: "condition", label: WEATHER_UNAVAILABLE_TEXT }, [
  createSymbol(SYMBOLS.unreachable, 18),
]);

const SUMMARY_TEXTS = [
  createSystemText("{temperature} {condition}", { unless: "forecastLabel" }),
  createSystemText("{forecastLabel} {temperature}"),
  createSystemText("{forecastLabel} {dayHigh}/{dayLow}"),
  createSystemText("No weather", { unless: "condition" }),
];

export const CONDITIONS_COMPLICATION = {
  circular: createCircularLayout(
    createOverlay({}, [
      createColumn(
        { when: "condition", unless: "forecastLabel", label: "{temperature}, {condition}" },
        [
          createSymbol("{conditionSymbol}", 13, ACCENT),
          createText("{temperature}", 16, { weight: "semibold" }),
        ],
      ),
      createColumn({ when: "forecastLabel" }, [
        createSymbol("{conditionSymbol}", 9, ACCENT),
        createText("{forecastLabel}", 9, { label: "{forecastLabel}, {condition}" }),
        createText("{temperature}", 13, { weight: "semibold" }),
        createText("H {dayHigh}", 10, { weight: "semibold", label: "High {dayHigh}" }),
      ]),
      UNAVAILABLE_SYMBOL,
    ]),
  ),

  corner: createCornerLayout(
    createOverlay({}, [createSymbol("{conditionSymbol}", 20, ACCENT), UNAVAILABLE_SYMBOL]),
    SUMMARY_TEXTS,
  ),

  inline: createInlineLayout([
    createSymbol("{conditionSymbol}", SYSTEM_TEXT_SIZE),
    ...SUMMARY_TEXTS,
  ]),

  rectangular: createRectangularLayout(
    createLeadingColumn({}, [
      createRow({ spacing: 4 }, [
        createSymbol("{conditionSymbol}", 14, ACCENT),
        createText("{temperature}", 17, { ...ACCENT, weight: "semibold" }),
        createText("{dayHigh}/{dayLow}", 15, {
          ...ACCENT,
          weight: "semibold",
          label: "High {dayHigh}, low {dayLow}",
        }),
        createSecondaryText("{high}/{low}", 13, {
          when: "temperature",
          label: "High {high}, low {low}",
        }),
      ]),
      createCondition(14),
      createText(WEATHER_UNAVAILABLE_TEXT, 13, {
        unless: "condition",
        maxLines: 2,
        align: "start",
      }),
      createSecondaryText("{placeName}", 13, { unless: "stale" }),
      createSecondaryText("{lastUpdated}", 11, { when: "stale" }),
    ]),
  ),
};
