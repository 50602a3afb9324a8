import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { setActivePlace } from "@/services/store/placeActions";
import { selectPlace } from "@/services/store/selectors";
import { useRuntime } from "./RuntimeContext";

/** Activates the place that a widget's link names (`ebbsky://?place=<id>`), if it still exists. */
export function usePlaceLink(): void {
  const { store } = useRuntime();
  const { place: placeId } = useLocalSearchParams<{ place?: string }>();

  useEffect(() => {
    if (placeId === undefined) return;
    if (selectPlace(store.getState(), placeId)) setActivePlace(store, placeId);
    // Clearing the parameter lets the same link take effect again.
    router.setParams({ place: undefined });
  }, [store, placeId]);
}
