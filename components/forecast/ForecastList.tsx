import { StyleSheet, View } from "react-native";
import { describeLastUpdate } from "@/almanac/labels";
import type { Place } from "@/almanac/places/place";
import type { DailyForecast, WeatherReport } from "@/almanac/weather/report";
import { getFetchTime, isReportStale } from "@/almanac/weather/weatherState";
import { useFormatOptions } from "@/contexts/usePreferences";
import { useIsWeatherUnreachable } from "@/contexts/useReports";
import { AppText } from "../AppText";
import { AttributionLink } from "../AttributionLink";
import { RefreshButton } from "../RefreshButton";
import { SPACING } from "../theme";
import { ForecastRow } from "./ForecastRow";

interface ForecastListProps {
  place: Place;
  report: WeatherReport;
  days: DailyForecast[];
  now: number;
}

export function ForecastList({ place, report, days, now }: ForecastListProps) {
  const options = useFormatOptions(place);
  const isUnreachable = useIsWeatherUnreachable(place);
  const isOutdated = isUnreachable || isReportStale(report, now);
  const lastUpdate = describeLastUpdate(getFetchTime(report), now, options);
  const fullRange = {
    lowC: Math.min(...days.map(({ lowC }) => lowC)),
    highC: Math.max(...days.map(({ highC }) => highC)),
  };

  return (
    <View style={styles.container}>
      <View style={styles.line}>
        <AppText variant="caption" color={isOutdated ? "text" : "secondaryText"} style={styles.age}>
          {isUnreachable ? `Can’t update · ${lastUpdate}` : lastUpdate}
        </AppText>
        <RefreshButton place={place} label="Refresh" variant="caption" />
      </View>
      <View role="list" aria-label="Daily forecast" style={styles.days}>
        {days.map((day) => (
          <ForecastRow key={day.date} place={place} day={day} fullRange={fullRange} now={now} />
        ))}
      </View>
      <View style={styles.line}>
        <AttributionLink attribution={report.attribution} />
        <AppText variant="caption" color="secondaryText">
          In °{options.tempUnit}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The first and last lines are taller than their text, so they replace the screen's padding.
  container: { gap: SPACING.sm, marginVertical: -SPACING.md },
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
  },
  age: { flex: 1 },
  days: { gap: SPACING.lg },
});
