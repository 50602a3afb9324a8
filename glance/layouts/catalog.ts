import type { Layout } from "../layout";
import { CONDITIONS_COMPLICATION } from "./conditionsComplication";
import {
  LARGE_WIDGET,
  MEDIUM_WIDGET,
  SMALL_WIDGET,
  SMART_STACK_WIDGET,
  STANDBY_WIDGET,
} from "./sceneWidgets";
import { MOON_COMPLICATION, SUN_COMPLICATION } from "./skyComplications";
import { TIDE_COMPLICATION } from "./tideComplication";
import { FORECAST_PAGE, MOON_PAGE, SCENE_PAGE, TIDES_PAGE } from "./watchPages";

/** The Swift targets look layouts up by these ids. */
export const LAYOUTS = {
  "page.scene": SCENE_PAGE,
  "page.forecast": FORECAST_PAGE,
  "page.moon": MOON_PAGE,
  "page.tides": TIDES_PAGE,

  "conditions.circular": CONDITIONS_COMPLICATION.circular,
  "conditions.corner": CONDITIONS_COMPLICATION.corner,
  "conditions.inline": CONDITIONS_COMPLICATION.inline,
  "conditions.rectangular": CONDITIONS_COMPLICATION.rectangular,
  "tide.circular": TIDE_COMPLICATION.circular,
  "tide.corner": TIDE_COMPLICATION.corner,
  "tide.inline": TIDE_COMPLICATION.inline,
  "tide.rectangular": TIDE_COMPLICATION.rectangular,
  "sun.circular": SUN_COMPLICATION.circular,
  "sun.corner": SUN_COMPLICATION.corner,
  "sun.inline": SUN_COMPLICATION.inline,
  "sun.rectangular": SUN_COMPLICATION.rectangular,
  "moon.circular": MOON_COMPLICATION.circular,
  "moon.corner": MOON_COMPLICATION.corner,
  "moon.inline": MOON_COMPLICATION.inline,
  "moon.rectangular": MOON_COMPLICATION.rectangular,
  smartStack: SMART_STACK_WIDGET,

  "widget.small": SMALL_WIDGET,
  "widget.medium": MEDIUM_WIDGET,
  "widget.large": LARGE_WIDGET,
  "widget.lockRect": CONDITIONS_COMPLICATION.rectangular,
  "widget.lockCircle": CONDITIONS_COMPLICATION.circular,
  "widget.lockInline": CONDITIONS_COMPLICATION.inline,
  "widget.standby": STANDBY_WIDGET,
} satisfies Record<string, Layout>;

export type LayoutId = keyof typeof LAYOUTS;
