import { describe, expect, it, onTestFinished, vi } from "vitest";
import { ProviderError } from "@/server/http/providerError";
import { WeatherKitClient } from "@/server/weather/weatherKit.client";
import {
  DENVER_WEATHER_PATH,
  NEWPORT_WEATHER_PATH,
  startTestServer,
} from "@/test/support/server/testServer";
import { DAY_MS, MINUTE_MS } from "@/utils/time";

const FAILED = { statusCode: 502, message: "The weather provider request failed." };
const UNAVAILABLE = { statusCode: 503, message: "Weather is temporarily unavailable." };

describe("a weather request that fails", () => {
  it.each([
    ["reset", FAILED, "request failed with code ECONNRESET"],
    ["401", FAILED, "returned HTTP 401 (NOT_ENABLED)"],
    ["403", FAILED, "returned HTTP 403"],
    ["429", UNAVAILABLE, "returned HTTP 429"],
    ["500", FAILED, "returned HTTP 500"],
    ["html", FAILED, "response is not a JSON object"],
    ["truncated", FAILED, "response is not a JSON object"],
    ["missingCurrent", FAILED, "response has a missing or invalid currentWeather"],
    ["missingHourly", FAILED, "response has a missing or invalid forecastHourly"],
    ["missingDaily", FAILED, "response has a missing or invalid forecastDaily"],
  ] as const)(
    "reports the fault %s to the log and not to the client",
    async (fault, body, cause) => {
      const { client, providers, logLines } = await startTestServer();
      providers.updateControls({ weatherKit: { fault } });
      const { status, data } = await client.get(NEWPORT_WEATHER_PATH);
      expect({ status, data }).toEqual({ status: body.statusCode, data: body });
      expect(logLines).toEqual([`Responded ${body.statusCode}: WeatherKit ${cause}`]);
    },
  );

  it("returns 504 when the provider exceeds the timeout", async () => {
    const { client, providers } = await startTestServer({
      environment: { WEATHERKIT_TIMEOUT_MS: "100" },
    });
    providers.updateControls({ weatherKit: { delayMs: 11_000 } });
    expect((await client.get(NEWPORT_WEATHER_PATH)).status).toBe(504);
  });

  it("returns 502 when the connection is refused", async () => {
    const { client, providers } = await startTestServer();
    await providers.close();
    expect((await client.get(NEWPORT_WEATHER_PATH)).data).toEqual(FAILED);
  });

  it("returns 502 when the provider rejects the credentials", async () => {
    const { client } = await startTestServer({ environment: { WEATHERKIT_KEY_ID: "WRONGKEY00" } });
    expect((await client.get(NEWPORT_WEATHER_PATH)).data).toEqual(FAILED);
  });

  it("is not cached", async () => {
    const { client, providers } = await startTestServer();
    providers.updateControls({ weatherKit: { fault: "500" } });
    await client.get(NEWPORT_WEATHER_PATH);
    providers.updateControls({ weatherKit: { fault: null } });
    expect((await client.get(NEWPORT_WEATHER_PATH)).status).toBe(200);
  });

  it("does not fall back to an expired report", async () => {
    const { client, providers, advanceClock } = await startTestServer();
    await client.get(NEWPORT_WEATHER_PATH);
    advanceClock(6 * MINUTE_MS);
    providers.updateControls({ weatherKit: { fault: "500" } });
    const first = await client.get(NEWPORT_WEATHER_PATH);
    const second = await client.get(NEWPORT_WEATHER_PATH);
    expect([first.status, second.status]).toEqual([502, 502]);
  });
});

describe("an attribution request that fails", () => {
  function failNextAttributionRequest() {
    const spy = vi
      .spyOn(WeatherKitClient.prototype, "fetchBranding")
      .mockRejectedValueOnce(new ProviderError("failed", "WeatherKit returned HTTP 500"));
    onTestFinished(() => spy.mockRestore());
  }

  it("leaves the weather available, with Apple's name and no logo", async () => {
    const { client } = await startTestServer();
    failNextAttributionRequest();
    const { data } = await client.get(NEWPORT_WEATHER_PATH);
    expect(data.attribution).toMatchObject({ serviceName: "Apple Weather", logoUrl: null });
  });

  it("is retried after a minute", async () => {
    const { client, advanceClock } = await startTestServer();
    failNextAttributionRequest();
    await client.get(NEWPORT_WEATHER_PATH);
    advanceClock(1.1 * MINUTE_MS);
    expect((await client.get(DENVER_WEATHER_PATH)).data.attribution.serviceName).toBe(
      "Sample weather",
    );
  });

  it("keeps the previous attribution", async () => {
    const { client, advanceClock } = await startTestServer();
    await client.get(NEWPORT_WEATHER_PATH);
    advanceClock(2 * DAY_MS);
    failNextAttributionRequest();
    expect((await client.get(NEWPORT_WEATHER_PATH)).data.attribution.serviceName).toBe(
      "Sample weather",
    );
  });
});
