import { StyleSheet, View } from "react-native";
import { WEATHER_UNAVAILABLE_TEXT } from "@/almanac/labels";
import type { Moment } from "@/almanac/moment";
import type { Place } from "@/almanac/places/place";
import { isSunUp } from "@/almanac/sky/sun";
import { getCondition } from "@/almanac/weather/conditions";
import { useFormatOptions } from "@/contexts/usePreferences";
import { useIsWeatherUnreachable } from "@/contexts/useReports";
import { getConditionIcon } from "../conditionIcons";
import { Icon } from "../Icon";
import { OverlayText } from "../overlay/OverlayText";
import { describeCondition } from "../overlay/weatherLabels";
import { SPACING } from "../theme";
import { Temperature } from "./Temperature";
import { WeatherDetails } from "./WeatherDetails";

const ICON_SIZE_RATIO = 0.85;

interface WeatherSummaryProps {
  place: Place;
  moment: Moment;
  temperatureHeight: number;
}

export function WeatherSummary({ place, moment, temperatureHeight }: WeatherSummaryProps) {
  const options = useFormatOptions(place);
  const isUnreachable = useIsWeatherUnreachable(place);
  const { weather, sun } = moment;

  if (!weather) {
    return (
      <View style={[styles.row, { minHeight: temperatureHeight }]}>
        <OverlayText variant="heading">
          {isUnreachable ? WEATHER_UNAVAILABLE_TEXT : "Loading weather…"}
        </OverlayText>
      </View>
    );
  }

  const icon = getConditionIcon(getCondition(weather.conditionCode).kind, isSunUp(sun));
  return (
    <>
      <View style={styles.row}>
        <Icon source={icon} size={temperatureHeight * ICON_SIZE_RATIO} />
        <Temperature weather={weather} units={options} height={temperatureHeight} />
      </View>
      <OverlayText testID="condition" variant="heading" style={styles.condition}>
        {describeCondition(weather)}
      </OverlayText>
      <WeatherDetails weather={weather} units={options} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  condition: { marginBottom: SPACING.sm },
});
