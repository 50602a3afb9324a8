import { getMoment, type Moment } from "@/almanac/moment";
import type { WeatherState } from "@/almanac/weather/weatherState";
import type { PositionNumbers } from "@/scenes/drawing";
import { getPaletteKey } from "@/scenes/keyPalettes";
import { getPositionNumbers } from "@/scenes/numbers";
import type { NumberTrack, SpanTrack } from "../document";
import { toInstant, toMinute } from "../reader/values";
import type { BuildContext } from "./context";
import { buildSpanTrack, encodeNumberTrack, findChangeTimes, toTrackMinutes } from "./tracks";
import { getWeatherAt, listWeatherChangeTimes } from "./weatherTracks";

const POSITION_STEP_MINUTES = 60;

// Samples per unit: finer than one point in the largest widget.
const POSITION_DIVISORS: Record<keyof PositionNumbers, number> = {
  tideLevel: 50,
  sunX: 200,
  sunY: 200,
  moonX: 200,
  moonY: 200,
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

export async function buildPositionTracks(
  context: BuildContext,
): Promise<Record<string, NumberTrack>> {
  const { place, tides } = context;
  const stepCount = Math.ceil(toMinute(context, context.endTime) / POSITION_STEP_MINUTES);
  const positions: PositionNumbers[] = [];
  for (let index = 0; index <= stepCount; index++) {
    const instant = toInstant(context, index * POSITION_STEP_MINUTES);
    const moment = getMoment(place, { weather: null, tides }, instant);
    positions.push(getPositionNumbers(moment, place.lat));
    await context.yieldThread();
  }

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

export async function buildPaletteTrack(context: BuildContext): Promise<SpanTrack> {
  const { place } = context;
  const weatherStates = await listWeatherStatesNewestFirst(context);
  const getKey = (instant: number) => {
    const moment: Moment = {
      ...getMoment(place, { weather: null, tides: null }, instant),
      weather: weatherStates.find(({ startTime }) => startTime <= instant)?.weather ?? null,
    };
    return getPaletteKey(moment, place.lat);
  };
  return buildSpanTrack(context, {
    changeTimes: await findChangeTimes(context, getKey),
    getValues: (instant) => ({ paletteKey: getKey(instant) }),
    isInTimeline: false,
  });
}
