import * as v from "valibot";
import { UNIT_SYSTEMS } from "@/utils/units";
import { latitudeSchema, longitudeSchema, timestampSchema, timezoneSchema } from "../fields";
import { SCENE_IDS } from "../sceneId";
import { tideStationSchema } from "../tides/station";

export const MAX_PLACE_NAME_LENGTH = 40;

/** Normalizes and validates a display name as the user types it. */
export const placeNameSchema = v.pipe(
  v.string(),
  v.transform((name) => name.normalize("NFC").replace(/\s+/g, " ").trim()),
  v.nonEmpty("Enter a name."),
  v.check(
    (name) => [...name].length <= MAX_PLACE_NAME_LENGTH,
    `Use ${MAX_PLACE_NAME_LENGTH} characters or fewer.`,
  ),
);

export const placeSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  name: placeNameSchema,
  /** State or province; may be empty. */
  region: v.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** ISO 3166-1 alpha-2. Null for a current location with no known town in range. */
  countryCode: v.nullable(v.string()),
  timezone: timezoneSchema,
  isCurrentLocation: v.boolean(),
  sceneId: v.picklist([...SCENE_IDS, "auto"]),
  /** Embedded, so that display and refresh do not need the station list. */
  tideStation: v.nullable(tideStationSchema),
  /** True until the current location's nearest-town lookup succeeds. */
  isTownPending: v.boolean(),
  /** True until `tideStation` is decided, by the nearest-station lookup or by the user. */
  isStationPending: v.boolean(),
  unitsOverride: v.nullable(v.picklist(UNIT_SYSTEMS)),
  sortIndex: v.pipe(v.number(), v.integer()),
  createdAt: timestampSchema,
});

export type Place = v.InferOutput<typeof placeSchema>;
