import { router } from "expo-router";
import { useDeferredValue, useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Place } from "@/almanac/places/place";
import { useIsScreenVisible } from "@/contexts/useIsScreenVisible";
import { usePlaceActions, usePlaces } from "@/contexts/usePlaces";
import { useUpdatePreferences } from "@/contexts/usePreferences";
import { TAB_BAR_HEIGHT } from "../TabBar";
import { useLayoutSize } from "../useLayoutSize";
import { LookAheadProvider } from "./LookAheadProvider";
import { getOverlayLayout } from "./overlayLayout";
import { PageIndicator } from "./PageIndicator";
import { PlacePage } from "./PlacePage";
import { PlacePager } from "./PlacePager";
import { TodayFooter } from "./TodayFooter";

export function TodayScreen({ activePlace }: { activePlace: Place }) {
  const places = usePlaces();
  const { setActivePlace } = usePlaceActions();
  const updatePreferences = useUpdatePreferences();
  const isVisible = useIsScreenVisible();
  // Deferred, so that another screen is painted before the scene's animations are paused.
  const isPlaying = useDeferredValue(isVisible);
  const [isOverlayShown, setIsOverlayShown] = useState(true);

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
  const activeIndex = places.indexOf(activePlace);

  function handleTap() {
    updatePreferences({ gestureHintDismissed: true });
    setIsOverlayShown((isShown) => !isShown);
  }

  function handleLongPress() {
    updatePreferences({ gestureHintDismissed: true });
    router.push("/ambient");
  }

  return (
    <View style={styles.screen} onLayout={handleLayout}>
      <LookAheadProvider placeId={activePlace.id} isScreenVisible={isVisible}>
        <PlacePager
          places={places}
          activeIndex={activeIndex}
          pageWidth={size.width}
          tapLabel={isOverlayShown ? "Hide details" : "Show details"}
          onSelect={(place) => setActivePlace(place.id)}
          onTap={handleTap}
          onLongPress={handleLongPress}
          renderPage={(place, isIdle) => (
            <PlacePage
              place={place}
              size={size}
              layout={layout}
              isActive={place === activePlace}
              isAnimated={isIdle && isPlaying}
              isOverlayShown={isOverlayShown}
            />
          )}
        />
        {isOverlayShown && (
          <>
            <PageIndicator activeIndex={activeIndex} pageCount={places.length} layout={layout} />
            <TodayFooter place={activePlace} />
          </>
        )}
      </LookAheadProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
});
