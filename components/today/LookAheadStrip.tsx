import { useRef } from "react";
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from "react-native";
import type { Place } from "@/almanac/places/place";
import { useNow } from "@/contexts/useNow";
import { useFormatOptions } from "@/contexts/usePreferences";
import { formatDayAndTime } from "@/utils/format";
import { HOUR_MS } from "@/utils/time";
import { COLORS, MIN_TOUCH_SIZE } from "../theme";
import { useLayoutSize } from "../useLayoutSize";
import {
  getRangeStart,
  getStripFraction,
  getStripInstant,
  LOOK_AHEAD_HOUR_COUNT,
} from "./lookAheadRange";
import { LookAheadScale, TICK_CENTER_Y } from "./LookAheadScale";

const THUMB_SIZE = 12;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface LookAheadStripProps {
  place: Place;
  /** Null is now. */
  instant: number | null;
  onChange: (instant: number | null) => void;
}

/** A slider over the next 48 hours. */
export function LookAheadStrip({ place, instant, onChange }: LookAheadStripProps) {
  const now = useNow();
  const options = useFormatOptions(place);
  const { size, handleLayout } = useLayoutSize({ width: 0, height: MIN_TOUCH_SIZE });
  // `locationX` is unreliable once a touch leaves the view, so moves use `pageX` minus this.
  const leftEdgeX = useRef(0);

  function handleMove({ nativeEvent }: GestureResponderEvent) {
    onChange(getStripInstant((nativeEvent.pageX - leftEdgeX.current) / size.width, now));
  }

  function handleGrant(event: GestureResponderEvent) {
    leftEdgeX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    handleMove(event);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const stepMs = nativeEvent.actionName === "increment" ? HOUR_MS : -HOUR_MS;
    const target = (instant ?? getRangeStart(now)) + stepMs;
    onChange(getStripInstant(getStripFraction(target, now), now));
  }

  const thumbX = instant === null ? 0 : getStripFraction(instant, now) * size.width;
  return (
    <View
      accessible
      // With `role="slider"`, VoiceOver could not adjust it: iOS has a trait only for this name.
      accessibilityRole="adjustable"
      aria-label="Look ahead"
      aria-valuemin={0}
      aria-valuemax={LOOK_AHEAD_HOUR_COUNT}
      aria-valuenow={instant === null ? 0 : Math.ceil((instant - now) / HOUR_MS)}
      aria-valuetext={instant === null ? "Now" : formatDayAndTime(instant, now, options)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onLayout={handleLayout}
      hitSlop={{ left: THUMB_SIZE * 2 }}
      style={styles.strip}
    >
      {size.width > 0 && (
        <LookAheadScale place={place} rangeStart={getRangeStart(now)} width={size.width} />
      )}
      <View style={[styles.thumb, { transform: [{ translateX: thumbX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    marginHorizontal: THUMB_SIZE / 2,
    pointerEvents: "box-only",
    userSelect: "none",
  },
  thumb: {
    position: "absolute",
    left: -THUMB_SIZE / 2,
    top: TICK_CENTER_Y - THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: COLORS.text,
  },
});
