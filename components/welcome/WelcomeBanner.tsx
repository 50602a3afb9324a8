import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getMoment } from "@/almanac/moment";
import { FooterScrim } from "../overlay/FooterScrim";
import { OverlayText } from "../overlay/OverlayText";
import { Scene } from "../scene/Scene";
import { scaleSize, SPACING } from "../theme";
import type { Size } from "../useLayoutSize";

// No place is known yet, so the cover picture is a fixed sunrise on the Oregon coast.
const COVER_OBSERVER = { lat: 44.64, lon: -124.05, timezone: "America/Los_Angeles" };
const COVER_INSTANT = Date.parse("2027-01-07T16:12:00Z");

const TITLE_WIDTH = scaleSize(280);
const TITLE_HEIGHT = scaleSize(104);

export function WelcomeBanner({ width, height }: Size) {
  const insets = useSafeAreaInsets();
  const [moment] = useState(() =>
    getMoment(COVER_OBSERVER, { weather: null, tides: null }, COVER_INSTANT),
  );
  const x = width > height ? insets.left + SPACING.lg : (width - TITLE_WIDTH) / 2;
  const y = Math.max(insets.top, SPACING.lg);

  return (
    <View>
      <Scene
        sceneId="coastal"
        moment={moment}
        latitude={COVER_OBSERVER.lat}
        width={width}
        height={height}
        textRegion={{ x, y, width: TITLE_WIDTH, height: TITLE_HEIGHT }}
        isAnimated={false}
      />
      <FooterScrim />
      <View style={[styles.title, { left: x, top: y }]}>
        <OverlayText variant="display" role="heading" maxFontSizeMultiplier={1}>
          Ebbsky
        </OverlayText>
        <OverlayText variant="body" maxFontSizeMultiplier={1}>
          Weather, daylight, moon and tides
        </OverlayText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { position: "absolute", width: TITLE_WIDTH, alignItems: "center" },
});
