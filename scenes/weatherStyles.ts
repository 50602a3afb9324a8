import { getCondition, type ConditionKind } from "@/almanac/weather/conditions";
import type { WeatherState } from "@/almanac/weather/weatherState";
import type { AtmosphereId } from "./light/atmospheres";

/** How a condition is drawn. Each amount is 0–1, and 0 when absent. */
export interface WeatherStyle {
  atmosphereId: AtmosphereId;
  /** Visibility of the sun, the moon and the stars. */
  clarity?: number;
  clouds?: number;
  rain?: number;
  snow?: number;
  fog?: number;
  lightning?: number;
  /** Lower bound of the wind's strength, for conditions that imply wind. */
  minWind?: number;
}

const STYLES_BY_KIND: Record<ConditionKind, WeatherStyle> = {
  unknown: { atmosphereId: "clear", clarity: 1, clouds: 0.1 },
  clear: { atmosphereId: "clear", clarity: 1 },
  mostlyClear: { atmosphereId: "clear", clarity: 1, clouds: 0.25 },
  partlyCloudy: { atmosphereId: "clear", clarity: 1, clouds: 0.5 },
  mostlyCloudy: { atmosphereId: "broken", clarity: 0.6, clouds: 0.85 },
  cloudy: { atmosphereId: "overcast", clouds: 1 },
  fog: { atmosphereId: "fog", clarity: 0.15, fog: 1 },
  haze: { atmosphereId: "haze", clarity: 0.55, fog: 0.45 },
  smoke: { atmosphereId: "smoke", clarity: 0.5, fog: 0.55 },
  dust: { atmosphereId: "smoke", clarity: 0.3, fog: 0.8, minWind: 0.7 },
  wind: { atmosphereId: "clear", clarity: 1, clouds: 0.4, minWind: 0.7 },
  hot: { atmosphereId: "heat", clarity: 1 },
  frigid: { atmosphereId: "frost", clarity: 1, clouds: 0.1, fog: 0.25 },
  drizzle: { atmosphereId: "drizzle", clouds: 1, rain: 0.4, fog: 0.2 },
  sunShowers: { atmosphereId: "showers", clarity: 0.9, clouds: 0.6, rain: 0.45 },
  rain: { atmosphereId: "rain", clouds: 1, rain: 0.7, fog: 0.15 },
  heavyRain: { atmosphereId: "rain", clouds: 1, rain: 1, fog: 0.3 },
  scatteredStorms: { atmosphereId: "rain", clarity: 0.4, clouds: 0.8, rain: 0.45, lightning: 0.7 },
  thunderstorm: { atmosphereId: "storm", clouds: 1, rain: 0.9, lightning: 1 },
  hurricane: { atmosphereId: "storm", clouds: 1, rain: 1, fog: 0.5, minWind: 1 },
  tornado: { atmosphereId: "storm", clouds: 1, rain: 0.7, lightning: 1, minWind: 1 },
  sunFlurries: { atmosphereId: "frost", clarity: 0.9, clouds: 0.6, snow: 0.4 },
  flurries: { atmosphereId: "snow", clouds: 0.9, snow: 0.4 },
  snow: { atmosphereId: "snow", clouds: 1, snow: 0.75, fog: 0.15 },
  heavySnow: { atmosphereId: "snow", clouds: 1, snow: 1, fog: 0.5 },
  blizzard: { atmosphereId: "snow", clouds: 1, snow: 1, fog: 0.9, minWind: 1 },
  sleet: { atmosphereId: "rain", clouds: 1, rain: 0.5, snow: 0.4, fog: 0.2 },
  hail: { atmosphereId: "storm", clouds: 1, rain: 0.7, snow: 0.4 },
};

export function getWeatherStyle(weather: WeatherState | null): WeatherStyle {
  return STYLES_BY_KIND[weather ? getCondition(weather.conditionCode).kind : "unknown"];
}
