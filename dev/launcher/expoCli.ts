import { spawn, type ChildProcess } from "node:child_process";
import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
export const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, "dev");

/** Runs Expo's CLI in `directory`, with no network access and no display. */
export function spawnExpoCli(
  args: string[],
  directory: string,
  environment: Record<string, string>,
): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: directory,
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      ...environment,
    },
  });
}
