import { selectHasPositionFailed } from "@/services/refresh/requestKeys";
import { useAppState, useRuntime } from "./RuntimeContext";
import { usePreference } from "./usePreferences";

export function useLocation() {
  const { locationTracker } = useRuntime();
  return {
    permission: usePreference("locationPermission"),
    hasPositionFailed: useAppState(selectHasPositionFailed),
    requestPermission: () => locationTracker.requestPermission(),
    retryPosition: () => locationTracker.retryPosition(),
  };
}
