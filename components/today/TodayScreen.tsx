import { router } from "expo-router";
import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Place } from "@/almanac/places/place";
import { useIsScreenVisible } from "@/contexts/useIsScreenVisible";
import { usePlaceActions, usePlaces } from "@/contexts/usePlaces";
import { useUpdatePreferences } from "@/contexts/usePreferences";
import { LookAheadProvider } from "./LookAheadProvider";
import { PageIndicator } from "./PageIndicator";
import { PlacePage } from "./PlacePage";
import { PlacePager } from "./PlacePager";
import { TodayFooter } from "./TodayFooter";
import { useTodayLayout } from "./useTodayLayout";

export function TodayScreen({ activePlace }: { activePlace: Place }) {
  const places = usePlaces();
  const { setActivePlace } = usePlaceActions();
  const updatePreferences = useUpdatePreferences();
  const isVisible = useIsScreenVisible();
  // Deferred, so that another screen is painted before the scene's animations are paused.
  const isPlaying = useDeferredValue(isVisible);
  const [isOverlayShown, setIsOverlayShown] = useState(true);
  const { size, layout, handleLayout } = useTodayLayout();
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
