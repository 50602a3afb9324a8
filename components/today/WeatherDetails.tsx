import humidityIcon from "@iconify-icons/wi/humidity";
import windIcon from "@iconify-icons/wi/strong-wind";
import umbrellaIcon from "@iconify-icons/wi/umbrella";
import { StyleSheet, View } from "react-native";
import type { WeatherState } from "@/almanac/weather/weatherState";
import { formatWind } from "@/utils/format";
import type { Units } from "@/utils/units";
import { Icon, type IconSource } from "../Icon";
import { OverlayText } from "../overlay/OverlayText";
import { scaleSize, SPACING } from "../theme";

function Detail({ icon, label, value }: { icon: IconSource; label: string; value: string }) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.detail}>
      <Icon source={icon} size={scaleSize(21)} />
      <OverlayText>{value}</OverlayText>
    </View>
  );
}

export function WeatherDetails({ weather, units }: { weather: WeatherState; units: Units }) {
  return (
    <View style={styles.row}>
      {weather.source !== "daily" && (
        <>
          <Detail
            icon={windIcon}
            label="Wind"
            value={formatWind(weather.windKph, weather.windDirDeg, units)}
          />
          <Detail icon={humidityIcon} label="Humidity" value={`${weather.humidityPct}%`} />
        </>
      )}
      <Detail
        icon={umbrellaIcon}
        label="Chance of precipitation"
        value={`${weather.precipChancePct}%`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md },
  detail: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
