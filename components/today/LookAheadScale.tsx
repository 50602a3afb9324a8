import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { Place } from "@/almanac/places/place";
import { getSunState, isSunUp } from "@/almanac/sky/sun";
import { formatWeekday } from "@/utils/format";
import { addDays, getLocalDate, getLocalNoon, HOUR_MS } from "@/utils/time";
import { AppText } from "../AppText";
import { COLORS } from "../theme";
import { getStripFraction, LOOK_AHEAD_HOUR_COUNT } from "./lookAheadRange";

export const TICK_CENTER_Y = 13;

const DAY_TICK_HEIGHT = 9;
const NIGHT_TICK_HEIGHT = 2;
const LABEL_WIDTH = 36;

interface LookAheadScaleProps {
  place: Place;
  rangeStart: number;
  width: number;
}

function buildTickPath({ place, rangeStart, width }: LookAheadScaleProps): string {
  return Array.from({ length: LOOK_AHEAD_HOUR_COUNT }, (_, hourIndex) => {
    const instant = rangeStart + hourIndex * HOUR_MS;
    const x = getStripFraction(instant, rangeStart) * width;
    const height = isSunUp(getSunState(place, instant)) ? DAY_TICK_HEIGHT : NIGHT_TICK_HEIGHT;
    return `M${x.toFixed(1)} ${TICK_CENTER_Y - height / 2}v${height}`;
  }).join("");
}

/** Centers each weekday on its noon, omitting those that would overlap "Now" or the right edge. */
function listDayLabels({ place, rangeStart, width }: LookAheadScaleProps) {
  const today = getLocalDate(rangeStart, place.timezone);
  return [0, 1, 2]
    .map((dayOffset) => {
      const date = addDays(today, dayOffset);
      const noonX = getStripFraction(getLocalNoon(date, place.timezone), rangeStart) * width;
      return { text: formatWeekday(date), left: noonX - LABEL_WIDTH / 2 };
    })
    .filter(({ left }) => left >= LABEL_WIDTH * 0.75 && left + LABEL_WIDTH <= width);
}

/** One tick per hour, tall in daylight and short at night, above the weekday labels. */
export const LookAheadScale = memo(function LookAheadScale(props: LookAheadScaleProps) {
  const labels = [{ text: "Now", left: -LABEL_WIDTH / 4 }, ...listDayLabels(props)];
  return (
    <View aria-hidden>
      <Svg width={props.width} height={TICK_CENTER_Y * 2}>
        <Path
          d={buildTickPath(props)}
          stroke={COLORS.text}
          strokeOpacity={0.7}
          strokeWidth={1.2}
          strokeLinecap="round"
        />
      </Svg>
      {labels.map(({ text, left }) => (
        <AppText
          key={text}
          variant="caption"
          maxFontSizeMultiplier={1.1}
          style={[styles.label, { left }]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  label: { position: "absolute", top: TICK_CENTER_Y + 9, width: LABEL_WIDTH, textAlign: "center" },
});
