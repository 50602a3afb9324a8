import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect } from "react";
import { setActivePlace } from "@/services/store/placeActions";
import { selectPlace } from "@/services/store/selectors";
import { useRuntime } from "./RuntimeContext";

type LinkParams = { place?: string };

/** Activates the place that a widget's link names (`ebbsky://?place=<id>`), if it still exists. */
export function usePlaceLink(): void {
  const { store } = useRuntime();
  const { place: placeId } = useLocalSearchParams<LinkParams>();
  // The global `router` is not ready yet when a link launches the app.
  const navigation = useNavigation<{ setParams(params: LinkParams): void }>();

  useEffect(() => {
    if (placeId === undefined) return;
    if (selectPlace(store.getState(), placeId)) setActivePlace(store, placeId);
    // Clearing the parameter lets the same link take effect again.
    navigation.setParams({ place: undefined });
  }, [store, navigation, placeId]);
}
