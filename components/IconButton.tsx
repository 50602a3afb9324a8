import { StyleSheet } from "react-native";
import { AppPressable } from "./AppPressable";
import { Icon, type IconSource } from "./Icon";
import { scaleSize } from "./theme";

export interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, onPress }: IconButtonProps) {
  return (
    <AppPressable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon source={icon} size={scaleSize(26)} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center" },
});
