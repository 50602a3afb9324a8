import { useState } from "react";
import type { Place } from "@/almanac/places/place";
import { useForceRefresh } from "./useReports";

export function useManualRefresh(place: Place) {
  const forceRefresh = useForceRefresh(place);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshPlace() {
    setIsRefreshing(true);
    await forceRefresh();
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshPlace };
}
