// Pure parsers of NOAA CO-OPS responses. Each throws unless the body holds usable data, because
// NOAA also reports errors and outages with HTTP 200.
import * as v from "valibot";
import { latitudeSchema, longitudeSchema } from "@/almanac/fields";
import type { TideCurve, TideExtreme } from "@/almanac/tides/report";
import type { TideStation } from "@/almanac/tides/station";
import { normalizeStationName } from "./noaaStationName";

const errorBodySchema = v.object({ error: v.object({ message: v.string() }) });
const stationsBodySchema = v.object({ stations: v.array(v.unknown()) });

const stationRowSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  name: v.pipe(v.string(), v.transform(normalizeStationName), v.nonEmpty()),
  lat: latitudeSchema,
  lng: longitudeSchema,
  state: v.nullish(v.string(), ""),
  type: v.picklist(["R", "S"]),
});

const curveRowSchema = v.object({
  // "2027-01-07 10:21" carries no offset; it is UTC because the request sets `time_zone=gmt`.
  t: v.pipe(
    v.string(),
    v.regex(/^\d{4}-\d\d-\d\d \d\d:\d\d$/),
    v.transform((time) => Date.parse(`${time.replace(" ", "T")}:00Z`)),
    v.finite(),
  ),
  v: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.transform(Number), v.finite()),
});

const extremeRowSchema = v.object({
  ...curveRowSchema.entries,
  // The first letter decides, which also covers "HH" (higher high) and "LL" (lower low).
  type: v.pipe(
    v.string(),
    v.transform((type) => type.charAt(0)),
    v.picklist(["H", "L"]),
  ),
});

function parsePredictionRows<Row>(body: unknown, rowSchema: v.GenericSchema<unknown, Row>): Row[] {
  if (v.is(errorBodySchema, body)) throw new Error(`NOAA error: ${body.error.message.trim()}`);
  const { predictions } = v.parse(v.object({ predictions: v.array(rowSchema) }), body);
  if (predictions.length === 0) throw new Error("NOAA's predictions array is empty.");
  return predictions;
}

/** Skips invalid rows, so that one of them does not invalidate the whole list. */
export function parseStations(body: unknown): TideStation[] {
  const stations: TideStation[] = [];
  for (const row of v.parse(stationsBodySchema, body).stations) {
    const parsed = v.safeParse(stationRowSchema, row);
    if (!parsed.success) continue;
    const { lng, type, ...fields } = parsed.output;
    stations.push({ ...fields, lon: lng, type: type === "R" ? "reference" : "subordinate" });
  }
  if (stations.length === 0) throw new Error("NOAA's stations array has no valid row.");
  return stations;
}

export function parseExtremes(body: unknown): TideExtreme[] {
  return parsePredictionRows(body, extremeRowSchema)
    .map((row) => ({ time: row.t, heightM: row.v, type: row.type }))
    .sort((first, second) => first.time - second.time);
}

/** Rejects unevenly spaced rows: a `TideCurve` would shift every height after a gap. */
export function parseCurve(body: unknown): TideCurve {
  const rows = parsePredictionRows(body, curveRowSchema);
  const [first, second] = rows;
  if (!first || !second) throw new Error("NOAA's curve has fewer than 2 rows.");
  const stepMs = second.t - first.t;
  if (stepMs <= 0 || rows.some((row, index) => row.t !== first.t + index * stepMs)) {
    throw new Error("NOAA's curve rows are not evenly spaced in ascending time.");
  }
  return { startTime: first.t, stepMs, heightsM: rows.map((row) => row.v) };
}
