// `npm run dev`: the provider stand-ins, the real server, and Metro on the dev entry.
import { setTimeout as sleep } from "node:timers/promises";
import { loadPlaceIndex } from "@/server/places/placeIndex";
import { startProviders } from "../providers/providers";
import { startDevServer } from "./devServer";
import { DEV_DIRECTORY, spawnExpoCli } from "./expoCli";
import { assertPortsAvailable } from "./ports";
import { LOOPBACK_HOST, parseSettings, type Settings } from "./settings";

const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 250;

/** Metro and this process exit together, whichever exits first. */
function startMetro(settings: Settings, serverUrl: string, providersUrl: string): void {
  const hostType = [LOOPBACK_HOST, "localhost"].includes(settings.host) ? "localhost" : "lan";
  const args = ["start", "--host", hostType, "--port", String(settings["app-port"])];
  const metro = spawnExpoCli(args, DEV_DIRECTORY, {
    REACT_NATIVE_PACKAGER_HOSTNAME: settings.host,
    // Otherwise the page loads, then stays black while Metro compiles the lazy entry.
    EXPO_NO_METRO_LAZY: "1",
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    EXPO_PUBLIC_NOAA_URL: providersUrl,
  });
  metro.on("exit", (exitCode) => process.exit(exitCode ?? 1));
  process.on("exit", () => metro.kill());
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit(0));
}

async function waitUntilReady(url: string): Promise<void> {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (!signal.aborted) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not respond within ${START_TIMEOUT_MS} ms.`);
}

async function main(): Promise<void> {
  const settings = parseSettings(process.argv.slice(2));
  await assertPortsAvailable(settings);

  const { host } = settings;
  const appUrl = `http://${host}:${settings["app-port"]}`;
  const serverUrl = `http://${host}:${settings["server-port"]}`;
  const providers = await startProviders({ host, port: settings["providers-port"] });
  // Otherwise the server's cache would hide a change made in the workbench for five minutes.
  providers.updateControls({ weatherKit: { lifetimeMs: 0 } });
  startMetro(settings, serverUrl, providers.url);
  const serverEnvironment = { HOST: host, PORT: String(settings["server-port"]) };
  await startDevServer(providers, await loadPlaceIndex(), serverEnvironment);
  await Promise.all([waitUntilReady(appUrl), waitUntilReady(`${serverUrl}/health`)]);

  console.log(`
Ebbsky is running, with sample weather. Press Ctrl-C to stop.

  App        ${appUrl}
  Workbench  ${appUrl}/workbench
  Server     ${serverUrl}
  Stand-ins  ${providers.url}

The first page load compiles the app, which can take a minute.
`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
