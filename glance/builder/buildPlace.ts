import type { GlancePlace } from "../document";
import { createBuildContext, type PlaceInput, type YieldThread } from "./context";
import { buildMoonEventTrack, buildMoonPhaseTrack } from "./moonTracks";
import { buildPaletteTrack, buildPositionTracks } from "./sceneTracks";
import { buildSolarPhaseTrack, buildSunTrack } from "./sunTracks";
import { buildTideCurve } from "./tideCurve";
import { buildTideTrack } from "./tideTrack";
import { toTrackMinutes } from "./tracks";
import { buildForecastTrack, buildWeatherTrack } from "./weatherTracks";

export async function buildPlace(
  input: PlaceInput,
  yieldThread: YieldThread,
): Promise<GlancePlace> {
  const context = await createBuildContext(input, yieldThread);
  const events = [...context.sunEvents, ...(input.tides?.extremes ?? [])];
  const eventTimes = events.map(({ time }) => time);
  return {
    id: input.place.id,
    name: input.place.name,
    formatOptions: input.formatOptions,
    startTime: context.startTime,
    endTime: context.endTime,
    spanTracks: [
      await buildWeatherTrack(context),
      await buildForecastTrack(context),
      await buildPaletteTrack(context),
      await buildSunTrack(context),
      await buildSolarPhaseTrack(context),
      await buildMoonPhaseTrack(context),
      await buildMoonEventTrack(context),
      await buildTideTrack(context),
    ],
    numberTracks: await buildPositionTracks(context),
    tide: await buildTideCurve(context),
    eventMinutes: toTrackMinutes(context, eventTimes),
  };
}
