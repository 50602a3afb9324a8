import { StyleSheet, View } from "react-native";
import { EXTREME_NAMES } from "@/almanac/labels";
import type { TideReport } from "@/almanac/tides/report";
import { getUpcomingExtremes } from "@/almanac/tides/tideState";
import { formatDayAndTime, formatHeight, type FormatOptions } from "@/utils/format";
import { AppText } from "../AppText";
import { scaleSize, SPACING } from "../theme";

interface ExtremeListProps {
  report: TideReport;
  now: number;
  options: FormatOptions;
}

export function ExtremeList({ report, now, options }: ExtremeListProps) {
  return (
    <View role="list" aria-label="Next tides" style={styles.list}>
      {getUpcomingExtremes(report, now).map(({ type, time, heightM }) => (
        <View key={time} accessible role="listitem" style={styles.row}>
          <AppText variant="heading" color="secondaryText" style={styles.type}>
            {EXTREME_NAMES[type]}
          </AppText>
          <AppText variant="heading" style={styles.time}>
            {formatDayAndTime(time, now, options)}
          </AppText>
          <AppText variant="heading">{formatHeight(heightM, options)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: scaleSize(12) },
  row: { flexDirection: "row", gap: SPACING.sm },
  type: { minWidth: scaleSize(58) },
  time: { flex: 1 },
});
