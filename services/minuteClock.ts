import { createStore, type StoreApi } from "zustand/vanilla";
import { MINUTE_MS } from "@/utils/time";
import type { AppStore } from "./store/state";

export type MinuteClock = StoreApi<number>;

/** Holds the current instant. Ticks at the start of each minute, and only in the foreground. */
export function createMinuteClock(store: AppStore): MinuteClock {
  const clock = createStore<number>(() => Date.now());
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateClock(): void {
    clearTimeout(timer);
    if (!store.getState().isForeground) return;
    const now = Date.now();
    clock.setState(now);
    timer = setTimeout(updateClock, MINUTE_MS - (now % MINUTE_MS));
  }

  store.subscribe((state, previous) => {
    if (state.isForeground !== previous.isForeground) updateClock();
  });
  return clock;
}
