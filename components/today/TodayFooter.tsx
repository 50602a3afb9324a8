import { use } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Place } from "@/almanac/places/place";
import { useReports } from "@/contexts/useReports";
import { AppPressable } from "../AppPressable";
import { AttributionLink } from "../AttributionLink";
import { MAX_COLUMN_WIDTH, SPACING } from "../theme";
import { Badge } from "./Badge";
import { GestureHint } from "./GestureHint";
import { LookAheadContext } from "./LookAheadProvider";
import { LookAheadStrip } from "./LookAheadStrip";
import { useDataAgeLabel } from "./useDataAgeLabel";

export function TodayFooter({ place }: { place: Place }) {
  const { instant, setInstant } = use(LookAheadContext);
  const { weather } = useReports(place);
  const dataAgeLabel = useDataAgeLabel(place);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.footer, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {instant === null ? (
        <GestureHint />
      ) : (
        <AppPressable onPress={() => setInstant(null)}>
          <Badge text="Forecast · Back to now" />
        </AppPressable>
      )}
      {dataAgeLabel !== null && <Badge testID="data-age" text={dataAgeLabel} />}
      <View testID="footer-controls" style={styles.controls}>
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
    gap: SPACING.xs,
    pointerEvents: "box-none",
  },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    width: "100%",
    maxWidth: MAX_COLUMN_WIDTH,
    paddingHorizontal: SPACING.md,
    opacity: 0.85,
  },
});
