import { use, useEffect } from "react";

type LazyScreens = typeof import("./lazyScreens");

// Long enough for Today to paint first.
const PRELOAD_DELAY_MS = 1000;

let pendingImport: Promise<LazyScreens> | null = null;
let loadedScreens: LazyScreens | null = null;

function importScreens(): Promise<LazyScreens> {
  pendingImport ??= import("./lazyScreens").then((screens) => (loadedScreens = screens));
  return pendingImport;
}

/**
 * Returns the screens that start-up does not need. Unlike `React.lazy`, it does not suspend after
 * a preload, which would show React's fallback for at least 300 ms.
 */
export function useLazyScreens(): LazyScreens {
  return loadedScreens ?? use(importScreens());
}

export function usePreloadLazyScreens(): void {
  useEffect(() => {
    const timer = setTimeout(importScreens, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
