import * as v from "valibot";
import { latitudeSchema, longitudeSchema, timezoneSchema } from "../fields";

export const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 100;
export const MAX_SEARCH_RESULT_COUNT = 5;

/** The rule for search text, shared by the search form and the server. */
export const searchQuerySchema = v.pipe(
  v.string("Enter one place name."),
  v.trim(),
  v.minLength(MIN_QUERY_LENGTH, `Type at least ${MIN_QUERY_LENGTH} characters.`),
  v.maxLength(MAX_QUERY_LENGTH, `Use ${MAX_QUERY_LENGTH} characters or fewer.`),
);

/** One element of `GET /v1/places`, and the body of `GET /v1/places/nearest`. */
export const searchResultSchema = v.object({
  name: v.pipe(v.string(), v.trim(), v.nonEmpty()),
  region: v.string(),
  country: v.string(),
  countryCode: v.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  timezone: timezoneSchema,
});

export type SearchResult = v.InferOutput<typeof searchResultSchema>;
