// The glance document: all that the watch and the widgets display, in the user's units and clock.
// A field named `...Minute` is a count of minutes since the place's `startTime`.
import * as v from "valibot";
import { finiteNumberSchema, timezoneSchema } from "@/almanac/fields";
import { HEIGHT_UNITS, SPEED_UNITS, TEMP_UNITS } from "@/utils/units";

export const GLANCE_VERSION = 1;

/** The value of a flag. Layouts test only for its presence. */
export const FLAG = "true";

const integerSchema = v.pipe(v.number(), v.integer());

/** Display text, a number for a drawing or a gauge, or the rows of a `repeat` node. */
const valueSchema = v.union([
  v.string(),
  finiteNumberSchema,
  v.array(v.record(v.string(), v.string())),
]);

/** Values that change in steps. Span `index` lasts until the next one starts. */
const spanTrackSchema = v.object({
  /** Ascending. */
  startMinutes: v.array(integerSchema),
  /** Value name → its value in each span; null where it is absent. */
  columns: v.record(v.string(), v.array(v.nullable(valueSchema))),
  /** Whether a widget's timeline gets an entry at the start of each span. */
  isInTimeline: v.boolean(),
});

/** A number at a fixed step. Delta encoding makes a smooth curve compress to about half. */
const numberTrackSchema = v.object({
  startMinute: integerSchema,
  stepMinutes: v.pipe(integerSchema, v.minValue(1)),
  /** Sample `index` is the sum of `deltas[0...index]`, inclusive, divided by `divisor`. */
  deltas: v.array(integerSchema),
  divisor: v.pipe(integerSchema, v.minValue(1)),
});

const glanceTideSchema = v.object({
  /** In the place's `heightUnit`, as are `minHeight` and `maxHeight`. */
  heights: numberTrackSchema,
  /** The graph's vertical range. `minHeight` is less than `maxHeight`. */
  minHeight: finiteNumberSchema,
  maxHeight: finiteNumberSchema,
  nights: v.array(v.object({ startMinute: integerSchema, endMinute: integerSchema })),
  ticks: v.array(v.object({ minute: integerSchema, text: v.string() })),
});

const glancePlaceSchema = v.object({
  id: v.string(),
  name: v.string(),
  formatOptions: v.object({
    timezone: timezoneSchema,
    clock24: v.boolean(),
    tempUnit: v.picklist(TEMP_UNITS),
    speedUnit: v.picklist(SPEED_UNITS),
    heightUnit: v.picklist(HEIGHT_UNITS),
  }),
  /** Epoch milliseconds. The tracks cover [`startTime`, `endTime`). */
  startTime: finiteNumberSchema,
  endTime: finiteNumberSchema,
  spanTracks: v.array(spanTrackSchema),
  /** Keyed by value name. */
  numberTracks: v.record(v.string(), numberTrackSchema),
  /** Null without a station or without predictions. */
  tide: v.nullable(glanceTideSchema),
  /** Sunrises, sunsets and tide extremes, ascending. */
  eventMinutes: v.array(integerSchema),
});

/** A configuration from Widget setup. A null `placeId` or `sceneId` follows the app. */
const glanceWidgetSchema = v.object({
  id: v.string(),
  /** The title in the system's widget configuration sheet. */
  name: v.string(),
  placeId: v.nullable(v.string()),
  sceneId: v.nullable(v.string()),
});

export const glanceDocumentSchema = v.object({
  version: v.literal(GLANCE_VERSION),
  /** `counter` orders the documents of one `installId`. The clock never does. */
  installId: v.string(),
  counter: integerSchema,
  isPurchased: v.boolean(),
  activePlaceId: v.nullable(v.string()),
  widgets: v.array(glanceWidgetSchema),
  places: v.array(glancePlaceSchema),
});

export type GlanceValue = v.InferOutput<typeof valueSchema>;
export type GlanceValues = Record<string, GlanceValue>;
export type SpanTrack = v.InferOutput<typeof spanTrackSchema>;
export type NumberTrack = v.InferOutput<typeof numberTrackSchema>;
export type GlanceTide = v.InferOutput<typeof glanceTideSchema>;
export type GlancePlace = v.InferOutput<typeof glancePlaceSchema>;
export type GlanceWidget = v.InferOutput<typeof glanceWidgetSchema>;
export type GlanceDocument = v.InferOutput<typeof glanceDocumentSchema>;

/** A document without the fields that order it. */
export type GlanceContent = Omit<GlanceDocument, "installId" | "counter">;
