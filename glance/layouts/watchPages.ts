import { WEATHER_UNAVAILABLE_TEXT } from "@/almanac/labels";
import { UPCOMING_EXTREME_COUNT } from "@/almanac/tides/tideState";
import type { LayoutNode, Template } from "../layout";
import { SYMBOLS } from "../symbols";
import {
  createColumn,
  createFill,
  createGradient,
  createLeadingColumn,
  createRepeat,
  createRow,
  createSecondaryText,
  createSpacer,
  createSymbol,
  createText,
  createTideGraph,
  GLANCE_COLORS,
  type NodeOptions,
} from "./nodes";
import {
  createCondition,
  createMoon,
  createPrecipChance,
  createScene,
  createSymbolText,
  createTemperature,
  FORECAST_DAY_LABEL,
  MOON_LABEL,
} from "./parts";
import {
  createDetail,
  createHeader,
  createNote,
  createPage,
  createPlaceButton,
  PAGE_MARGIN,
} from "./watchPage";

const SIDE_MARGINS: NodeOptions = { padding: [0, PAGE_MARGIN, 0, PAGE_MARGIN] };

const WEATHER_NOTES = [createNote("{lastUpdated}"), createNote("Data from {weatherProvider}")];

/** Fills the page in place of the value named `valueName` while that is absent. */
function createEmptyState(valueName: string, symbol: string, text: Template): LayoutNode {
  return createColumn({ ...SIDE_MARGINS, unless: valueName, spacing: 6 }, [
    createSpacer(),
    createSymbol(symbol, 26, { color: GLANCE_COLORS.tide }),
    createText(text, 15, { maxLines: 3 }),
    createSecondaryText("Check in Ebbsky on your iPhone.", 12, { maxLines: 2 }),
    createSpacer(),
  ]);
}

export const SCENE_PAGE = createPage({
  background: createScene("watch"),
  rows: [
    createHeader([createPlaceButton()]),
    createLeadingColumn({ padding: [0, PAGE_MARGIN, 0, PAGE_MARGIN + 2] }, [
      createTemperature(40),
      createCondition(13),
    ]),
    createSpacer(),
    createRow({ spacing: 7, padding: [0, 5, 1, 5] }, [
      createText("{wind}", 12, { label: "Wind {wind}" }),
      createSymbolText(SYMBOLS.humidity, "{humidity}", 12, {
        when: "humidity",
        label: "Humidity {humidity}",
      }),
      createPrecipChance(12),
    ]),
    // One line, shared with the page's last sync time.
    createColumn({ unless: "lastSyncTime" }, [
      createText("{sunSummary}", 12, { unless: "stale" }),
      createText("{lastUpdated}", 10.5, { when: "stale" }),
    ]),
  ],
  details: [
    createColumn({ align: "start", spacing: 2 }, [
      createRepeat("sunLabels", [createText("{sunLabel}", 13, { color: GLANCE_COLORS.sun })]),
    ]),
    createDetail("Wind", "wind"),
    createDetail("Humidity", "humidity"),
    createDetail("Chance of precipitation", "precipChance"),
    ...WEATHER_NOTES,
  ],
});

export const FORECAST_PAGE = createPage({
  background: createGradient(["#17365e", "#0b1a30", "#03070e"]),
  rows: [
    createHeader([createPlaceButton()]),
    createColumn({ when: "forecastDays", padding: [4, PAGE_MARGIN, 0, PAGE_MARGIN] }, [
      createRepeat("forecastDays", [
        createFill(GLANCE_COLORS.divider, { height: 0.5 }),
        createSpacer(),
        createRow({ label: FORECAST_DAY_LABEL }, [
          createText("{weekday}", 13.5, { width: 30, align: "start" }),
          createSymbol("{conditionSymbol}", 14, { width: 21 }),
          createText("{precipChance}", 10.5, { color: GLANCE_COLORS.tide }),
          createSpacer(),
          createText("{high}", 13.5, { width: 31, align: "end" }),
          createSecondaryText("{low}", 13.5, { width: 31, align: "end" }),
        ]),
        createSpacer(),
      ]),
      createSecondaryText("{weatherProvider}", 10.5, { unless: "lastSyncTime" }),
    ]),
    createEmptyState("forecastDays", SYMBOLS.unreachable, WEATHER_UNAVAILABLE_TEXT),
  ],
  details: WEATHER_NOTES,
});

function createMoonTime(title: string, valueName: string): LayoutNode {
  return createColumn({ width: 66, label: `${title} {${valueName}}` }, [
    createSecondaryText(title, 10.5),
    createText(`{${valueName}}`, 13),
  ]);
}

export const MOON_PAGE = createPage({
  background: createGradient(["#161d42", "#0a0f26", "#02030a"]),
  rows: [
    createHeader([createPlaceButton()]),
    createSpacer(),
    createColumn({ label: MOON_LABEL, spacing: 3 }, [
      createMoon("detailed", 68),
      createRow({ spacing: 4 }, [
        createText("{moonName}", 14, { color: GLANCE_COLORS.moon }),
        createSecondaryText("{moonPercent}", 14),
      ]),
    ]),
    createSecondaryText("{nextSyzygy}", 11.5),
    createSpacer(),
    createRow({}, [createMoonTime("Moonrise", "moonrise"), createMoonTime("Moonset", "moonset")]),
  ],
  details: [createNote("The moon is drawn as it stands in the sky over {placeName}.")],
});

function createTideEvent(ordinal: number): LayoutNode {
  const name = `{tide${ordinal}Name}`;
  const time = `{tide${ordinal}Time}`;
  const height = `{tide${ordinal}Height}`;
  return createRow({ label: `${name} tide of ${height} at ${time}` }, [
    createSecondaryText(name, 11.5, { width: 28, align: "start" }),
    createText(time, 11.5),
    createSpacer(),
    createText(height, 11.5, { color: GLANCE_COLORS.tide }),
  ]);
}

export const TIDES_PAGE = createPage({
  background: createGradient(["#07304a", "#041724", "#01060a"]),
  rows: [
    createHeader([
      { ...createPlaceButton(), unless: "crownTime" },
      createText("{crownTime}", 13, { weight: "semibold", color: GLANCE_COLORS.tide }),
    ]),
    createColumn({ when: "tideHeight" }, [
      createColumn(
        { action: "toggleCrown", label: "Tide {tideHeight}, {tideDirection}. Move through time" },
        [
          createRow({ padding: [0, PAGE_MARGIN, 0, PAGE_MARGIN + 2], spacing: 2 }, [
            createText("{tideHeight}", 25, { weight: "regular" }),
            createSpacer(),
            createSymbol("{tideSymbol}", 10, { color: GLANCE_COLORS.tide }),
            createText("{tideDirection}", 12, { color: GLANCE_COLORS.tide }),
          ]),
          createTideGraph({ minutesBefore: 300, minutesAfter: 1140, size: 9 }),
        ],
      ),
      createColumn(
        { padding: [3, PAGE_MARGIN + 1, 0, PAGE_MARGIN + 1] },
        Array.from({ length: UPCOMING_EXTREME_COUNT }, (_, index) => createTideEvent(index + 1)),
      ),
    ]),
    createEmptyState("tideHeight", SYMBOLS.tide, "{noTideReason}"),
  ],
  details: [
    createColumn({ when: "stationName", align: "start", spacing: 8 }, [
      createDetail("Station", "stationName"),
      createNote("Tap the graph, then turn the Digital Crown to move through time."),
      createNote("NOAA predictions, above mean lower low water (MLLW). Not for navigation."),
    ]),
  ],
});
