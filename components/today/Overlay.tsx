import { StyleSheet, View } from "react-native";
import { describeMoon, describeSunTimes } from "@/almanac/labels";
import type { Moment } from "@/almanac/moment";
import type { Place } from "@/almanac/places/place";
import { getDisplayedSunTimes } from "@/almanac/sky/sunTimes";
import { useFormatOptions } from "@/contexts/usePreferences";
import { formatDate, formatTime } from "@/utils/format";
import { SPACING } from "../theme";
import type { OverlayLayout } from "./overlayLayout";
import { OverlayText } from "./OverlayText";
import { TideLine } from "./TideLine";
import { WeatherSummary } from "./WeatherSummary";

interface OverlayProps {
  place: Place;
  moment: Moment;
  layout: OverlayLayout;
}

export function Overlay({ place, moment, layout: { region, alignment } }: OverlayProps) {
  const options = useFormatOptions(place);
  const { instant } = moment;
  const sunTimes = getDisplayedSunTimes(place, instant);
  const position = { left: region.x, top: region.y, width: region.width };
  const textStyle = alignment === "center" && styles.centeredText;

  return (
    <View testID="overlay" style={[styles.overlay, position, { alignItems: alignment }]}>
      <OverlayText variant="heading" role="heading" numberOfLines={2} style={textStyle}>
        {place.name}
      </OverlayText>
      <View accessible testID="clock" style={styles.clock}>
        <OverlayText variant="title">{formatTime(instant, options)}</OverlayText>
        <OverlayText>{formatDate(instant, options)}</OverlayText>
      </View>
      <WeatherSummary place={place} moment={moment} />
      <OverlayText testID="sun-times" style={textStyle}>
        {describeSunTimes(sunTimes, instant, options).join(" · ")}
      </OverlayText>
      <OverlayText testID="moon-phase">{describeMoon(moment.moon)}</OverlayText>
      <TideLine place={place} moment={moment} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", gap: 1 },
  centeredText: { textAlign: "center" },
  clock: { flexDirection: "row", alignItems: "baseline", gap: SPACING.sm },
});
