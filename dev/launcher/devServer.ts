import { parseConfig } from "@/server/config";
import type { PlaceIndex } from "@/server/places/placeIndex";
import { startServer, type RunningServer, type ServerOptions } from "@/server/startServer";
import type { Providers } from "../providers/providers";

/** Starts the real server with the stand-in's WeatherKit address, key and clock. */
export function startDevServer(
  providers: Providers,
  placeIndex: PlaceIndex,
  environment: Record<string, string>,
  logger?: ServerOptions["logger"],
): Promise<RunningServer> {
  const { teamId, serviceId, keyId, privateKey } = providers.credentials;
  const config = parseConfig({
    WEATHERKIT_BASE_URL: providers.url,
    WEATHERKIT_TEAM_ID: teamId,
    WEATHERKIT_SERVICE_ID: serviceId,
    WEATHERKIT_KEY_ID: keyId,
    WEATHERKIT_PRIVATE_KEY: privateKey,
    ...environment,
  });
  return startServer({ config, placeIndex, getNow: providers.getNow, logger });
}
