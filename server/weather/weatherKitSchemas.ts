import * as v from "valibot";
import { finiteNumberSchema, httpUrlSchema, timestampSchema } from "@/almanac/fields";

// WeatherKit's wire format, reduced to the fields in use. All units are metric.

const DEFAULT_LEGAL_URL = "https://developer.apple.com/weatherkit/data-source-attribution/";

const instantSchema = v.pipe(timestampSchema, v.transform(Date.parse), v.finite());
const fractionSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

const readingSchema = v.object({
  conditionCode: v.string(),
  temperature: finiteNumberSchema,
  humidity: fractionSchema,
  windSpeed: finiteNumberSchema,
  windDirection: v.nullish(finiteNumberSchema, null),
});

const currentWeatherSchema = v.object({
  ...readingSchema.entries,
  asOf: instantSchema,
  metadata: v.object({
    expireTime: v.optional(instantSchema),
    attributionURL: v.fallback(httpUrlSchema, DEFAULT_LEGAL_URL),
  }),
});

const hourSchema = v.object({
  ...readingSchema.entries,
  forecastStart: instantSchema,
  precipitationChance: fractionSchema,
});

const daySchema = v.object({
  forecastStart: instantSchema,
  forecastEnd: instantSchema,
  conditionCode: v.string(),
  temperatureMax: finiteNumberSchema,
  temperatureMin: finiteNumberSchema,
  precipitationChance: fractionSchema,
  sunrise: v.nullish(instantSchema, null),
  sunset: v.nullish(instantSchema, null),
});

export const weatherResponseSchema = v.object({
  currentWeather: currentWeatherSchema,
  forecastHourly: v.object({ hours: v.array(hourSchema) }),
  forecastDaily: v.object({ days: v.array(daySchema) }),
});

/** A data set that Apple's own source cannot supply at present. It arrives with HTTP 200. */
export const unavailableDataSetSchema = v.object({
  metadata: v.object({ temporarilyUnavailable: v.literal(true) }),
});

export const attributionResponseSchema = v.object({
  serviceName: v.pipe(v.string(), v.nonEmpty()),
  /** The path of the white mark, for dark backgrounds. */
  "logoDark@3x": v.optional(v.pipe(v.string(), v.regex(/^\/\S+$/))),
});

export type WeatherKitReading = v.InferOutput<typeof readingSchema>;
export type WeatherKitDay = v.InferOutput<typeof daySchema>;
