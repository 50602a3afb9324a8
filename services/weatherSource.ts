import type { WeatherReport } from "@/almanac/weather/report";
import type { Coordinates } from "@/utils/coordinates";

export interface WeatherSource {
  /** Rejects on a timeout, an error status or an invalid body. */
  fetchWeather(coordinates: Coordinates): Promise<WeatherReport>;
}
