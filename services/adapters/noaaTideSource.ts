import type { TideCurve } from "@/almanac/tides/report";
import type { TideStation } from "@/almanac/tides/station";
import { DAY_MS, toZonedDateTime } from "@/utils/time";
import type { TideSource } from "../tideSource";
import { fetchJson } from "./http";
import { parseCurve, parseExtremes, parseStations } from "./noaaParsers";

const STATIONS_PATH = "/mdapi/prod/webapi/stations.json";
const PREDICTIONS_PATH = "/api/prod/datagetter";
// Seven days from today, plus yesterday, so that an extreme always precedes the present.
const RANGE_HOURS = 192;

export function createNoaaTideSource(baseUrl: string): TideSource {
  /** Without `interval`, NOAA sends the 6-minute curve. */
  function requestPredictions(station: TideStation, now: number, interval?: "hilo") {
    return fetchJson(baseUrl, PREDICTIONS_PATH, {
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
    });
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
      return parseStations(await fetchJson(baseUrl, STATIONS_PATH, { type: "tidepredictions" }));
    },

    async fetchPredictions(station, now) {
      const [extremesBody, curve] = await Promise.all([
        requestPredictions(station, now, "hilo"),
        fetchCurve(station, now),
      ]);
      return { extremes: parseExtremes(extremesBody), curve };
    },
  };
}
