import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";
import type { Place } from "@/almanac/places/place";
import { usePlace } from "@/contexts/usePlaces";
import { navigateBack } from "./navigateBack";

/** Returns the place of the route's `placeId`, and leaves the route when it is deleted or unknown. */
export function useRoutePlace(): Place | null {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const place = usePlace(placeId);

  useFocusEffect(
    useCallback(() => {
      if (!place) navigateBack();
    }, [place]),
  );
  return place;
}
