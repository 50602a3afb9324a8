import { useRoute } from "expo-router";
import { useNavigationState } from "expo-router/react-navigation";
import { useDeferredValue, useMemo, type PropsWithChildren } from "react";
import type { StoreApi } from "zustand";
import { RuntimeContext, useRuntime } from "./RuntimeContext";

function disableSubscriptions<State>(store: StoreApi<State>): StoreApi<State> {
  return { ...store, subscribe: () => () => {} };
}

/** A hidden tab stays mounted. This stops store and clock updates to it until it is selected. */
export function TabRuntimeProvider({ children }: PropsWithChildren) {
  const runtime = useRuntime();
  const { key } = useRoute();
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  // Pausing re-renders the tab, so it waits until the next tab is painted.
  const wasSelected = useDeferredValue(isSelected);
  const pausedRuntime = useMemo(
    () => ({
      ...runtime,
      store: disableSubscriptions(runtime.store),
      clock: disableSubscriptions(runtime.clock),
    }),
    [runtime],
  );
  return (
    <RuntimeContext value={isSelected || wasSelected ? runtime : pausedRuntime}>
      {children}
    </RuntimeContext>
  );
}
