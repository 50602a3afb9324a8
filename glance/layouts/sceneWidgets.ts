// The widgets that display the landscape: Smart Stack, Home Screen and StandBy.
import { SCENE_FRAMES, type SceneCrop } from "../art";
import type { Layout, LayoutNode } from "../layout";
import {
  createColumn,
  createFill,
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
  createCondition,
  createNextTide,
  createPrecipChance,
  createScene,
  createTemperature,
  FORECAST_DAY_LABEL,
  TIDE_LABEL,
} from "./parts";
import { createFullStates, createRectangularStates } from "./states";

const WIDGET_MARGIN = 15;
const FORECAST_PANEL_HEIGHT = 114;
const BLACK_FILL = createFill(GLANCE_COLORS.background);

function createSceneLayout(crop: SceneCrop, content: LayoutNode[]): Layout {
  const { width, height } = SCENE_FRAMES[crop];
  return { width, height, background: [BLACK_FILL, createScene(crop)], content, details: [] };
}

/** Text at the top left and along the bottom of the scene. */
function createSceneText(heading: LayoutNode[], footer: LayoutNode): LayoutNode {
  return createColumn({ when: "ready", padding: [12, WIDGET_MARGIN, 11, WIDGET_MARGIN] }, [
    createLeadingColumn({}, heading),
    createSpacer(),
    footer,
  ]);
}

function createPlaceName(size: number, width: number): LayoutNode {
  return createText("{placeName}", size, { weight: "semibold", width, align: "start" });
}

const WIDE_FOOTER = createRow({ spacing: 5 }, [
  createText("{sunSummary}", 12, { unless: "stale" }),
  createText("{lastUpdated}", 11, { when: "stale" }),
  createSpacer(),
  createNextTide(12),
  createSpacer({ when: "tide1Name" }),
  createPrecipChance(12),
]);

const SMALL_TEXT = createSceneText(
  [createPlaceName(13, 100), createTemperature(40)],
  createLeadingColumn({}, [
    createCondition(13),
    createText("{lastUpdated}", 9.5, { when: "stale" }),
  ]),
);

export const SMALL_WIDGET = createSceneLayout("small", [SMALL_TEXT, ...createFullStates()]);

// StandBy removes the container background, so the scene is content.
export const STANDBY_WIDGET: Layout = {
  ...SMALL_WIDGET,
  background: [],
  content: [createScene("small"), ...SMALL_WIDGET.content],
};

export const MEDIUM_WIDGET = createSceneLayout("medium", [
  createSceneText(
    [createPlaceName(14, 135), createTemperature(42), createCondition(13)],
    WIDE_FOOTER,
  ),
  ...createFullStates(),
]);

const FORECAST_PANEL = createColumn({ height: FORECAST_PANEL_HEIGHT, spacing: 7 }, [
  createRow({}, [
    createRepeat("forecastDays", [
      createColumn({ width: 64, spacing: 2, label: FORECAST_DAY_LABEL }, [
        createText("{weekday}", 13),
        createSymbol("{conditionSymbol}", 18, { height: 24 }),
        createRow({ spacing: 3 }, [createText("{high}", 13), createSecondaryText("{low}", 13)]),
        createText("{precipChance}", 11, { color: GLANCE_COLORS.tide }),
      ]),
    ]),
  ]),
  createSecondaryText("{weatherProvider}", 10),
]);

export const LARGE_WIDGET: Layout = {
  width: SCENE_FRAMES.large.width,
  height: SCENE_FRAMES.large.height + FORECAST_PANEL_HEIGHT,
  background: [
    BLACK_FILL,
    createScene("large", { when: "forecastDays", padding: [0, 0, FORECAST_PANEL_HEIGHT, 0] }),
    createScene("small", { unless: "forecastDays" }),
  ],
  content: [
    createColumn({ when: "ready" }, [
      createSceneText(
        [createPlaceName(15, 145), createTemperature(54), createCondition(15)],
        WIDE_FOOTER,
      ),
      { ...FORECAST_PANEL, when: "forecastDays" },
    ]),
    ...createFullStates(),
  ],
  details: [],
};

export const SMART_STACK_WIDGET = createSceneLayout("smartStack", [
  createLeadingColumn({ when: "ready", padding: [0, 8, 0, 9] }, [
    createRow({ spacing: 3 }, [
      createText("{temperature}", 24, { weight: "regular", label: "{temperature}, {condition}" }),
      createText("{dayHigh}/{dayLow}", 14, { label: "High {dayHigh}, low {dayLow}, {condition}" }),
      createSymbol("{conditionSymbol}", 14, { unless: "forecastLabel" }),
      createText("{forecastLabel}", 10),
      { ...createPlaceName(13, 86), unless: "condition" },
    ]),
    createText("{sunSummary}", 11),
    createText("{tide1Name} {tide1Time}", 11, { label: TIDE_LABEL }),
    createText("{condition}", 11, { unless: "tide1Name" }),
  ]),
  ...createRectangularStates(8),
]);
