import * as v from "valibot";
import { describe, expect, it } from "vitest";
import { weatherReportSchema } from "@/almanac/weather/report";
import {
  DENVER_WEATHER_PATH,
  NEWPORT_WEATHER_PATH,
  startTestServer,
} from "@/test/support/server/testServer";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/time";

describe("GET /v1/weather", () => {
  it("returns a report of 48 hours and 7 days that the app's schema accepts", async () => {
    const { client } = await startTestServer();
    const report = v.parse(weatherReportSchema, (await client.get(NEWPORT_WEATHER_PATH)).data);
    expect([report.hourly.length, report.daily.length]).toEqual([48, 7]);
  });

  it("takes the attribution from the provider", async () => {
    const { client, providers } = await startTestServer();
    expect((await client.get(NEWPORT_WEATHER_PATH)).data.attribution).toEqual({
      serviceName: "Sample weather",
      legalUrl: expect.stringContaining(providers.url),
      logoUrl: null,
    });
  });

  it.each([
    ["America/Phoenix", 32.69, -114.63],
    ["Pacific/Apia", -13.83, -171.76],
    ["Europe/Oslo", 69.65, 18.96],
    ["Etc/GMT+9", 30, -140],
  ])("finds the zone %s from the coordinates", async (timezone, lat, lon) => {
    const { client } = await startTestServer();
    const { data } = await client.get("/v1/weather", { params: { lat, lon } });
    expect(data.current.timezone).toBe(timezone);
  });

  it.each(["lat=90&lon=180", "lat=-90&lon=-180", "lat=0&lon=0", "lat=-0.001&lon=+5.5"])(
    "accepts %s",
    async (query) => {
      const { client } = await startTestServer();
      expect((await client.get(`/v1/weather?${query}`)).status).toBe(200);
    },
  );

  it.each([
    ["lon=1", "lat: Required parameter is missing."],
    ["lat=&lon=1", "lat: Expected one decimal number from -90 to 90."],
    ["lat=90.1&lon=1", "lat: Expected one decimal number from -90 to 90."],
    ["lat=1&lat=2&lon=1", "lat: Expected one decimal number from -90 to 90."],
    ["lat=1&lon=NaN", "lon: Expected one decimal number from -180 to 180."],
    ["lat=1&lon=0x10", "lon: Expected one decimal number from -180 to 180."],
    ["lat=1&lon=-181", "lon: Expected one decimal number from -180 to 180."],
  ])("rejects %s with the cause", async (query, message) => {
    const { client } = await startTestServer();
    expect(await client.get(`/v1/weather?${query}`)).toMatchObject({
      status: 400,
      data: { message },
    });
  });
});

describe("weather cache", () => {
  it("shares an entry among coordinates that round to the same values", async () => {
    const { client, getWeatherCallCount } = await startTestServer();
    await client.get("/v1/weather?lat=44.6368&lon=-124.0535");
    await client.get("/v1/weather?lat=44.64&lon=-124.050");
    expect(getWeatherCallCount()).toBe(1);
  });

  it("makes one call for simultaneous requests", async () => {
    const { client, providers, getWeatherCallCount } = await startTestServer();
    providers.updateControls({ weatherKit: { delayMs: 200 } });
    const responses = await Promise.all(
      Array.from({ length: 50 }, () => client.get(NEWPORT_WEATHER_PATH)),
    );
    expect(responses.map(({ status }) => status)).toEqual(Array(50).fill(200));
    expect(getWeatherCallCount()).toBe(1);
  });

  it.each([
    { lifetimeMinutes: 2, elapsedMinutes: 1, expectedCallCount: 1 },
    { lifetimeMinutes: 2, elapsedMinutes: 2.1, expectedCallCount: 2 },
    { lifetimeMinutes: 60, elapsedMinutes: 5.1, expectedCallCount: 2 },
    { lifetimeMinutes: 0, elapsedMinutes: 0.1, expectedCallCount: 2 },
    { lifetimeMinutes: 5, elapsedMinutes: -10, expectedCallCount: 2 },
  ])(
    "has made $expectedCallCount call(s) $elapsedMinutes min after a report valid for $lifetimeMinutes min",
    async ({ lifetimeMinutes, elapsedMinutes, expectedCallCount }) => {
      const { client, providers, advanceClock, getWeatherCallCount } = await startTestServer();
      providers.updateControls({ weatherKit: { lifetimeMs: lifetimeMinutes * MINUTE_MS } });
      await client.get(NEWPORT_WEATHER_PATH);
      advanceClock(elapsedMinutes * MINUTE_MS);
      await client.get(NEWPORT_WEATHER_PATH);
      expect(getWeatherCallCount()).toBe(expectedCallCount);
    },
  );

  it("requests the attribution once for all places", async () => {
    const { client, providers } = await startTestServer();
    await client.get(NEWPORT_WEATHER_PATH);
    await client.get(DENVER_WEATHER_PATH);
    expect(providers.getState().callCounts.attribution).toBe(1);
  });
});

describe("WeatherKit token", () => {
  it.each([
    ["it has expired", 2 * HOUR_MS],
    ["the clock is set back", -DAY_MS],
  ])("is renewed after %s", async (_cause, clockChangeMs) => {
    const { client, advanceClock } = await startTestServer();
    await client.get(NEWPORT_WEATHER_PATH);
    advanceClock(clockChangeMs);
    expect((await client.get(DENVER_WEATHER_PATH)).status).toBe(200);
  });
});
