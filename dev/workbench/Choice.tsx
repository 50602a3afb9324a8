import { StyleSheet, View } from "react-native";
import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { SPACING } from "@/components/theme";

interface ChoiceProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  onChange: (option: Option) => void;
  getOptionLabel?: (option: Option) => string;
}

export function Choice<Option>({
  label,
  options,
  value,
  onChange,
  getOptionLabel = String,
}: ChoiceProps<Option>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <AppText variant="caption" color="accent">
        {label}
      </AppText>
      <View style={styles.options}>
        {options.map((option) => (
          <AppPressable
            key={getOptionLabel(option)}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
          >
            <AppText
              variant="label"
              color={option === value ? "text" : "secondaryText"}
              style={option === value && styles.selected}
            >
              {getOptionLabel(option)}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md },
  selected: { textDecorationLine: "underline" },
});
