import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { MIN_TOUCH_SIZE } from "./theme";

export interface AppPressableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a 44 pt target with a light haptic and a pressed state. */
export function AppPressable({ onPress, style, disabled, ...props }: AppPressableProps) {
  function handlePress() {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  dimmed: { opacity: 0.55 },
});
