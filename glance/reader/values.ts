import { formatNumber } from "@/utils/format";
import { MINUTE_MS } from "@/utils/time";
import type { GlancePlace, GlanceValues, NumberTrack } from "../document";

type TimeOrigin = Pick<GlancePlace, "startTime">;

export function toMinute({ startTime }: TimeOrigin, instant: number): number {
  return (instant - startTime) / MINUTE_MS;
}

export function toInstant({ startTime }: TimeOrigin, minute: number): number {
  return startTime + minute * MINUTE_MS;
}

export function getLastMinute(track: NumberTrack): number {
  return track.startMinute + (track.deltas.length - 1) * track.stepMinutes;
}

/** Interpolates linearly between two samples. Returns null when `minute` is outside the track. */
export function getNumber(track: NumberTrack, minute: number): number | null {
  if (minute < track.startMinute || minute > getLastMinute(track)) return null;
  const position = (minute - track.startMinute) / track.stepMinutes;
  const index = Math.floor(position);
  const sample = track.deltas.slice(0, index + 1).reduce((sum, delta) => sum + delta, 0);
  const nextDelta = track.deltas[index + 1] ?? 0;
  return (sample + nextDelta * (position - index)) / track.divisor;
}

/** Returns every value of `place` that is present at `instant`. */
export function getValues(place: GlancePlace, instant: number): GlanceValues {
  const minute = toMinute(place, instant);
  const values: GlanceValues = { placeName: place.name };

  for (const { startMinutes, columns } of place.spanTracks) {
    const spanIndex = startMinutes.filter((startMinute) => startMinute <= minute).length - 1;
    for (const [name, column] of Object.entries(columns)) {
      const value = column[spanIndex] ?? null;
      if (value !== null) values[name] = value;
    }
  }
  for (const [name, track] of Object.entries(place.numberTracks)) {
    const value = getNumber(track, minute);
    if (value !== null) values[name] = value;
  }
  const tideHeight = place.tide && getNumber(place.tide.heights, minute);
  if (tideHeight !== null) {
    values.tideHeight = `${formatNumber(tideHeight, 1)} ${place.formatOptions.heightUnit}`;
  }
  return values;
}
