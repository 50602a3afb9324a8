import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Place } from "@/almanac/places/place";
import { useIsScreenVisible } from "@/contexts/useIsScreenVisible";
import { useNow } from "@/contexts/useNow";
import { usePreference } from "@/contexts/usePreferences";
import { useMoment, useSceneId } from "@/contexts/useReports";
import { lerp } from "@/utils/math";
import { navigateBack } from "../navigateBack";
import { Scene } from "../scene/Scene";
import { COLORS } from "../theme";
import { useLayoutSize } from "../useLayoutSize";
import { getAmbientLayout } from "./ambientLayout";
import { AmbientOverlay } from "./AmbientOverlay";

// The text dims less than the scene, so that it stays legible at the lowest brightness.
const MIN_TEXT_OPACITY = 0.5;

export function AmbientScreen({ place }: { place: Place }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const moment = useMoment(place, useNow());
  const sceneId = useSceneId(place);
  const brightness = usePreference("ambientBrightness");
  const isVisible = useIsScreenVisible();

  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { size, handleLayout } = useLayoutSize({ width, height });
  const layout = useMemo(
    () => getAmbientLayout(size, insets, fontScale),
    [size, insets, fontScale],
  );

  return (
    <View style={styles.screen} onLayout={handleLayout}>
      <StatusBar hidden />
      <Scene
        sceneId={sceneId}
        moment={moment}
        latitude={place.lat}
        width={size.width}
        height={size.height}
        textRegion={layout.region}
        isAnimated={isVisible}
      />
      <View testID="ambient-dimmer" style={[styles.dimmer, { opacity: 1 - brightness }]} />
      <Pressable
        role="button"
        aria-label="Leave ambient mode"
        onPress={navigateBack}
        style={StyleSheet.absoluteFill}
      />
      <AmbientOverlay
        place={place}
        moment={moment}
        layout={layout}
        opacity={lerp(MIN_TEXT_OPACITY, 1, brightness)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  dimmer: { position: "absolute", inset: 0, backgroundColor: COLORS.background },
});
