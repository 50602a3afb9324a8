// Values that rarely change. Repeating them in every span of another track would take a place's
// JSON past DEFLATE's 32 KB window, and then no place could reuse the strings of the previous one.
import { NO_STATION_TEXT, TIDES_UNAVAILABLE_TEXT } from "@/almanac/labels";
import { resolveSceneId } from "@/almanac/places/autoScene";
import { isReportStale } from "@/almanac/weather/weatherState";
import { FLAG, type SpanTrack } from "../document";
import type { BuildContext } from "./context";
import { buildSpanTrack, type SpanValues } from "./tracks";
import { getWeatherAt, listWeatherChangeTimes } from "./weatherTracks";

function getStatusValues(context: BuildContext, instant: number): SpanValues {
  const { place, weather, defaultScene } = context;
  const weatherState = getWeatherAt(context, instant);
  return {
    sceneId: resolveSceneId(place, weatherState, defaultScene),
    forecastLabel: weatherState && weatherState.source !== "current" ? "Forecast" : null,
    stale: weather && isReportStale(weather, instant) ? FLAG : null,
    weatherProvider: weather?.attribution.serviceName,
    stationName: place.tideStation?.name,
    noTideReason: place.tideStation ? TIDES_UNAVAILABLE_TEXT : NO_STATION_TEXT,
  };
}

export function buildStatusTrack(context: BuildContext): Promise<SpanTrack> {
  return buildSpanTrack(context, {
    changeTimes: listWeatherChangeTimes(context),
    getValues: (instant) => getStatusValues(context, instant),
    isInTimeline: true,
  });
}
