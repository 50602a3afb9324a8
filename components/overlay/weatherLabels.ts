import { getCondition } from "@/almanac/weather/conditions";
import type { WeatherState } from "@/almanac/weather/weatherState";
import { formatTemperature } from "@/utils/format";
import type { Units } from "@/utils/units";

/** Example: "52°", or "H 54° L 41°" when only the day's forecast is known. */
export function describeTemperature(weather: WeatherState, units: Units): string {
  if (weather.source !== "daily") return formatTemperature(weather.tempC, units);
  return `H ${formatTemperature(weather.highC, units)} L ${formatTemperature(weather.lowC, units)}`;
}

/** Example: "Rain", or "Forecast: Rain" for anything but an observation. */
export function describeCondition({ source, conditionCode }: WeatherState): string {
  const { label } = getCondition(conditionCode);
  return source === "current" ? label : `Forecast: ${label}`;
}
