import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TAB_BAR_HEIGHT } from "../theme";
import { useLayoutSize } from "../useLayoutSize";
import { getOverlayLayout } from "./overlayLayout";

/** The size of Today's page, which is the window above the tab bar, and its overlay's position. */
export function useTodayLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { size, handleLayout } = useLayoutSize({
    width,
    height: height - TAB_BAR_HEIGHT - insets.bottom,
  });
  const layout = useMemo(
    () => getOverlayLayout(size, insets, fontScale),
    [size, insets, fontScale],
  );
  return { size, layout, handleLayout };
}
