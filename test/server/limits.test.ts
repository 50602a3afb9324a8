import { describe, expect, it } from "vitest";
import {
  DENVER_WEATHER_PATH,
  NEWPORT_WEATHER_PATH,
  startTestServer,
} from "@/test/support/server/testServer";
import { HOUR_MS } from "@/utils/time";

describe("rate limit", () => {
  const environment = { RATE_LIMIT_PER_MINUTE: "1" };

  it("returns 429 with Retry-After past the limit", async () => {
    const { client } = await startTestServer({ environment });
    await client.get(NEWPORT_WEATHER_PATH);
    const { status, headers } = await client.get(NEWPORT_WEATHER_PATH);
    expect([status, headers["retry-after"]]).toEqual([429, "60"]);
  });

  it("does not apply to /health", async () => {
    const { client } = await startTestServer({ environment });
    await client.get("/health");
    expect((await client.get("/health")).status).toBe(200);
  });

  it.each([
    ["ignores X-Forwarded-For by default", "", 429],
    ["counts each client behind a trusted proxy separately", "127.0.0.0/8", 200],
  ])("%s", async (_behavior, trustedProxies, expectedStatus) => {
    const { client } = await startTestServer({
      environment: { ...environment, TRUSTED_PROXIES: trustedProxies },
    });
    const requestAs = (address: string) =>
      client.get(NEWPORT_WEATHER_PATH, { headers: { "X-Forwarded-For": address } });
    await requestAs("192.0.2.1");
    expect((await requestAs("192.0.2.2")).status).toBe(expectedStatus);
  });
});

describe("daily WeatherKit limit", () => {
  async function startServerAtLimit() {
    const server = await startTestServer({ environment: { WEATHERKIT_DAILY_CALL_LIMIT: "1" } });
    await server.client.get(NEWPORT_WEATHER_PATH);
    return server;
  }

  it("returns 503 without calling WeatherKit", async () => {
    const { client, getWeatherCallCount } = await startServerAtLimit();
    expect((await client.get(DENVER_WEATHER_PATH)).status).toBe(503);
    expect(getWeatherCallCount()).toBe(1);
  });

  it("sets Retry-After to the time until midnight UTC", async () => {
    const { client, providers } = await startServerAtLimit();
    providers.updateControls({ now: Date.parse("2027-01-07T23:00:00Z") });
    const { headers } = await client.get(DENVER_WEATHER_PATH);
    expect(Number(headers["retry-after"])).toBeCloseTo(3600, -2);
  });

  it("still serves cached reports", async () => {
    const { client } = await startServerAtLimit();
    expect((await client.get(NEWPORT_WEATHER_PATH)).status).toBe(200);
  });

  it("resets on the next UTC day", async () => {
    const { client, advanceClock } = await startServerAtLimit();
    advanceClock(4 * HOUR_MS);
    expect((await client.get(DENVER_WEATHER_PATH)).status).toBe(200);
  });
});
