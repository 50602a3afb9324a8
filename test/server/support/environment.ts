import type { Providers } from "@/dev/providers/providers";

/** Returns the settings of a server on a free loopback port that calls `providers`. */
export function buildEnvironment({ url, credentials }: Pick<Providers, "url" | "credentials">) {
  return {
    HOST: "127.0.0.1",
    PORT: "0",
    WEATHERKIT_BASE_URL: url,
    WEATHERKIT_TEAM_ID: credentials.teamId,
    WEATHERKIT_SERVICE_ID: credentials.serviceId,
    WEATHERKIT_KEY_ID: credentials.keyId,
    WEATHERKIT_PRIVATE_KEY: credentials.privateKey,
  };
}
