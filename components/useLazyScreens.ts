import { use, useEffect } from "react";

type LazyScreens = typeof import("./lazyScreens");

// Long enough for Today to paint first.
const PRELOAD_DELAY_MS = 1000;

let screensPromise: Promise<LazyScreens> | null = null;

function importScreens(): Promise<LazyScreens> {
  if (screensPromise) return screensPromise;
  const promise = Promise.resolve(import("./lazyScreens"));
  // `use` reads these two fields to unwrap a settled promise without suspending.
  void promise.then((value) => void Object.assign(promise, { status: "fulfilled", value }));
  screensPromise = promise;
  return promise;
}

/**
 * Returns the screens that start-up does not need. Unlike `React.lazy`, it does not suspend after
 * a preload, which would show React's fallback for at least 300 ms.
 */
export function useLazyScreens(): LazyScreens {
  return use(importScreens());
}

export function usePreloadLazyScreens(): void {
  useEffect(() => {
    const timer = setTimeout(importScreens, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
