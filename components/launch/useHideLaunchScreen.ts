import { createContext, use, useLayoutEffect } from "react";

export const SetLaunchScreenShownContext = createContext<(isShown: boolean) => void>(() => {});

/**
 * Removes the launch screen in the frame that first shows the calling component. A Suspense
 * fallback would leave a blank gap, because the router renders nothing until it has the initial URL.
 */
export function useHideLaunchScreen(): void {
  const setLaunchScreenShown = use(SetLaunchScreenShownContext);
  useLayoutEffect(() => setLaunchScreenShown(false), [setLaunchScreenShown]);
}
