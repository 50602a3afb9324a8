import type { SceneId } from "../sceneId";
import type { WeatherState } from "../weather/weatherState";
import type { Place } from "./place";

/** With only a daily forecast, the day is freezing when its high is. */
function isFreezing(weather: WeatherState): boolean {
  return (weather.source === "daily" ? weather.highC : weather.tempC) <= 0;
}

export function resolveSceneId(
  place: Place,
  weather: WeatherState | null,
  defaultScene: SceneId,
): SceneId {
  if (place.sceneId !== "auto") return place.sceneId;
  if (place.tideStation) return "coastal";
  return weather && isFreezing(weather) ? "winter" : defaultScene;
}
