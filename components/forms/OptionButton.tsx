import checkIcon from "@iconify-icons/ic/baseline-check";
import { StyleSheet, View } from "react-native";
import { AppPressable } from "../AppPressable";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { scaleSize, SPACING } from "../theme";

interface OptionButtonProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** Unlike a gluestack radio, it also reports a press while it is selected. */
export function OptionButton({ label, description, isSelected, onPress }: OptionButtonProps) {
  return (
    <AppPressable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <AppText variant="title">{label}</AppText>
        {description !== undefined && (
          <AppText variant="label" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {isSelected && <Icon source={checkIcon} size={scaleSize(26)} color="accent" />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingVertical: SPACING.sm },
  text: { flex: 1 },
});
