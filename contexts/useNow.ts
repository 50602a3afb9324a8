import { useStore } from "zustand";
import { useRuntime } from "./RuntimeContext";

/** Returns the current instant, updated once a minute and on return to the foreground. */
export function useNow(): number {
  return useStore(useRuntime().clock);
}
