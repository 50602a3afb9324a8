import { StyleSheet, View } from "react-native";
import type { WeatherState } from "@/almanac/weather/weatherState";
import type { Units } from "@/utils/units";
import { AppText } from "../AppText";
import { describeTemperature } from "../overlay/weatherLabels";

// Fractions of `height`.
const FONT_SIZE_RATIO = 0.93;
const HIGH_AND_LOW_FONT_SIZE_RATIO = 0.4;
const UNIT_FONT_SIZE_RATIO = 0.24;
const UNIT_INSET_RATIO = 0.12;

interface TemperatureProps {
  weather: WeatherState;
  units: Units;
  height: number;
}

/** The large temperature, with its unit letter under the degree sign, or the day's high and low. */
export function Temperature({ weather, units, height }: TemperatureProps) {
  const isDaily = weather.source === "daily";
  const fontSize = height * (isDaily ? HIGH_AND_LOW_FONT_SIZE_RATIO : FONT_SIZE_RATIO);
  const unitStyle = {
    fontSize: height * UNIT_FONT_SIZE_RATIO,
    lineHeight: height * UNIT_FONT_SIZE_RATIO,
    right: height * UNIT_INSET_RATIO,
    bottom: height * UNIT_INSET_RATIO,
  };

  return (
    <View accessible testID="temperature">
      <AppText maxFontSizeMultiplier={1} style={{ fontSize, lineHeight: height }}>
        {describeTemperature(weather, units)}
      </AppText>
      {!isDaily && (
        <AppText maxFontSizeMultiplier={1} style={[styles.unit, unitStyle]}>
          {units.tempUnit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { position: "absolute" },
});
