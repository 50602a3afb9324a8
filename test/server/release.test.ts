import { spawnSync } from "node:child_process";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { type Providers, startProviders } from "@/dev/providers/providers";
import { buildEnvironment } from "@/test/support/server/environment";
import {
  buildReleaseServer,
  SERVER_BUNDLE_PATH,
  startReleaseServer,
} from "@/test/support/server/releaseServer";

describe("the built server", () => {
  let providers: Providers;
  let server: Awaited<ReturnType<typeof startReleaseServer>>;

  async function fetchJson(path: string) {
    return (await fetch(server.url + path)).json();
  }

  beforeAll(async () => {
    buildReleaseServer();
    providers = await startProviders();
    server = await startReleaseServer(buildEnvironment(providers));
  });

  afterAll(async () => {
    await server.stop();
    await providers.close();
  });

  it("serves weather, configured only by its environment", async () => {
    const report = await fetchJson("/v1/weather?lat=44.64&lon=-124.05");
    expect(report.current.timezone).toBe("America/Los_Angeles");
  });

  it("serves place search", async () => {
    const results = await fetchJson("/v1/places?q=Newport,+Oregon");
    expect(results).toMatchObject([{ name: "Newport", region: "Oregon" }]);
  });

  it("logs no coordinates, search text or client addresses", async ({ onTestFinished }) => {
    const startupLength = server.getOutput().length;
    providers.updateControls({ weatherKit: { fault: "403" } });
    onTestFinished(providers.reset);

    await fetchJson("/v1/places?q=Ocracoke");
    await fetchJson("/v1/places?q=Ocracoke&q=Ocracoke");
    await fetchJson("/v1/places/nearest?lat=35.11&lon=-75.98");
    await fetchJson("/v1/unknown?q=Ocracoke");
    await fetchJson("/v1/%E0?q=Ocracoke");
    await fetchJson("/v1/weather?lat=35.11&lon=-75.98");

    await expect.poll(server.getOutput).toContain("HTTP 403");
    expect(server.getOutput().slice(startupLength)).not.toMatch(
      /Ocracoke|35\.11|75\.98|127\.0\.0\.1/,
    );
  });

  it("exits with code 0 on SIGTERM while its cache holds a report", async () => {
    const secondServer = await startReleaseServer(buildEnvironment(providers));
    await fetch(`${secondServer.url}/v1/weather?lat=44.64&lon=-124.05`);
    expect(await secondServer.stop()).toBe(0);
  });

  it("exits with code 1 and names a missing setting", () => {
    const env = { ...process.env, ...buildEnvironment(providers), WEATHERKIT_TEAM_ID: undefined };
    const { status, stderr } = spawnSync(process.execPath, [SERVER_BUNDLE_PATH], { env });
    expect(status).toBe(1);
    expect(stderr.toString()).toContain("WEATHERKIT_TEAM_ID is required");
  });
});
