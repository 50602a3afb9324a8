import { use } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Place } from "@/almanac/places/place";
import { useReports } from "@/contexts/useReports";
import { AppPressable } from "../AppPressable";
import { AttributionLink } from "../AttributionLink";
import { useDataAgeLabel } from "../overlay/useDataAgeLabel";
import { MAX_COLUMN_WIDTH, SPACING } from "../theme";
import { Badge } from "./Badge";
import { GestureHint } from "./GestureHint";
import { LookAheadContext } from "./LookAheadProvider";
import { LookAheadStrip } from "./LookAheadStrip";

export function TodayFooter({ place }: { place: Place }) {
  const { instant, setInstant } = use(LookAheadContext);
  const { weather } = useReports(place);
  const dataAgeLabel = useDataAgeLabel(place);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.footer, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {instant === null && <GestureHint />}
      {/* Badges keep to the side, because the middle of the foreground shows the tide. */}
      <View style={[styles.column, styles.badges]}>
        {instant !== null && (
          <AppPressable onPress={() => setInstant(null)} style={styles.backButton}>
            <Badge text="Back to now" />
          </AppPressable>
        )}
        {dataAgeLabel !== null && <Badge testID="data-age" text={dataAgeLabel} />}
      </View>
      <View style={[styles.column, styles.controls]}>
        <LookAheadStrip place={place} instant={instant} onChange={setInstant} />
        {weather && <AttributionLink attribution={weather.attribution} color="text" isStacked />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  column: { width: "100%", maxWidth: MAX_COLUMN_WIDTH, paddingHorizontal: SPACING.md },
  badges: { alignItems: "flex-end", gap: SPACING.xs, pointerEvents: "box-none" },
  backButton: { justifyContent: "flex-end" },
  controls: { flexDirection: "row", alignItems: "center", gap: SPACING.md, opacity: 0.85 },
});
