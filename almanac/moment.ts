import { getMoonState, type MoonState } from "./sky/moon";
import type { Observer } from "./sky/observer";
import { getSunState, type SunState } from "./sky/sun";
import type { TideReport } from "./tides/report";
import { getTideState, type TideState } from "./tides/tideState";
import type { WeatherReport } from "./weather/report";
import { getForecastState, getWeatherState, type WeatherState } from "./weather/weatherState";

/** The cached data of one place. */
export interface PlaceReports {
  weather: WeatherReport | null;
  tides: TideReport | null;
}

/** The sky, weather and tide of one place at one instant. */
export interface Moment {
  instant: number;
  sun: SunState;
  moon: MoonState;
  weather: WeatherState | null;
  tide: TideState | null;
}

export function getMoment(observer: Observer, reports: PlaceReports, instant: number): Moment {
  return {
    instant,
    sun: getSunState(observer, instant),
    moon: getMoonState(observer, instant),
    weather: reports.weather && getWeatherState(reports.weather, instant, observer.timezone),
    tide: reports.tides && getTideState(reports.tides, instant),
  };
}

/** Like `getMoment`, but never uses the snapshot: for an `instant` that has not yet come. */
export function getForecastMoment(
  observer: Observer,
  reports: PlaceReports,
  instant: number,
): Moment {
  const weather = reports.weather && getForecastState(reports.weather, instant, observer.timezone);
  return { ...getMoment(observer, { ...reports, weather: null }, instant), weather };
}
