import * as v from "valibot";
import type { FormatOptions } from "@/utils/format";
import { HEIGHT_UNITS, SPEED_UNITS, TEMP_UNITS, UNITS_BY_SYSTEM, type Units } from "@/utils/units";
import type { Place } from "./places/place";
import { SCENE_IDS } from "./sceneId";

export const MIN_AMBIENT_BRIGHTNESS = 0.2;

export const preferencesSchema = v.object({
  tempUnit: v.picklist(TEMP_UNITS),
  speedUnit: v.picklist(SPEED_UNITS),
  heightUnit: v.picklist(HEIGHT_UNITS),
  clock24: v.boolean(),
  defaultScene: v.picklist(SCENE_IDS),
  ambientBrightness: v.pipe(v.number(), v.minValue(MIN_AMBIENT_BRIGHTNESS), v.maxValue(1)),
  locationPermission: v.picklist(["unasked", "granted", "denied"]),
  purchased: v.boolean(),
  disclaimerAccepted: v.boolean(),
  gestureHintDismissed: v.boolean(),
  /** The place on display. Null or unknown selects the first place. */
  activePlaceId: v.nullable(v.string()),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;
export type LocationPermission = Preferences["locationPermission"];

/** The units and clock format of the device's region. */
export interface RegionDefaults extends Units {
  clock24: boolean;
}

export function createDefaultPreferences(regionDefaults: RegionDefaults): Preferences {
  return {
    ...regionDefaults,
    defaultScene: "lake",
    ambientBrightness: 0.6,
    locationPermission: "unasked",
    purchased: false,
    disclaimerAccepted: false,
    gestureHintDismissed: false,
    activePlaceId: null,
  };
}

export function getFormatOptions(place: Place, preferences: RegionDefaults): FormatOptions {
  const { tempUnit, speedUnit, heightUnit } = place.unitsOverride
    ? UNITS_BY_SYSTEM[place.unitsOverride]
    : preferences;
  return {
    tempUnit,
    speedUnit,
    heightUnit,
    clock24: preferences.clock24,
    timezone: place.timezone,
  };
}
