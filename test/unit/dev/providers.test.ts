import { generateKeyPair, importPKCS8, SignJWT } from "jose";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { createControlClient } from "@/dev/providers/controlClient";
import { startProviders } from "@/dev/providers/providers";
import { TOKYO, TROMSO } from "@/test/support/seedPlaces";

const NOW = Date.parse("2027-01-07T22:00:00Z");
const NOW_SECONDS = NOW / 1000;

let providers;

async function signToken({ key = undefined, header = {}, claims = {} } = {}) {
  const { teamId, serviceId, keyId, privateKey } = providers.credentials;
  const issuedAt = Math.floor(providers.getNow() / 1000);
  return new SignJWT({
    iss: teamId,
    sub: serviceId,
    iat: issuedAt,
    exp: issuedAt + 3600,
    ...claims,
  })
    .setProtectedHeader({ alg: "ES256", kid: keyId, id: `${teamId}.${serviceId}`, ...header })
    .sign(key ?? (await importPKCS8(privateKey, "ES256")));
}

function requestWeather({ lat, lon, timezone }, token) {
  const query = `dataSets=currentWeather,forecastDaily,forecastHourly&timezone=${timezone}`;
  return fetch(`${providers.url}/api/v1/weather/en/${lat}/${lon}?${query}`, {
    headers: { Authorization: `Bearer ${token}` },
  });
}

async function fetchWeather(observer = TOKYO) {
  return (await requestWeather(observer, await signToken())).json();
}

beforeAll(async () => {
  providers = await startProviders();
});
beforeEach(() => {
  providers.reset();
  providers.updateControls({ now: NOW });
});
afterAll(() => providers.close());

describe("the WeatherKit stand-in's token check", () => {
  test("rejects a token signed with another key", async () => {
    const token = await signToken({ key: (await generateKeyPair("ES256")).privateKey });
    expect((await requestWeather(TOKYO, token)).status).toBe(401);
  });

  test.each([
    ["that has expired", { claims: { exp: NOW_SECONDS - 1 } }],
    ["issued in the future", { claims: { iat: NOW_SECONDS + 600 } }],
    ["with another subject", { claims: { sub: "other" } }],
    ["with no id header", { header: { id: undefined } }],
  ])("rejects a token %s", async (_description, overrides) => {
    expect((await requestWeather(TOKYO, await signToken(overrides))).status).toBe(401);
  });
});

describe("the WeatherKit stand-in's weather", () => {
  test("starts each day at local midnight", async () => {
    const { forecastDaily } = await fetchWeather();
    expect(forecastDaily.days[0].forecastStart).toBe("2027-01-07T15:00:00Z");
  });

  test("keeps the current temperature within today's range", async () => {
    const { currentWeather, forecastDaily } = await fetchWeather();
    expect(currentWeather.temperature).toBeGreaterThanOrEqual(forecastDaily.days[0].temperatureMin);
    expect(currentWeather.temperature).toBeLessThanOrEqual(forecastDaily.days[0].temperatureMax);
  });

  test("changes by less than 2 °C from hour to hour", async () => {
    const { hours } = (await fetchWeather()).forecastHourly;
    const changesC = hours
      .slice(1)
      .map((hour, index) => Math.abs(hour.temperature - hours[index].temperature));
    expect(Math.max(...changesC)).toBeLessThan(2);
  });

  test("matches its earlier forecast when that hour arrives", async () => {
    const hour = (await fetchWeather()).forecastHourly.hours[30];
    providers.updateControls({ now: Date.parse(hour.forecastStart) });
    expect((await fetchWeather()).currentWeather.temperature).toBeCloseTo(hour.temperature, 1);
  });

  test("is warmer in January in the southern hemisphere", async () => {
    const north = await fetchWeather(TOKYO);
    const south = await fetchWeather({ ...TOKYO, lat: -TOKYO.lat });
    expect(south.currentWeather.temperature).toBeGreaterThan(north.currentWeather.temperature);
  });

  test("omits the sunrise in polar night", async () => {
    expect((await fetchWeather(TROMSO)).forecastDaily.days[0]).not.toHaveProperty("sunrise");
  });
});

describe("the NOAA stand-in", () => {
  test("refuses the curve of a subordinate station with HTTP 200", async () => {
    const query =
      "product=predictions&station=8533941&begin_date=20270106&range=24&datum=MLLW" +
      "&time_zone=gmt&units=metric&format=json";
    const response = await fetch(`${providers.url}/api/prod/datagetter?${query}`);
    expect(response.status).toBe(200);
    expect((await response.json()).error.message).toContain("No Predictions data");
  });
});

describe("the control routes", () => {
  test("force the current condition and temperature", async () => {
    await createControlClient(providers.url).updateControls({
      weatherKit: { conditionCode: "Snow", tempC: -3 },
    });
    expect((await fetchWeather()).currentWeather).toMatchObject({
      conditionCode: "Snow",
      temperature: -3,
    });
  });

  test("omit one data set", async () => {
    await createControlClient(providers.url).updateControls({
      weatherKit: { fault: "missingDaily" },
    });
    expect(Object.keys(await fetchWeather())).toEqual(["currentWeather", "forecastHourly"]);
  });

  test("reject an unknown fault", async () => {
    const update = createControlClient(providers.url).updateControls({
      noaa: { fault: "unknown" },
    });
    await expect(update).rejects.toMatchObject({ status: 400 });
  });
});
