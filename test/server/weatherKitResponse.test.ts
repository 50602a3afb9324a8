import { describe, expect, it } from "vitest";
import {
  parseAttributionResponse,
  parseWeatherResponse,
} from "@/server/weather/weatherKitResponse";
import { DAY_MS, HOUR_MS } from "@/utils/time";

const TIMEZONE = "Asia/Tokyo";
// 07:20 on 8 January in Tokyo. Both forecasts start at the previous day's midnight.
const AS_OF = "2027-01-07T22:20:00Z";
const FORECAST_START = Date.parse("2027-01-06T15:00:00Z");
const CURRENT_HOUR_INDEX = 31;
const READING = { conditionCode: "Rain", temperature: 8.5, humidity: 0.8, windSpeed: 12 };

function formatOffset(offsetMs: number) {
  return new Date(FORECAST_START + offsetMs).toISOString();
}

function buildBody({ current = {}, metadata = {}, day = {}, hourCount = 100 } = {}) {
  const hours = Array.from({ length: hourCount }, (_, index) => ({
    ...READING,
    forecastStart: formatOffset(index * HOUR_MS),
    precipitationChance: index / 100,
  }));
  const days = Array.from({ length: 10 }, (_, index) => ({
    forecastStart: formatOffset(index * DAY_MS),
    forecastEnd: formatOffset((index + 1) * DAY_MS),
    conditionCode: "Cloudy",
    temperatureMax: 10,
    temperatureMin: 0,
    precipitationChance: 0.57,
    moonPhase: "new",
    ...day,
  }));
  return {
    currentWeather: { ...READING, asOf: AS_OF, metadata, ...current },
    forecastHourly: { hours },
    forecastDaily: { days },
  };
}

function parseBody(overrides = {}) {
  return parseWeatherResponse(buildBody(overrides), TIMEZONE);
}

describe("parseWeatherResponse", () => {
  it("converts the current weather, with the present hour's precipitation chance", () => {
    expect(parseBody({ current: { windDirection: 0 } }).current).toEqual({
      tempC: 8.5,
      conditionCode: "Rain",
      windKph: 12,
      windDirDeg: 0,
      humidityPct: 80,
      precipChancePct: CURRENT_HOUR_INDEX,
      fetchedAt: "2027-01-07T22:20:00.000Z",
      timezone: TIMEZONE,
    });
  });

  it("keeps 48 hours, starting with the one that contains asOf", () => {
    const { hourly } = parseBody();
    expect(hourly).toHaveLength(48);
    expect(hourly[0]?.time).toBe("2027-01-07T22:00:00.000Z");
  });

  it("keeps 7 days, starting with the local date of asOf", () => {
    const dates = parseBody().daily.map(({ date }) => date.slice(5));
    expect(dates).toEqual(["01-08", "01-09", "01-10", "01-11", "01-12", "01-13", "01-14"]);
  });

  it("dates a day correctly when it starts an hour before the zone's midnight", () => {
    expect(parseWeatherResponse(buildBody(), "Asia/Shanghai").daily[0]?.date).toBe("2027-01-08");
  });

  it("converts a chance of 0.57 to 57%", () => {
    expect(parseBody().daily[0]?.precipChancePct).toBe(57);
  });

  it("gives an absent wind direction as null", () => {
    expect(parseBody().current.windDirDeg).toBeNull();
  });

  it("keeps a sunrise that has no sunset", () => {
    const { daily } = parseBody({ day: { sunrise: "2027-01-07T21:51:00Z" } });
    expect(daily[0]).toMatchObject({ sunrise: "2027-01-07T21:51:00.000Z", sunset: null });
  });

  it("computes the moon's phase as a number", () => {
    // The moon is new on 7 January and reaches its first quarter on the 15th.
    expect(parseBody().daily[6]?.moonPhase).toBeCloseTo(0.2, 1);
  });

  it("passes an unknown condition code through", () => {
    const { daily } = parseBody({ day: { conditionCode: "SomethingNew" } });
    expect(daily[2]?.conditionCode).toBe("SomethingNew");
  });

  it("expires five minutes after asOf when the metadata has no expireTime", () => {
    expect(parseBody().expiresAt).toBe(Date.parse("2027-01-07T22:25:00Z"));
  });

  it.each([undefined, "javascript:void(0)"])("replaces the legal link %s with Apple's", (url) => {
    const { legalUrl } = parseBody({ metadata: { attributionURL: url } });
    expect(legalUrl).toBe("https://developer.apple.com/weatherkit/data-source-attribution/");
  });

  it("names an invalid field for the log", () => {
    const logDetail = expect.stringContaining("currentWeather.temperature");
    expect(() => parseBody({ current: { temperature: "8.5" } })).toThrow(
      expect.objectContaining({ status: 502, logDetail }),
    );
  });

  it("rejects a forecast that ends before asOf", () => {
    expect(() => parseBody({ hourCount: CURRENT_HOUR_INDEX })).toThrow(
      expect.objectContaining({ status: 502 }),
    );
  });

  it("rejects a data set marked temporarilyUnavailable", () => {
    expect(() => parseBody({ metadata: { temporarilyUnavailable: true } })).toThrow(
      expect.objectContaining({ status: 503 }),
    );
  });
});

describe("parseAttributionResponse", () => {
  it("appends the white mark's path to the base URL", () => {
    const body = {
      serviceName: "Example",
      "logoDark@3x": "/white.png",
      "logoLight@3x": "/black.png",
    };
    expect(parseAttributionResponse(body, "https://weather.example")).toEqual({
      serviceName: "Example",
      logoUrl: "https://weather.example/white.png",
    });
  });
});
