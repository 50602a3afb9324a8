import * as v from "valibot";

export const finiteNumberSchema = v.pipe(v.number(), v.finite());
export const latitudeSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const longitudeSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
export const percentSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100));

/** ISO 8601 with an offset, as `Date.prototype.toISOString` writes it. */
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** The syntax of an IANA zone name. Resolving it is too slow for every stored record at start. */
export const timezoneSchema = v.pipe(v.string(), v.regex(/^[A-Za-z][\w+-]*(\/[\w+-]+)*$/));

export const httpUrlSchema = v.pipe(v.string(), v.regex(/^https?:\/\/\S+$/));
