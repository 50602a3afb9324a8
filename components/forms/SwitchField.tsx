import { Switch } from "@gluestack-ui/themed";
import { StyleSheet, View } from "react-native";
import { AppText } from "../AppText";
import { MIN_TOUCH_SIZE, SPACING, TEXT_STYLES } from "../theme";

interface SwitchFieldProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchField({ label, value, onChange }: SwitchFieldProps) {
  return (
    <View style={styles.row}>
      <AppText aria-hidden variant="heading" onPress={() => onChange(!value)} style={styles.label}>
        {label}
      </AppText>
      <Switch aria-label={label} hitSlop={SPACING.sm} value={value} onToggle={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  // The label also toggles the switch, so it is padded to the size of a touch target.
  label: {
    flex: 1,
    paddingRight: SPACING.md,
    paddingVertical: (MIN_TOUCH_SIZE - TEXT_STYLES.heading.lineHeight) / 2,
  },
});
