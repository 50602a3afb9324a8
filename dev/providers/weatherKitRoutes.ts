import { STATUS_CODES } from "node:http";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { IANAZone } from "luxon";
import * as v from "valibot";
import { latitudeSchema, longitudeSchema, timestampSchema } from "@/almanac/fields";
import { DAY_MS } from "@/utils/time";
import { getBackendNow, type ControlState } from "./controls";
import { sendResponse, type ProviderResponse } from "./response";
import type { WeatherKitAuth } from "./weatherKitAuth";
import {
  buildCurrentWeather,
  buildDailyForecast,
  buildHourlyForecast,
  DAY_COUNT,
  formatTimestamp,
  type DataSetRequest,
} from "./weatherKitDataSets";
import { sampleWeather } from "./weatherModel";

const LEGAL_PATH = "/sample-weather";
const LEGAL_TEXT = "Sample weather is generated for development. It is not a forecast.";

const DATA_SETS = [
  { name: "currentWeather", omittingFault: "missingCurrent", build: buildCurrentWeather },
  { name: "forecastDaily", omittingFault: "missingDaily", build: buildDailyForecast },
  { name: "forecastHourly", omittingFault: "missingHourly", build: buildHourlyForecast },
];

const instantSchema = v.pipe(timestampSchema, v.transform(Date.parse));

const weatherRequestSchema = v.object({
  params: v.object({
    lat: v.pipe(v.string(), v.transform(Number), latitudeSchema),
    lon: v.pipe(v.string(), v.transform(Number), longitudeSchema),
  }),
  query: v.object({
    dataSets: v.string(),
    timezone: v.pipe(
      v.string(),
      v.check((timezone) => IANAZone.create(timezone).isValid),
    ),
    hourlyStart: v.optional(instantSchema),
    hourlyEnd: v.optional(instantSchema),
  }),
});

function buildErrorResponse(request: FastifyRequest, status: number): ProviderResponse {
  if (status === 401) return { status, body: { reason: "NOT_ENABLED" } };
  const body = {
    timestamp: formatTimestamp(Date.now()),
    status,
    error: STATUS_CODES[status],
    message: status === 403 ? "Access Denied" : STATUS_CODES[status],
    path: request.url.split("?")[0],
  };
  return { status, body };
}

function buildWeatherResponse(request: FastifyRequest, state: ControlState): ProviderResponse {
  const parsed = v.safeParse(weatherRequestSchema, request);
  if (!parsed.success) return buildErrorResponse(request, 400);

  const { params: position, query } = parsed.output;
  const { conditionCode, tempC, lifetimeMs, fault } = state.weatherKit;
  const now = getBackendNow(state);
  const { temperature } = sampleWeather(position, now, { conditionCode, tempOffsetC: 0 });
  const hourlyStart = query.hourlyStart ?? now;
  const dataSetRequest: DataSetRequest = {
    observer: { ...position, timezone: query.timezone },
    now,
    currentLifetimeMs: lifetimeMs,
    hourlyStart,
    hourlyEnd: Math.min(query.hourlyEnd ?? Infinity, hourlyStart + DAY_COUNT * DAY_MS),
    overrides: { conditionCode, tempOffsetC: tempC === null ? 0 : tempC - temperature },
    attributionUrl: `http://${request.host}${LEGAL_PATH}`,
  };

  const requestedNames = query.dataSets.split(",");
  const body: Record<string, object> = {};
  for (const { name, omittingFault, build } of DATA_SETS) {
    if (requestedNames.includes(name) && fault !== omittingFault)
      body[name] = build(dataSetRequest);
  }
  return { status: 200, body };
}

export function addWeatherKitRoutes(
  app: FastifyInstance,
  state: ControlState,
  auth: WeatherKitAuth,
): void {
  function sendWeatherKitResponse(reply: FastifyReply, response: ProviderResponse) {
    return sendResponse(reply, response, state.weatherKit, (status) =>
      buildErrorResponse(reply.request, status),
    );
  }

  app.get("/api/v1/weather/:language/:lat/:lon", async (request, reply) => {
    state.callCounts.weather++;
    const response = (await auth.isAuthorized(request.headers.authorization, getBackendNow(state)))
      ? buildWeatherResponse(request, state)
      : buildErrorResponse(request, 401);
    return sendWeatherKitResponse(reply, response);
  });

  // The logo keys are absent, so that sample data never carries Apple's mark.
  app.get("/attribution/:language", (_request, reply) => {
    state.callCounts.attribution++;
    return sendWeatherKitResponse(reply, { status: 200, body: { serviceName: "Sample weather" } });
  });

  app.get(LEGAL_PATH, () => LEGAL_TEXT);
}
