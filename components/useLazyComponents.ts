import { use, useEffect } from "react";

type LazyComponents = typeof import("./lazyComponents");

// Long enough for Today to paint first.
const PRELOAD_DELAY_MS = 1000;

let componentsPromise: Promise<LazyComponents> | null = null;

export function importLazyComponents(): Promise<LazyComponents> {
  if (componentsPromise) return componentsPromise;
  const promise = Promise.resolve(import("./lazyComponents"));
  // `use` reads these two fields to unwrap a settled promise without suspending.
  void promise.then((value) => void Object.assign(promise, { status: "fulfilled", value }));
  componentsPromise = promise;
  return promise;
}

/**
 * Unlike `React.lazy`, this does not suspend after a preload, which would show React's fallback for
 * at least 300 ms.
 */
export function useLazyComponents(): LazyComponents {
  return use(importLazyComponents());
}

export function usePreloadLazyComponents(): void {
  useEffect(() => {
    const timer = setTimeout(importLazyComponents, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
