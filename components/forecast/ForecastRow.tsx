import umbrellaIcon from "@iconify-icons/wi/umbrella";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Place } from "@/almanac/places/place";
import { getCondition } from "@/almanac/weather/conditions";
import type { DailyForecast } from "@/almanac/weather/report";
import { useFormatOptions } from "@/contexts/usePreferences";
import { AppText } from "../AppText";
import { getConditionIcon } from "../conditionIcons";
import { Icon } from "../Icon";
import { scaleSize, SPACING } from "../theme";
import { useIsTextLarge } from "../useIsTextLarge";
import { getForecastLabels } from "./forecastLabels";
import { TemperatureBar, type TemperatureRange } from "./TemperatureBar";

interface ForecastRowProps {
  place: Place;
  day: DailyForecast;
  /** The lowest and highest temperatures of all rows. */
  fullRange: TemperatureRange;
  now: number;
}

const DATE_COLUMN_WIDTH = scaleSize(66);

export function ForecastRow({ place, day, fullRange, now }: ForecastRowProps) {
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsTextLarge();
  const labels = getForecastLabels(place, day, now, useFormatOptions(place));
  const condition = getCondition(day.conditionCode);

  return (
    <View accessible role="listitem" aria-label={labels.summary} style={!isStacked && styles.row}>
      <View style={[styles.date, { width: DATE_COLUMN_WIDTH * fontScale }]}>
        <AppText variant="heading">{labels.weekday}</AppText>
        <AppText variant="caption" color="secondaryText">
          {labels.date}
        </AppText>
      </View>
      <View style={styles.details}>
        <View style={[styles.line, isStacked && styles.wrappedLine]}>
          <Icon source={getConditionIcon(condition.kind, true)} size={scaleSize(30)} />
          <AppText variant="heading" style={[styles.condition, isStacked && styles.wideCondition]}>
            {condition.label}
          </AppText>
          <Icon source={umbrellaIcon} size={scaleSize(20)} color="secondaryText" />
          <AppText>{day.precipChancePct}%</AppText>
        </View>
        <View style={styles.line}>
          <AppText color="secondaryText" style={styles.low}>
            L {labels.low}
          </AppText>
          <TemperatureBar range={day} fullRange={fullRange} />
          <AppText style={styles.high}>H {labels.high}</AppText>
        </View>
        <View style={styles.sunTimes}>
          {labels.sunTimes.map((text) => (
            <AppText key={text} variant="caption" color="secondaryText">
              {text}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  date: { paddingTop: 2 },
  details: { flex: 1, gap: SPACING.xs },
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  condition: { flex: 1, marginLeft: SPACING.xs },
  wrappedLine: { flexWrap: "wrap" },
  wideCondition: { minWidth: "85%" },
  low: { minWidth: scaleSize(50) },
  high: { minWidth: scaleSize(54), textAlign: "right" },
  sunTimes: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
