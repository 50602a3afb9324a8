// The widgets that display the landscape: Smart Stack, Home Screen and StandBy.
import { SCENE_FRAMES, type SceneCrop } from "../art";
import type { Layout, LayoutNode } from "../layout";
import { SYMBOLS } from "../symbols";
import {
  createColumn,
  createLeadingColumn,
  createRepeat,
  createRow,
  createSecondaryText,
  createSpacer,
  createSymbol,
  createText,
  GLANCE_COLORS,
} from "./nodes";
import {
  BLUE_BACKDROP,
  createCondition,
  createReading,
  createScene,
  createStatusBand,
  createTemperature,
  createWeatherReadings,
  FORECAST_DAY_LABEL,
  LAST_UPDATED,
  TIDE_LABEL,
} from "./parts";
import { createFullStates, createRectangularStates } from "./states";

const FORECAST_PANEL_HEIGHT = 92;
const STALE_BAND = createStatusBand({ when: "stale" }, [LAST_UPDATED]);

function createSceneWidget(crop: SceneCrop, heading: LayoutNode, footer: LayoutNode): Layout {
  return {
    width: SCENE_FRAMES[crop].width,
    height: SCENE_FRAMES[crop].height,
    background: [BLUE_BACKDROP, createScene(crop)],
    content: [
      createColumn({ when: "ready" }, [heading, createSpacer(), footer]),
      ...createFullStates(),
    ],
    details: [],
  };
}

function createPlaceName(size: number): LayoutNode {
  return createText("{placeName}", size, { weight: "semibold" });
}

export const SMALL_WIDGET = createSceneWidget(
  "small",
  createLeadingColumn({ padding: [10, 10, 0, 14] }, [
    createPlaceName(12),
    createTemperature(33),
    createCondition(12),
  ]),
  STALE_BAND,
);

// StandBy removes the container background, so the scene is content.
export const STANDBY_WIDGET: Layout = {
  ...SMALL_WIDGET,
  background: [],
  content: [createScene("small"), ...SMALL_WIDGET.content],
};

export const MEDIUM_WIDGET = createSceneWidget(
  "medium",
  createLeadingColumn({ padding: [12, 198, 0, 15] }, [
    createPlaceName(14),
    createTemperature(40),
    createCondition(13),
    createSpacer({ height: 4 }),
    createText("{sunSummary}", 11),
    createText("{tide1Name} tide {tide1Time}", 11, { label: TIDE_LABEL }),
  ]),
  STALE_BAND,
);

const LARGE_HEADING = createRow({ padding: [13, 16, 0, 16], spacing: 4 }, [
  createColumn({ align: "start", width: 170 }, [
    createPlaceName(15),
    createTemperature(44),
    createCondition(14),
  ]),
  createSpacer(),
  createColumn({ align: "end", spacing: 3 }, [
    ...createWeatherReadings(12),
    createReading("{sunSummary}", "{sunSymbol}", 12, {}),
    createReading("{tide1Name} {tide1Time}", SYMBOLS.tide, 12, {
      when: "tide1Name",
      label: TIDE_LABEL,
    }),
  ]),
]);

const FORECAST_PANEL = createColumn(
  { when: "forecastDays", height: FORECAST_PANEL_HEIGHT, spacing: 7 },
  [
    createRow({}, [
      createRepeat("forecastDays", [
        createColumn({ width: 64, spacing: 2, label: FORECAST_DAY_LABEL }, [
          createText("{weekday}", 13),
          createRow({ height: 22, spacing: 3 }, [
            createSymbol("{conditionSymbol}", 15),
            createText("{precipChance}", 11, { color: GLANCE_COLORS.tide }),
          ]),
          createRow({ spacing: 3 }, [createText("{high}", 12), createSecondaryText("{low}", 12)]),
        ]),
      ]),
    ]),
    createSecondaryText("{weatherProvider}", 10, { unless: "stale" }),
    createSecondaryText("{weatherProvider} · {lastUpdated}", 10, { when: "stale" }),
  ],
);

export const LARGE_WIDGET: Layout = {
  ...createSceneWidget("large", LARGE_HEADING, FORECAST_PANEL),
  height: SCENE_FRAMES.large.height + FORECAST_PANEL_HEIGHT,
  background: [
    BLUE_BACKDROP,
    createScene("large", { when: "forecastDays", padding: [0, 0, FORECAST_PANEL_HEIGHT, 0] }),
    createScene("large", { unless: "forecastDays" }),
  ],
};

const SMART_STACK_SCENE_WIDTH = SCENE_FRAMES.smartStack.width;

// At this size text would hide the landscape, so the two sit side by side.
export const SMART_STACK_WIDGET: Layout = {
  width: 152,
  height: SCENE_FRAMES.smartStack.height,
  background: [
    BLUE_BACKDROP,
    createRow({}, [createSpacer(), createScene("smartStack", { width: SMART_STACK_SCENE_WIDTH })]),
  ],
  content: [
    createLeadingColumn({ when: "ready", padding: [0, SMART_STACK_SCENE_WIDTH + 2, 0, 8] }, [
      createSecondaryText("{placeName}", 10, { unless: "forecastLabel" }),
      createSecondaryText("{forecastLabel}", 10),
      createRow({ spacing: 3 }, [
        createText("{temperature}", 20, { label: "{temperature}, {condition}" }),
        createText("{dayHigh}/{dayLow}", 13, {
          label: "High {dayHigh}, low {dayLow}, {condition}",
        }),
        createSymbol("{conditionSymbol}", 13),
      ]),
      createText("{sunSummary}", 10.5, { color: GLANCE_COLORS.sun }),
      createText("{tide1Name} tide {tide1Clock}", 10.5, {
        color: GLANCE_COLORS.tide,
        label: TIDE_LABEL,
      }),
    ]),
    ...createRectangularStates(8),
  ],
  details: [],
};
