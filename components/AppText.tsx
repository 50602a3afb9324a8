import { StyleSheet, Text, type TextProps } from "react-native";
import { COLORS, FONT_FAMILY, TEXT_STYLES } from "./theme";

// iOS scales text up to 3.6 times, at which single words are wider than a phone.
export const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: keyof typeof COLORS;
}

export function AppText({ variant = "body", color = "text", style, ...props }: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.text, TEXT_STYLES[variant], { color: COLORS[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY },
});
