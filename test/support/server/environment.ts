import { LOOPBACK_HOST } from "@/dev/launcher/settings";
import {
  buildWeatherKitEnvironment,
  type WeatherKitEndpoint,
} from "@/dev/providers/weatherKitEnvironment";

/** Returns the environment of a server on a free loopback port that calls `endpoint`. */
export function buildEnvironment(endpoint: WeatherKitEndpoint) {
  return { HOST: LOOPBACK_HOST, PORT: "0", ...buildWeatherKitEnvironment(endpoint) };
}
