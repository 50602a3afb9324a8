// The child process of `startBackend`. Any IPC message requests a reset; each reply is the URLs.
import { startDevServer } from "@/dev/launcher/devServer";
import { LOOPBACK_HOST } from "@/dev/launcher/settings";
import { startProviders } from "@/dev/providers/providers";
import { loadPlaceIndex } from "@/server/places/placeIndex";
import { startFileServer } from "./fileServer";

// Warnings are the provider failures that tests cause.
const ERROR_LOGGER = { log() {}, warn() {}, error: console.error };

async function main(exportDirectory: string) {
  process.on("disconnect", () => process.exit());
  const appUrl = await startFileServer(exportDirectory);
  const providers = await startProviders();
  const placeIndex = await loadPlaceIndex();

  function startServerOnPort(port: number) {
    const environment = { HOST: LOOPBACK_HOST, PORT: String(port) };
    return startDevServer(providers, placeIndex, environment, ERROR_LOGGER);
  }

  let server = await startServerOnPort(0);
  const urls = { appUrl, serverUrl: server.url, providersUrl: providers.url };
  process.on("message", async () => {
    providers.closeConnections();
    await server.close();
    server = await startServerOnPort(server.port);
    providers.reset();
    process.send?.(urls);
  });
  process.send?.(urls);
}

void main(process.argv[2]!);
