import { useEffect } from "react";
import { useAppState, useRuntime } from "./RuntimeContext";

/** Defers the rest of the stored state, and so every request, until the first screen is painted. */
export function useFinishLoadAfterPaint(): void {
  const { persistence } = useRuntime();
  const isPartial = useAppState((state) => state.loadStatus === "partial");

  useEffect(() => {
    // A timer set in an animation frame fires after that frame is painted.
    if (isPartial) requestAnimationFrame(() => setTimeout(() => persistence.finishLoad()));
  }, [isPartial, persistence]);
}
