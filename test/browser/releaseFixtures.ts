import { startProviders } from "@/dev/providers/providers";
import { createAppDriver } from "../support/browser/appDriver";
import { startFileServer } from "../support/browser/fileServer";
import { APP_ORIGIN } from "../support/browser/origins";
import { buildEnvironment } from "../support/server/environment";
import { buildReleaseServer, startReleaseServer } from "../support/server/releaseServer";
import { test } from "./fixtures";

/** Returns a `test` whose server is the built one, in its own process and on the system clock. */
export function extendWithReleaseServer(prepareExport: () => Promise<string>) {
  return test.extend({
    backend: [
      // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
      async ({}, provideFixture) => {
        const appUrl = await startFileServer(await prepareExport());
        const providers = await startProviders();
        buildReleaseServer();
        const environment = { ...buildEnvironment(providers), CORS_ORIGINS: APP_ORIGIN };
        const server = await startReleaseServer(environment);
        const urls = { appUrl, serverUrl: server.url, providersUrl: providers.url };
        await provideFixture({
          ...urls,
          updateControls: providers.updateControls,
          getServerLog: server.getOutput,
        });
        await server.stop();
        await providers.close();
      },
      { scope: "worker", timeout: 600_000 },
    ],
    app: ({ page, backend }, provideFixture) => provideFixture(createAppDriver(page, backend)),
  });
}
