import { useEffect, useState } from "react";
import { GLANCE_VERSION, type GlanceContent, type GlancePlace } from "@/glance/document";
import { getBuiltPlace } from "@/services/glance/placeCache";
import { selectActivePlace, selectPlace } from "@/services/store/selectors";
import { useAppState } from "./RuntimeContext";
import { useNow } from "./useNow";

/**
 * Returns an unlocked document that holds only the place that `placeId` selects, or null until
 * that place is built.
 */
export function useGlancePreview(placeId: string): GlanceContent | null {
  const state = useAppState((appState) => appState);
  const now = useNow();
  const place = selectPlace(state, placeId) ?? selectActivePlace(state);
  const [glancePlace, setGlancePlace] = useState<GlancePlace | null>(null);

  useEffect(() => {
    if (!place) return;
    let isCurrent = true;
    void getBuiltPlace(state, place, now).then((builtPlace) => {
      if (isCurrent) setGlancePlace(builtPlace.place);
    });
    return () => {
      isCurrent = false;
    };
  }, [state, place, now]);

  if (place && glancePlace?.id !== place.id) return null;
  return {
    version: GLANCE_VERSION,
    isPurchased: true,
    activePlaceId: place?.id ?? null,
    widgets: [],
    places: glancePlace ? [glancePlace] : [],
  };
}
