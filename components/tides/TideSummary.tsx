import upIcon from "@iconify-icons/ic/baseline-north";
import downIcon from "@iconify-icons/ic/baseline-south";
import { StyleSheet, View } from "react-native";
import { EXTREME_NAMES } from "@/almanac/labels";
import type { TideState } from "@/almanac/tides/tideState";
import { formatDuration, formatHeight, type FormatOptions } from "@/utils/format";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { scaleSize, SPACING } from "../theme";

interface TideSummaryProps {
  tide: TideState;
  now: number;
  options: FormatOptions;
}

export function TideSummary({ tide, now, options }: TideSummaryProps) {
  const { heightM, isRising, nextExtreme } = tide;
  const direction = isRising ? "Rising" : "Falling";
  const extremeName = EXTREME_NAMES[nextExtreme.type].toLowerCase();

  return (
    <View accessible testID="tide-summary" style={styles.summary}>
      <View style={styles.height}>
        <AppText variant="display" maxFontSizeMultiplier={1.2}>
          {formatHeight(heightM, options)}
        </AppText>
        <Icon source={isRising ? upIcon : downIcon} size={scaleSize(36)} color="accent" />
      </View>
      <AppText variant="heading">
        {direction}, {extremeName} in {formatDuration(nextExtreme.time - now)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the space that the display type's line height leaves above its digits.
  summary: { marginTop: -SPACING.md },
  height: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
});
