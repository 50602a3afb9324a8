import { parseConfig } from "@/server/config";
import type { PlaceIndex } from "@/server/places/placeIndex";
import { startServer, type RunningServer, type ServerOptions } from "@/server/startServer";
import type { Providers } from "../providers/providers";
import { buildWeatherKitEnvironment } from "../providers/weatherKitEnvironment";

/** Starts the real server with the stand-in's WeatherKit address, key and clock. */
export function startDevServer(
  providers: Providers,
  placeIndex: PlaceIndex,
  environment: Record<string, string>,
  logger?: ServerOptions["logger"],
): Promise<RunningServer> {
  const config = parseConfig({ ...buildWeatherKitEnvironment(providers), ...environment });
  return startServer({ config, placeIndex, getNow: providers.getNow, logger });
}
