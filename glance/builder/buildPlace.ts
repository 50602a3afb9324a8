import type { GlancePlace } from "../document";
import { createBuildContext, type PlaceInput, type YieldThread } from "./context";
import { buildMoonEventTrack, buildMoonPhaseTrack } from "./moonTracks";
import { buildLightTrack, buildPositionTracks, sampleMoments } from "./sceneTracks";
import { buildStatusTrack } from "./statusTrack";
import { buildSunTrack } from "./sunTrack";
import { buildTideCurve } from "./tideCurve";
import { buildTideTrack } from "./tideTrack";
import { toTrackMinutes } from "./tracks";
import { buildConditionTrack, buildForecastTrack, buildReadingTrack } from "./weatherTracks";

export async function buildPlace(
  input: PlaceInput,
  yieldThread: YieldThread,
): Promise<GlancePlace> {
  const context = await createBuildContext(input, yieldThread);
  const moments = await sampleMoments(context);
  const events = [...context.sunEvents, ...(input.tides?.extremes ?? [])];
  const eventTimes = events.map(({ time }) => time);
  return {
    id: input.place.id,
    name: input.place.name,
    formatOptions: input.formatOptions,
    startTime: context.startTime,
    endTime: context.endTime,
    spanTracks: [
      await buildStatusTrack(context),
      await buildReadingTrack(context),
      await buildConditionTrack(context),
      await buildForecastTrack(context),
      await buildLightTrack(context, moments),
      await buildSunTrack(context),
      await buildMoonPhaseTrack(context),
      await buildMoonEventTrack(context),
      await buildTideTrack(context),
    ],
    numberTracks: buildPositionTracks(context, moments),
    tide: await buildTideCurve(context),
    eventMinutes: toTrackMinutes(context, eventTimes),
  };
}
