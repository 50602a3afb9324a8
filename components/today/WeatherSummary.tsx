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
import { scaleSize, SPACING } from "../theme";
import { OverlayText } from "./OverlayText";
import { WeatherDetails } from "./WeatherDetails";
import { describeCondition, describeTemperature } from "./weatherLabels";

const TEMPERATURE_LINE_HEIGHT = scaleSize(90);

export function WeatherSummary({ place, moment }: { place: Place; moment: Moment }) {
  const options = useFormatOptions(place);
  const isUnreachable = useIsWeatherUnreachable(place);
  const { weather, sun } = moment;

  if (!weather) {
    return (
      <View style={styles.placeholder}>
        <OverlayText variant="heading">
          {isUnreachable ? WEATHER_UNAVAILABLE_TEXT : "Loading weather…"}
        </OverlayText>
      </View>
    );
  }

  const isDaily = weather.source === "daily";
  const icon = getConditionIcon(getCondition(weather.conditionCode).kind, isSunUp(sun));
  return (
    <>
      <View style={styles.temperatureRow}>
        <Icon source={icon} size={scaleSize(76)} />
        <View accessible testID="temperature">
          <OverlayText
            maxFontSizeMultiplier={1}
            style={isDaily ? styles.highAndLow : styles.temperature}
          >
            {describeTemperature(weather, options)}
          </OverlayText>
          {!isDaily && (
            <OverlayText variant="heading" maxFontSizeMultiplier={1} style={styles.unit}>
              {options.tempUnit}
            </OverlayText>
          )}
        </View>
      </View>
      <OverlayText testID="condition" variant="heading" style={styles.condition}>
        {describeCondition(weather)}
      </OverlayText>
      <WeatherDetails weather={weather} units={options} />
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: TEMPERATURE_LINE_HEIGHT, justifyContent: "center" },
  temperatureRow: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  temperature: { fontSize: scaleSize(84), lineHeight: TEMPERATURE_LINE_HEIGHT },
  highAndLow: { fontSize: scaleSize(36), lineHeight: TEMPERATURE_LINE_HEIGHT },
  // Places the unit letter under the degree sign.
  unit: { position: "absolute", right: scaleSize(10), bottom: scaleSize(9) },
  condition: { marginBottom: SPACING.sm },
});
