import { createContext, use } from "react";
import { useStore } from "zustand";
import type { Runtime } from "@/services/runtime";
import type { AppState } from "@/services/store/state";

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime must be called inside a RuntimeContext provider");
  return runtime;
}

/** Subscribes to one slice of the store. Wrap a `selector` that builds an object in `useShallow`. */
export function useAppState<Slice>(selector: (state: AppState) => Slice): Slice {
  return useStore(useRuntime().store, selector);
}
