import { TIDE_DATUM_TEXT, WEATHER_UNAVAILABLE_TEXT } from "@/almanac/labels";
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
  BLUE_BACKDROP,
  createCondition,
  createMoon,
  createScene,
  createStatusBand,
  createTemperature,
  createWeatherReadings,
  FORECAST_DAY_LABEL,
  LAST_UPDATED,
  MOON_LABEL,
} from "./parts";
import {
  createDetail,
  createHeader,
  createNote,
  createPageLayout,
  createPlaceButton,
  LAST_SYNC,
  PAGE_MARGIN,
} from "./watchPageFrame";

const SIDE_MARGINS: NodeOptions = { padding: [0, PAGE_MARGIN, 0, PAGE_MARGIN] };

const WEATHER_NOTES = [
  createSecondaryText("{lastUpdated}", 10.5),
  createNote("Data from {weatherProvider}"),
];

/** Fills the page in place of the value named `valueName` while that is absent. */
function createEmptyState(valueName: string, symbol: string, text: Template): LayoutNode {
  return createColumn({ ...SIDE_MARGINS, unless: valueName, spacing: 6 }, [
    createSpacer(),
    createSymbol(symbol, 26, { color: GLANCE_COLORS.tide }),
    createText(text, 15, { maxLines: 3 }),
    createSecondaryText("Open Ebbsky on your iPhone for more.", 12, { maxLines: 2 }),
    createSpacer(),
  ]);
}

export const SCENE_PAGE = createPageLayout({
  background: [BLUE_BACKDROP, createScene("watch")],
  rows: [
    createHeader([createPlaceButton()]),
    createRow(SIDE_MARGINS, [
      createTemperature(36),
      createSpacer(),
      createColumn({ align: "end" }, createWeatherReadings(10.5)),
    ]),
    createLeadingColumn(SIDE_MARGINS, [createCondition(13)]),
    createSpacer(),
  ],
  footer: createColumn({}, [
    createStatusBand({ when: "stale", unless: "lastSyncTime" }, [LAST_UPDATED]),
    createStatusBand({ when: "lastSyncTime", unless: "stale" }, [LAST_SYNC]),
    createColumn({ when: "stale" }, [
      createStatusBand({ when: "lastSyncTime" }, [LAST_UPDATED, LAST_SYNC]),
    ]),
  ]),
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

export const FORECAST_PAGE = createPageLayout({
  background: [BLUE_BACKDROP],
  rows: [
    createHeader([createPlaceButton()]),
    createColumn({ when: "forecastDays", padding: [4, 9, 0, 9] }, [
      createRepeat("forecastDays", [
        createFill(GLANCE_COLORS.divider, { height: 0.5 }),
        createRow({ height: 27, label: FORECAST_DAY_LABEL }, [
          createText("{weekday}", 13.5, { width: 30, align: "start" }),
          createSymbol("{conditionSymbol}", 14, { width: 22 }),
          createText("{precipChance}", 10.5, {
            color: GLANCE_COLORS.tide,
            width: 28,
            align: "end",
          }),
          createSpacer(),
          createText("{high}", 13, { width: 32, align: "end" }),
          createSecondaryText("{low}", 13, { width: 32, align: "end" }),
        ]),
      ]),
      createSpacer(),
      createColumn({ unless: "lastSyncTime" }, [
        createSecondaryText("{weatherProvider}", 10, { unless: "stale" }),
        createSecondaryText("{lastUpdated}", 10, { when: "stale" }),
      ]),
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

export const MOON_PAGE = createPageLayout({
  background: [createGradient(["#12173a", "#070a1c", "#02030a"])],
  rows: [
    createHeader([createPlaceButton()]),
    createSpacer(),
    createColumn({ label: MOON_LABEL, spacing: 4 }, [
      createMoon("detailed", 73),
      createRow({ spacing: 4 }, [
        createText("{moonName}", 13.5, { color: GLANCE_COLORS.moon }),
        createSecondaryText("{moonPercent}", 13.5),
      ]),
    ]),
    createSecondaryText("{nextSyzygy}", 11.5),
    createSpacer(),
    createRow({}, [createMoonTime("Moonrise", "moonrise"), createMoonTime("Moonset", "moonset")]),
  ],
  details: [],
});

function createTideEvent(ordinal: number): LayoutNode {
  const name = `{tide${ordinal}Name}`;
  const time = `{tide${ordinal}Time}`;
  const height = `{tide${ordinal}Height}`;
  return createRow({ label: `${name} tide of ${height} at ${time}` }, [
    createSecondaryText(name, 11, { width: 28, align: "start" }),
    createText(time, 11),
    createSpacer(),
    createText(height, 11, { color: GLANCE_COLORS.tide }),
  ]);
}

export const TIDES_PAGE = createPageLayout({
  background: [createGradient(["#07304a", "#041724", "#01060a"])],
  rows: [
    createHeader([
      { ...createPlaceButton(), unless: "crownTime" },
      createText("{crownTime}", 13, { weight: "semibold", color: GLANCE_COLORS.tide }),
    ]),
    createColumn({ when: "tideHeight" }, [
      createColumn(
        { action: "toggleCrown", label: "Tide {tideHeight}, {tideDirection}. Move through time" },
        [
          createRow({ ...SIDE_MARGINS, spacing: 1 }, [
            createText("{tideHeight}", 24, { weight: "regular" }),
            createSpacer(),
            createSymbol("{tideSymbol}", 10, { color: GLANCE_COLORS.tide }),
            createText("{tideDirection}", 12, { color: GLANCE_COLORS.tide }),
          ]),
          createTideGraph({ minutesBefore: 300, minutesAfter: 1140, size: 9 }),
        ],
      ),
      createColumn(
        { padding: [3, 11, 0, 11] },
        Array.from({ length: UPCOMING_EXTREME_COUNT }, (_, index) => createTideEvent(index + 1)),
      ),
    ]),
    createEmptyState("tideHeight", SYMBOLS.tide, "{noTideReason}"),
  ],
  details: [
    createColumn({ when: "stationName", align: "start", spacing: 8 }, [
      createDetail("Station", "stationName"),
      createNote("Tap the graph, then turn the Digital Crown to move through time."),
      createNote(TIDE_DATUM_TEXT),
    ]),
  ],
});
