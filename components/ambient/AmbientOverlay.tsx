import { StyleSheet, View } from "react-native";
import { WEATHER_UNAVAILABLE_TEXT } from "@/almanac/labels";
import type { Moment } from "@/almanac/moment";
import type { Place } from "@/almanac/places/place";
import { useFormatOptions } from "@/contexts/usePreferences";
import { useIsWeatherUnreachable } from "@/contexts/useReports";
import { formatDate, formatTime } from "@/utils/format";
import { OverlayText } from "../overlay/OverlayText";
import { TideLine } from "../overlay/TideLine";
import { useDataAgeLabel } from "../overlay/useDataAgeLabel";
import { describeCondition, describeTemperature } from "../overlay/weatherLabels";
import { SPACING } from "../theme";
import { getOverlayShift, MAX_SHIFT, type AmbientLayout } from "./ambientLayout";

interface AmbientOverlayProps {
  place: Place;
  moment: Moment;
  layout: AmbientLayout;
  opacity: number;
}

export function AmbientOverlay({ place, moment, layout, opacity }: AmbientOverlayProps) {
  const options = useFormatOptions(place);
  const dataAgeLabel = useDataAgeLabel(place);
  const isWeatherUnreachable = useIsWeatherUnreachable(place);
  const { instant, weather } = moment;
  const { region, clockFontSize } = layout;
  const [digits, dayPeriod] = formatTime(instant, options).split(" ");
  const shift = getOverlayShift(instant);
  const position = {
    left: region.x + shift.x,
    top: region.y + shift.y,
    width: region.width - MAX_SHIFT,
  };

  return (
    <View testID="ambient-overlay" style={[styles.overlay, position, { opacity }]}>
      <View accessible style={styles.clock}>
        <OverlayText
          maxFontSizeMultiplier={1}
          style={{ fontSize: clockFontSize, lineHeight: clockFontSize * 1.1 }}
        >
          {digits}
        </OverlayText>
        <OverlayText variant="heading">{dayPeriod}</OverlayText>
      </View>
      {weather && (
        <OverlayText variant="heading">
          {describeTemperature(weather, options)} {describeCondition(weather)}
        </OverlayText>
      )}
      {!weather && isWeatherUnreachable && <OverlayText>{WEATHER_UNAVAILABLE_TEXT}</OverlayText>}
      <OverlayText>
        {formatDate(instant, options)} · {place.name}
      </OverlayText>
      <TideLine place={place} moment={moment} />
      {dataAgeLabel !== null && <OverlayText variant="caption">{dataAgeLabel}</OverlayText>}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", gap: 2, pointerEvents: "none" },
  clock: { flexDirection: "row", alignItems: "baseline", gap: SPACING.sm },
});
