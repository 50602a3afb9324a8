// NOAA's stations and predictions, in its wire format, computed offline by Neaps.
import type { Station } from "@neaps/tide-predictor";
import { toZonedDateTime } from "@/utils/time";

export interface PredictionRequest {
  stationId: string;
  datum: string;
  start: Date;
  end: Date;
  /** Highs and lows when true, otherwise the 6-minute curve. */
  isExtremes: boolean;
}

const STATION_ID_PREFIX = "noaa/";
const CURVE_STEP_SECONDS = 360;

function formatRow({ time, level }: { time: Date; level: number }) {
  return {
    t: toZonedDateTime(time.getTime(), "utc").toFormat("yyyy-MM-dd HH:mm"),
    v: level.toFixed(3),
  };
}

// Neaps is imported on first use: it takes about 1 s and 150 MB, and weather needs none of it.

export async function listStationRows(): Promise<object[]> {
  const { allStations } = await import("@neaps/tide-database");
  return allStations
    .filter(({ id, kind }) => id.startsWith(STATION_ID_PREFIX) && kind === "tide")
    .map((station) => ({
      state: station.region_code?.startsWith("US-") ? station.region_code.slice(3) : "",
      type: station.type === "reference" ? "R" : "S",
      id: station.id.slice(STATION_ID_PREFIX.length),
      name: station.name,
      lat: station.latitude,
      lng: station.longitude,
    }));
}

/** Returns no rows for an unknown station or datum, or for the curve of a subordinate station. */
export async function listPredictionRows(request: PredictionRequest): Promise<object[]> {
  const { stationsById } = await import("@neaps/tide-database");
  const { useStation: createPredictor } = await import("@neaps/tide-predictor");
  const { stationId, datum, start, end } = request;
  const station = stationsById.get(STATION_ID_PREFIX + stationId);
  if (!station || !(datum in station.datums)) return [];

  // The predictor's type requires descriptive fields that the database leaves optional.
  const predictor = createPredictor(station as Station);
  if (request.isExtremes) {
    const { extremes } = predictor.getExtremesPrediction({ start, end, datum });
    return extremes.map((extreme) => ({ ...formatRow(extreme), type: extreme.high ? "H" : "L" }));
  }
  if (station.type === "subordinate") return [];
  const options = { start, end, datum, timeFidelity: CURVE_STEP_SECONDS };
  return predictor.getTimelinePrediction(options).timeline.map(formatRow);
}
