import type { TideCurve } from "@/almanac/tides/report";
import type { TideStation } from "@/almanac/tides/station";
import { DAY_MS, getAgeMs, MINUTE_MS, toZonedDateTime } from "@/utils/time";
import type { TideSource } from "../tideSource";
import { fetchJson, hasErrorStatus } from "./http";
import { parseCurve, parseExtremes, parseStations } from "./noaaParsers";

const STATIONS_PATH = "/mdapi/prod/webapi/stations.json";
const PREDICTIONS_PATH = "/api/prod/datagetter";
// Seven days from today, plus yesterday, so that an extreme always precedes the present.
const RANGE_HOURS = 192;
// The list is 2 MB, which a weak mobile connection cannot load within the default timeout.
const STATIONS_TIMEOUT_MS = MINUTE_MS;
// NOAA throttles an address with HTTP 403, and further requests prolong the block.
const THROTTLE_PAUSE_MS = MINUTE_MS;

export function createNoaaTideSource(baseUrl: string): TideSource {
  let lastThrottleTime = -Infinity;

  async function sendRequest(path: string, params: object, timeoutMs?: number) {
    if (getAgeMs(lastThrottleTime, Date.now()) < THROTTLE_PAUSE_MS) {
      throw new Error(`NOAA requests are paused for ${THROTTLE_PAUSE_MS} ms after HTTP 403`);
    }
    try {
      return await fetchJson(baseUrl, path, params, { timeoutMs });
    } catch (error) {
      if (hasErrorStatus(error, 403)) lastThrottleTime = Date.now();
      throw error;
    }
  }

  /** Without `interval`, NOAA sends the 6-minute curve. */
  function requestPredictions(station: TideStation, now: number, interval?: "hilo") {
    return sendRequest(PREDICTIONS_PATH, {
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
      const params = { type: "tidepredictions" };
      return parseStations(await sendRequest(STATIONS_PATH, params, STATIONS_TIMEOUT_MS));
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
