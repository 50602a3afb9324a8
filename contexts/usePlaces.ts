import { useMemo } from "react";
import type { Place } from "@/almanac/places/place";
import type { SearchResult } from "@/almanac/places/search";
import type { TideStation } from "@/almanac/tides/station";
import {
  addPlace,
  deletePlace,
  movePlace,
  setActivePlace,
  setTideStation,
  updatePlace,
} from "@/services/store/placeActions";
import { selectActivePlace, selectPlace } from "@/services/store/selectors";
import { useAppState, useRuntime } from "./RuntimeContext";

type PlaceSettings = Pick<Place, "name" | "sceneId" | "unitsOverride">;

export function usePlaces(): Place[] {
  return useAppState((state) => state.places);
}

export function useHasPlaces(): boolean {
  return useAppState((state) => state.places.length > 0);
}

export function usePlace(placeId: string): Place | null {
  return useAppState((state) => selectPlace(state, placeId));
}

export function useActivePlace(): Place | null {
  return useAppState(selectActivePlace);
}

export function usePlaceActions() {
  const { store } = useRuntime();
  return useMemo(
    () => ({
      addPlace: (result: SearchResult) => addPlace(store, result),
      deletePlace: (placeId: string) => deletePlace(store, placeId),
      movePlace: (placeId: string, toIndex: number) => movePlace(store, placeId, toIndex),
      setActivePlace: (placeId: string) => setActivePlace(store, placeId),
      setTideStation: (placeId: string, station: TideStation | null) =>
        setTideStation(store, placeId, station),
      updatePlace: (placeId: string, changes: Partial<PlaceSettings>) =>
        updatePlace(store, placeId, changes),
    }),
    [store],
  );
}
