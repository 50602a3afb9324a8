import { useIsFocused } from "expo-router";
import { useAppState } from "./RuntimeContext";

/** True while the calling route is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useAppState((state) => state.isForeground);
  return isFocused && isForeground;
}
