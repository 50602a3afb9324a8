import hashText from "@emotion/hash";
import { shallow } from "zustand/vanilla/shallow";
import type { Place } from "@/almanac/places/place";
import { getFormatOptions } from "@/almanac/preferences";
import { buildPlace } from "@/glance/builder/buildPlace";
import type { PlaceInput } from "@/glance/builder/context";
import type { GlancePlace } from "@/glance/document";
import { getLocalDate } from "@/utils/time";
import { selectReports } from "../store/selectors";
import type { StoredState } from "../store/state";
import { yieldThread } from "./yieldThread";

export interface BuiltPlace {
  place: GlancePlace;
  hash: string;
}

interface CacheEntry {
  dependencies: unknown[];
  builtPlace: Promise<BuiltPlace>;
}

const entriesByPlaceId = new Map<string, CacheEntry>();

function selectPlaceInput(state: StoredState, place: Place, now: number): PlaceInput {
  return {
    ...selectReports(state, place),
    // The order of the places affects no track.
    place: { ...place, sortIndex: 0 },
    formatOptions: getFormatOptions(place, state.preferences),
    defaultScene: state.preferences.defaultScene,
    today: getLocalDate(now, place.timezone),
  };
}

async function buildAndHashPlace(input: PlaceInput): Promise<BuiltPlace> {
  const place = await buildPlace(input, yieldThread);
  return { place, hash: hashText(JSON.stringify(place)) };
}

/** Builds the tracks of `place`, unless its input equals that of the previous call. */
export function getBuiltPlace(state: StoredState, place: Place, now: number): Promise<BuiltPlace> {
  for (const placeId of entriesByPlaceId.keys()) {
    if (!state.places.some(({ id }) => id === placeId)) entriesByPlaceId.delete(placeId);
  }

  const input = selectPlaceInput(state, place, now);
  // Reports are large and immutable, so they are compared by identity.
  const { weather, tides, ...settings } = input;
  const dependencies = [weather, tides, JSON.stringify(settings)];
  let entry = entriesByPlaceId.get(place.id);
  if (!entry || !shallow(entry.dependencies, dependencies)) {
    entry = { dependencies, builtPlace: buildAndHashPlace(input) };
    entriesByPlaceId.set(place.id, entry);
  }
  return entry.builtPlace;
}
