import { Radio, RadioGroup, RadioIndicator } from "@gluestack-ui/themed";
import { selectionAsync } from "expo-haptics";
import { useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../AppText";
import { COLORS, MIN_TOUCH_SIZE, SPACING } from "../theme";
import { useIsTextLarge } from "../useIsTextLarge";
import { FieldLabel } from "./FieldLabel";

export interface RadioOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface RadioFieldProps<Value> {
  label: string;
  options: readonly RadioOption<Value>[];
  /** Compared with each option's value by identity. */
  value: Value;
  onChange: (value: Value) => void;
  /** Lays short options out in two columns. */
  isCompact?: boolean;
}

export function RadioField<Value>(props: RadioFieldProps<Value>) {
  const { label, options, value, isCompact = false } = props;
  const isTextLarge = useIsTextLarge();
  const selectedIndex = options.findIndex((option) => option.value === value);

  // A gluestack radio keeps its change handler until its own checked state changes.
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });

  function handleChange(index: string) {
    const option = latestProps.current.options[Number(index)];
    if (!option) return;
    void selectionAsync();
    latestProps.current.onChange(option.value);
  }

  return (
    <View>
      <FieldLabel label={label} />
      <RadioGroup aria-label={label} value={String(selectedIndex)} onChange={handleChange}>
        <View style={isCompact && !isTextLarge && styles.columns}>
          {options.map((option, index) => (
            <Radio
              key={index}
              value={String(index)}
              aria-label={[option.label, option.description].filter(Boolean).join(", ")}
              style={styles.option}
            >
              <RadioIndicator>
                {index === selectedIndex && <View style={styles.dot} />}
              </RadioIndicator>
              <View style={styles.text}>
                <AppText variant="heading">{option.label}</AppText>
                {option.description !== undefined && (
                  <AppText variant="label" color="secondaryText">
                    {option.description}
                  </AppText>
                )}
              </View>
            </Radio>
          ))}
        </View>
      </RadioGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap" },
  option: {
    minWidth: "50%",
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: COLORS.accent },
  text: { flexShrink: 1 },
});
