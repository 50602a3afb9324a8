import type { ExpoConfig } from "expo/config";
import releaseAppJson from "../app.json";

// Simulator builds accept any team id. APPLE_TEAM_ID overrides it for a device.
const SIMULATOR_TEAM_ID = "SIMULATOR0";

/** The paths in app.json are relative to the parent directory. */
function rebasePath(_key: string, value: unknown): unknown {
  return typeof value === "string" ? value.replace(/^\.\//, "../") : value;
}

const releaseConfig: ExpoConfig = JSON.parse(JSON.stringify(releaseAppJson.expo), rebasePath);

export default {
  ...releaseConfig,
  ios: { ...releaseConfig.ios, appleTeamId: SIMULATOR_TEAM_ID },
  // The dev entry replaces billing with a stand-in.
  plugins: releaseConfig.plugins?.filter((plugin) => plugin !== "expo-iap"),
} satisfies ExpoConfig;
