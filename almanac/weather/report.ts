import * as v from "valibot";
import {
  finiteNumberSchema,
  httpUrlSchema,
  percentSchema,
  timestampSchema,
  timezoneSchema,
} from "../fields";

const weatherReadingSchema = v.object({
  tempC: finiteNumberSchema,
  /** A WeatherKit condition code. Unknown codes are valid. */
  conditionCode: v.string(),
  windKph: finiteNumberSchema,
  /** The direction that the wind blows from, clockwise from north. */
  windDirDeg: v.nullable(finiteNumberSchema),
  humidityPct: percentSchema,
  precipChancePct: percentSchema,
});

const weatherSnapshotSchema = v.object({
  ...weatherReadingSchema.entries,
  /** The app overwrites this with the device's clock, so that ages are immune to clock skew. */
  fetchedAt: timestampSchema,
  timezone: timezoneSchema,
});

const hourlyForecastSchema = v.object({
  ...weatherReadingSchema.entries,
  /** The start of the hour. */
  time: timestampSchema,
});

const dailyForecastSchema = v.object({
  /** The calendar date in the snapshot's `timezone`. */
  date: v.pipe(v.string(), v.isoDate()),
  highC: finiteNumberSchema,
  lowC: finiteNumberSchema,
  conditionCode: v.string(),
  precipChancePct: percentSchema,
  sunrise: v.nullable(timestampSchema),
  sunset: v.nullable(timestampSchema),
  moonPhase: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
});

const attributionSchema = v.object({
  serviceName: v.string(),
  legalUrl: httpUrlSchema,
  /** The provider's white mark, for dark backgrounds. */
  logoUrl: v.nullable(httpUrlSchema),
});

/** The body of `GET /v1/weather`, and the app's cache entry for one place. */
export const weatherReportSchema = v.object({
  current: weatherSnapshotSchema,
  hourly: v.array(hourlyForecastSchema),
  daily: v.array(dailyForecastSchema),
  attribution: attributionSchema,
});

export type WeatherReading = v.InferOutput<typeof weatherReadingSchema>;
export type DailyForecast = v.InferOutput<typeof dailyForecastSchema>;
export type Attribution = v.InferOutput<typeof attributionSchema>;
export type WeatherReport = v.InferOutput<typeof weatherReportSchema>;
