import { getMoment, type Moment } from "@/almanac/moment";
import { getMoonState } from "@/almanac/sky/moon";
import { getSunState, type SolarPhase } from "@/almanac/sky/sun";
import type { WeatherState } from "@/almanac/weather/weatherState";
import type { PositionNumbers } from "@/scenes/drawing";
import { getPaletteKey } from "@/scenes/keyPalettes";
import { getPositionNumbers } from "@/scenes/numbers";
import type { NumberTrack, SpanTrack } from "../document";
import { toInstant, toMinute } from "../reader/values";
import type { BuildContext } from "./context";
import { buildSpanTrack, encodeNumberTrack, findChangeTimes, toTrackMinutes } from "./tracks";
import { getWeatherAt, listWeatherChangeTimes } from "./weatherTracks";

const SOLAR_PHASE_NAMES: Record<SolarPhase, string> = {
  dawn: "Dawn",
  day: "Daylight",
  golden: "Golden hour",
  dusk: "Dusk",
  night: "Night",
};

const POSITION_STEP_MINUTES = 60;

// Steps per unit. Rounding moves nothing by more than about a point in the largest widget.
const POSITION_DIVISORS: Record<keyof PositionNumbers, number> = {
  tideLevel: 20,
  sunX: 100,
  sunY: 100,
  moonX: 100,
  moonY: 100,
  moonIllumination: 100,
  moonLimbAngleDeg: 1,
  moonNorthAngleDeg: 1,
};

/** Adds whole turns, so that interpolation between neighbors takes the shorter way around. */
function unwrapDegrees(anglesDeg: number[]): number[] {
  const unwrappedDeg: number[] = [];
  for (const angleDeg of anglesDeg) {
    const previousDeg = unwrappedDeg.at(-1) ?? angleDeg;
    unwrappedDeg.push(angleDeg + 360 * Math.round((previousDeg - angleDeg) / 360));
  }
  return unwrappedDeg;
}

/** Returns the sky and the tide, without weather, at each step from the place's start to its end. */
export async function sampleMoments(context: BuildContext): Promise<Moment[]> {
  const { place, tides } = context;
  const stepCount = Math.ceil(toMinute(context, context.endTime) / POSITION_STEP_MINUTES);
  const moments: Moment[] = [];
  for (let index = 0; index <= stepCount; index++) {
    const instant = toInstant(context, index * POSITION_STEP_MINUTES);
    moments.push(getMoment(place, { weather: null, tides }, instant));
    await context.yieldThread();
  }
  return moments;
}

export function buildPositionTracks(
  { place }: BuildContext,
  moments: Moment[],
): Record<string, NumberTrack> {
  const positions = moments.map((moment) => getPositionNumbers(moment, place.lat));
  const tracks: Record<string, NumberTrack> = {};
  for (const [name, divisor] of Object.entries(POSITION_DIVISORS)) {
    const samples = positions.map((position) => position[name as keyof PositionNumbers]);
    tracks[name] = encodeNumberTrack(name.endsWith("Deg") ? unwrapDegrees(samples) : samples, {
      startMinute: 0,
      stepMinutes: POSITION_STEP_MINUTES,
      divisor,
    });
  }
  return tracks;
}

/** Evaluates the weather once per change, because `getWeatherState` may need a slow zone lookup. */
async function listWeatherStatesNewestFirst(context: BuildContext) {
  const changeTimes = [context.startTime, ...listWeatherChangeTimes(context)];
  const states: { startTime: number; weather: WeatherState | null }[] = [];
  for (const minute of toTrackMinutes(context, changeTimes)) {
    const startTime = toInstant(context, minute);
    states.unshift({ startTime, weather: getWeatherAt(context, startTime) });
    await context.yieldThread();
  }
  return states;
}

export async function buildLightTrack(
  context: BuildContext,
  moments: Moment[],
): Promise<SpanTrack> {
  const { place } = context;
  const weatherStates = await listWeatherStatesNewestFirst(context);
  const getValues = (instant: number) => {
    const sun = getSunState(place, instant);
    // The moon is slow to compute and only selects the lit side, so its last sample suffices.
    const sampleIndex = Math.floor(toMinute(context, instant) / POSITION_STEP_MINUTES);
    const moon = moments[sampleIndex]?.moon ?? getMoonState(place, instant);
    const weather = weatherStates.find(({ startTime }) => startTime <= instant)?.weather ?? null;
    return {
      paletteKey: getPaletteKey({ instant, sun, moon, weather, tide: null }, place.lat),
      solarPhase: SOLAR_PHASE_NAMES[sun.phase],
    };
  };
  // The palette key includes the solar phase.
  const changeTimes = await findChangeTimes(context, (instant) => getValues(instant).paletteKey);
  return buildSpanTrack(context, { changeTimes, getValues, isInTimeline: true });
}
