import { Slider, SliderFilledTrack, SliderThumb, SliderTrack } from "@gluestack-ui/themed";
import { useId } from "react";
import { Platform, StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { clamp } from "@/utils/math";
import { AppText } from "../AppText";
import { MIN_TOUCH_SIZE } from "../theme";
import { FieldLabel } from "./FieldLabel";

interface SliderFieldProps {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 4;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

export function SliderField({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
}: SliderFieldProps) {
  const sliderId = useId();

  // gluestack exposes its slider to screen readers only in a browser.
  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const offset = nativeEvent.actionName === "increment" ? step : -step;
    onChange(clamp(value + offset, min, max));
  }

  return (
    <View
      accessible
      accessibilityRole={Platform.select({ native: "adjustable" })}
      accessibilityLabel={Platform.select({ native: label })}
      accessibilityValue={{ text: valueText }}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <FieldLabel label={label} />
      <AppText variant="title">{valueText}</AppText>
      <View style={styles.track}>
        <Slider
          id={sliderId}
          role="group"
          aria-label={label}
          size="lg"
          height={MIN_TOUCH_SIZE}
          sliderTrackHeight={TRACK_HEIGHT}
          value={value}
          minValue={min}
          maxValue={max}
          step={step}
          onChange={onChange}
        >
          <SliderTrack hitSlop={(MIN_TOUCH_SIZE - TRACK_HEIGHT) / 2}>
            <SliderFilledTrack />
          </SliderTrack>
          <SliderThumb hitSlop={(MIN_TOUCH_SIZE - THUMB_SIZE) / 2} />
        </Slider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { paddingHorizontal: THUMB_SIZE / 2 },
});
