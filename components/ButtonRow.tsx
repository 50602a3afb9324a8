import { StyleSheet, View } from "react-native";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";
import { Icon, type IconSource } from "./Icon";
import { scaleSize } from "./theme";

export interface ButtonRowProps {
  /** Names the setting when `title` is its current value. */
  label?: string;
  title: string;
  icon: IconSource;
  onPress: () => void;
}

export function ButtonRow({ label, title, icon, onPress }: ButtonRowProps) {
  return (
    <AppPressable onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        {label !== undefined && (
          <AppText variant="label" color="secondaryText">
            {label}
          </AppText>
        )}
        <AppText variant="title">{title}</AppText>
      </View>
      <Icon source={icon} size={scaleSize(26)} color="secondaryText" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
});
