import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { COLORS } from "../theme";

/** Fades the bottom of a scene into the background, so that text there is legible. */
export const FooterScrim = memo(function FooterScrim() {
  const gradientId = useId();
  // A native shape resolves a percentage only once, so it would keep its width after a rotation.
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={COLORS.background} stopOpacity={0} />
            <Stop offset={0.2} stopColor={COLORS.background} stopOpacity={0.14} />
            <Stop offset={0.55} stopColor={COLORS.background} stopOpacity={0.64} />
            <Stop offset={1} stopColor={COLORS.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  // The 1 pt overlap hides the seam that pixel rounding leaves below the scene.
  scrim: { position: "absolute", left: 0, right: 0, bottom: -1, height: 84, pointerEvents: "none" },
});
