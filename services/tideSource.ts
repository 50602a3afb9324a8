import type { TideReport } from "@/almanac/tides/report";
import type { TideStation } from "@/almanac/tides/station";

/** Both methods reject on a timeout, an error status or an invalid body. */
export interface TideSource {
  fetchStations(): Promise<TideStation[]>;
  /** Fetches eight days, starting at 00:00 UTC on the day before `now`. */
  fetchPredictions(station: TideStation, now: number): Promise<TideReport>;
}
