import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { getMoment, type Moment, type PlaceReports } from "@/almanac/moment";
import { resolveSceneId } from "@/almanac/places/autoScene";
import type { Place } from "@/almanac/places/place";
import type { SceneId } from "@/almanac/sceneId";
import {
  selectAreTidesUnreachable,
  selectIsWeatherUnreachable,
} from "@/services/refresh/requestKeys";
import { selectReports } from "@/services/store/selectors";
import { useAppState, useRuntime } from "./RuntimeContext";
import { useNow } from "./useNow";
import { usePreference } from "./usePreferences";

export function useReports(place: Place): PlaceReports {
  return useAppState(useShallow((state) => selectReports(state, place)));
}

export function useMoment(place: Place, instant: number): Moment {
  const reports = useReports(place);
  return useMemo(() => getMoment(place, reports, instant), [place, reports, instant]);
}

/** Returns the landscape of `place`, with "auto" resolved by the present weather. */
export function useSceneId(place: Place): SceneId {
  const { weather } = useMoment(place, useNow());
  return resolveSceneId(place, weather, usePreference("defaultScene"));
}

export function useIsWeatherUnreachable(place: Place): boolean {
  return useAppState((state) => selectIsWeatherUnreachable(state, place));
}

export function useAreTidesUnreachable(place: Place): boolean {
  return useAppState((state) => selectAreTidesUnreachable(state, place));
}

/** Returns a function that refreshes `place` immediately. Its promise never rejects. */
export function useForceRefresh(place: Place): () => Promise<void> {
  const { refreshScheduler } = useRuntime();
  return () => refreshScheduler.forceRefresh(place);
}
