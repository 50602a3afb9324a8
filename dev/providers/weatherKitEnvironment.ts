import type { Providers } from "./providers";

export type WeatherKitEndpoint = Pick<Providers, "url" | "credentials">;

/** Returns the environment variables with which the server calls the WeatherKit stand-in. */
export function buildWeatherKitEnvironment({ url, credentials }: WeatherKitEndpoint) {
  return {
    WEATHERKIT_BASE_URL: url,
    WEATHERKIT_TEAM_ID: credentials.teamId,
    WEATHERKIT_SERVICE_ID: credentials.serviceId,
    WEATHERKIT_KEY_ID: credentials.keyId,
    WEATHERKIT_PRIVATE_KEY: credentials.privateKey,
  };
}
