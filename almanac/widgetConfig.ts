import * as v from "valibot";
import { timestampSchema } from "./fields";
import { SCENE_IDS } from "./sceneId";

export const WIDGET_FAMILIES = [
  "small",
  "medium",
  "large",
  "lockRect",
  "lockCircle",
  "lockInline",
  "standby",
] as const;

/** As `placeId` or `sceneId`, selects what the app displays. */
export const FOLLOW_APP = "follow";

export const widgetConfigSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  family: v.picklist(WIDGET_FAMILIES),
  /** A place's id, or `FOLLOW_APP`. */
  placeId: v.string(),
  sceneId: v.picklist([...SCENE_IDS, FOLLOW_APP]),
  createdAt: timestampSchema,
});

export type WidgetFamily = (typeof WIDGET_FAMILIES)[number];
export type WidgetConfig = v.InferOutput<typeof widgetConfigSchema>;

export const WIDGET_FAMILY_NAMES: Record<WidgetFamily, string> = {
  small: "Small",
  medium: "Medium",
  large: "Large",
  lockRect: "Lock Screen rectangle",
  lockCircle: "Lock Screen circle",
  lockInline: "Lock Screen line",
  standby: "StandBy",
};
