import { create as createHttpClient } from "axios";
import type { TideCurve } from "@/almanac/tides/report";
import type { TideStation } from "@/almanac/tides/station";
import { DAY_MS, toZonedDateTime } from "@/utils/time";
import { parseCurve, parseExtremes, parseStations } from "./noaaParsers";

export const NOAA_URL = "https://api.tidesandcurrents.noaa.gov";

const TIMEOUT_MS = 10_000;
// Seven days from today, plus yesterday, so that an extreme always precedes the present.
const RANGE_HOURS = 192;

export function createNoaaTideSource(baseUrl: string) {
  const client = createHttpClient({ baseURL: baseUrl, timeout: TIMEOUT_MS });

  /** Without `interval`, NOAA sends the 6-minute curve. */
  async function requestPredictions(station: TideStation, now: number, interval?: "hilo") {
    const response = await client.get<unknown>("/api/prod/datagetter", {
      params: {
        product: "predictions",
        station: station.id,
        begin_date: toZonedDateTime(now - DAY_MS, "utc").toFormat("yyyyMMdd"),
        range: RANGE_HOURS,
        datum: "MLLW",
        interval,
        // Local time ("lst_ldt") is ambiguous for an hour when daylight saving time ends.
        time_zone: "gmt",
        units: "metric",
        format: "json",
        application: "Ebbsky",
      },
    });
    return response.data;
  }

  async function fetchCurve(station: TideStation, now: number): Promise<TideCurve | null> {
    if (station.type === "subordinate") return null;
    try {
      return parseCurve(await requestPredictions(station, now));
    } catch {
      // The curve is optional: without it, heights are interpolated between the extremes.
      return null;
    }
  }

  return {
    async fetchStations() {
      const response = await client.get<unknown>("/mdapi/prod/webapi/stations.json", {
        params: { type: "tidepredictions" },
      });
      return parseStations(response.data);
    },
    async fetchPredictions(station: TideStation, now: number) {
      const [extremesBody, curve] = await Promise.all([
        requestPredictions(station, now, "hilo"),
        fetchCurve(station, now),
      ]);
      return { extremes: parseExtremes(extremesBody), curve };
    },
  };
}
