import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { describeMoon, describeSunTimes } from "@/almanac/labels";
import type { Moment } from "@/almanac/moment";
import type { Place } from "@/almanac/places/place";
import { getDisplayedSunTimes } from "@/almanac/sky/sunTimes";
import { useFormatOptions } from "@/contexts/usePreferences";
import { formatDate, formatTime } from "@/utils/format";
import { OverlayText } from "../overlay/OverlayText";
import { TideLine } from "../overlay/TideLine";
import { SPACING } from "../theme";
import type { OverlayLayout } from "./overlayLayout";
import { WeatherSummary } from "./WeatherSummary";

// A longer name needs the smaller type to fit on one line.
const MAX_HEADING_LENGTH = 30;

interface OverlayProps {
  place: Place;
  moment: Moment;
  layout: OverlayLayout;
}

export const Overlay = memo(function Overlay({ place, moment, layout }: OverlayProps) {
  const { region, alignment, temperatureHeight } = layout;
  const options = useFormatOptions(place);
  const { instant } = moment;
  const sunTimes = getDisplayedSunTimes(place, instant);
  const position = { left: region.x, top: region.y, width: region.width };
  const textStyle = alignment === "center" && styles.centeredText;

  return (
    <View testID="overlay" style={[styles.overlay, position, { alignItems: alignment }]}>
      <OverlayText
        variant={place.name.length > MAX_HEADING_LENGTH ? "body" : "heading"}
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.name}
      >
        {place.name}
      </OverlayText>
      <View accessible testID="clock" style={styles.clock}>
        <OverlayText variant="title">{formatTime(instant, options)}</OverlayText>
        <OverlayText>{formatDate(instant, options)}</OverlayText>
      </View>
      <WeatherSummary place={place} moment={moment} temperatureHeight={temperatureHeight} />
      <OverlayText testID="sun-times" style={textStyle}>
        {describeSunTimes(sunTimes, instant, options).join(" · ")}
      </OverlayText>
      <OverlayText testID="moon-phase">{describeMoon(moment.moon)}</OverlayText>
      <TideLine place={place} moment={moment} />
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: "absolute", gap: 1 },
  name: { maxWidth: "100%" },
  centeredText: { textAlign: "center" },
  clock: { flexDirection: "row", alignItems: "baseline", gap: SPACING.sm },
});
