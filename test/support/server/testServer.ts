import { create as createClient } from "axios";
import { onTestFinished } from "vitest";
import { startProviders } from "@/dev/providers/providers";
import { parseConfig } from "@/server/config";
import type { PlaceIndex } from "@/server/places/placeIndex";
import { startServer } from "@/server/startServer";
import { buildEnvironment } from "./environment";

export const NEWPORT_WEATHER_PATH = "/v1/weather?lat=44.64&lon=-124.05";
export const DENVER_WEATHER_PATH = "/v1/weather?lat=39.74&lon=-104.98";

const START_TIME = Date.parse("2027-01-07T20:10:00Z");
// The real index takes seconds to load, and only the place routes read it.
const UNLOADED_PLACE_INDEX = {} as PlaceIndex;

/** Starts the server and the provider stand-ins, and stops both when the test finishes. */
export async function startTestServer({
  environment = {},
  placeIndex = UNLOADED_PLACE_INDEX,
} = {}) {
  const providers = await startProviders();
  providers.updateControls({ now: START_TIME });

  const logLines: string[] = [];
  const appendLine = (line: string) => void logLines.push(line);
  const server = await startServer({
    config: parseConfig({ ...buildEnvironment(providers), ...environment }),
    placeIndex,
    getNow: providers.getNow,
    logger: { log: appendLine, warn: appendLine, error: appendLine },
  });
  onTestFinished(async () => {
    await providers.close();
    await server.close();
  });

  return {
    client: createClient({ baseURL: server.url, validateStatus: null }),
    providers,
    logLines,
    advanceClock: (durationMs: number) =>
      providers.updateControls({ now: providers.getNow() + durationMs }),
    getWeatherCallCount: () => providers.getState().callCounts.weather,
  };
}
