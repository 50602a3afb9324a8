import { STATUS_CODES } from "node:http";
import type { FastifyInstance, FastifyReply } from "fastify";
import * as v from "valibot";
import { HOUR_MS, parseIsoDate } from "@/utils/time";
import type { ControlState } from "./controls";
import { sendResponse, type ProviderResponse } from "./response";
import { listPredictionRows, listStationRows } from "./tideModel";

const STATIONS_PATH = "/mdapi/prod/webapi/stations.json";
const PREDICTIONS_PATH = "/api/prod/datagetter";
const MAX_RANGE_HOURS = 366 * 24;
const NO_PREDICTIONS_MESSAGE =
  "No Predictions data was found. Please make sure the Datum input is valid.";
const CORS_HEADERS = {
  "Access-Control-Allow-Origin": "*",
  "Access-Control-Allow-Headers": "X-Requested-With",
};

// Options that the stand-in does not implement are rejected, never ignored.
const stationsQuerySchema = v.object({ type: v.literal("tidepredictions") });
const predictionsQuerySchema = v.strictObject({
  product: v.literal("predictions"),
  station: v.string(),
  begin_date: v.pipe(
    v.string(),
    v.regex(/^\d{8}$/),
    v.transform((date) => parseIsoDate(date).toMillis()),
    v.finite("begin_date is not a calendar date."),
  ),
  range: v.pipe(v.string(), v.digits(), v.transform(Number), v.maxValue(MAX_RANGE_HOURS)),
  datum: v.string(),
  interval: v.optional(v.picklist(["hilo", "6"])),
  time_zone: v.literal("gmt"),
  units: v.literal("metric"),
  format: v.literal("json"),
  application: v.optional(v.string()),
});

function buildApiError(status: number, message: string): ProviderResponse {
  return { status, body: { error: { message } } };
}

/** NOAA's gateway, unlike its API, sends no `error` key. */
function buildGatewayError(status: number): ProviderResponse {
  return { status, body: { message: STATUS_CODES[status] } };
}

async function buildStationsResponse(query: unknown): Promise<ProviderResponse> {
  const parsed = v.safeParse(stationsQuerySchema, query);
  if (!parsed.success) return buildApiError(400, v.summarize(parsed.issues));
  const stations = await listStationRows();
  return { status: 200, body: { count: stations.length, units: null, stations, self: null } };
}

async function buildPredictionsResponse(
  query: unknown,
  state: ControlState,
): Promise<ProviderResponse> {
  const parsed = v.safeParse(predictionsQuerySchema, query);
  if (!parsed.success) return buildApiError(400, v.summarize(parsed.issues));

  const { station, datum, interval, begin_date: startTime, range: rangeHours } = parsed.output;
  const isExtremes = interval === "hilo";
  state.callCounts[isExtremes ? "extremes" : "curve"]++;

  const { fault } = state.noaa;
  if (fault === "errorAs200" || (fault === "missingCurve" && !isExtremes)) {
    return buildApiError(200, NO_PREDICTIONS_MESSAGE);
  }
  const predictions = await listPredictionRows({
    stationId: station,
    datum,
    start: new Date(startTime),
    end: new Date(startTime + rangeHours * HOUR_MS),
    isExtremes,
  });
  if (predictions.length === 0) return buildApiError(200, NO_PREDICTIONS_MESSAGE);
  return { status: 200, body: { predictions } };
}

export function addNoaaRoutes(app: FastifyInstance, state: ControlState): void {
  function sendNoaaResponse(reply: FastifyReply, response: ProviderResponse) {
    return sendResponse(reply.headers(CORS_HEADERS), response, state.noaa, buildGatewayError);
  }

  app.get(STATIONS_PATH, async (request, reply) => {
    state.callCounts.stations++;
    return sendNoaaResponse(reply, await buildStationsResponse(request.query));
  });

  app.get(PREDICTIONS_PATH, async (request, reply) =>
    sendNoaaResponse(reply, await buildPredictionsResponse(request.query, state)),
  );
}
