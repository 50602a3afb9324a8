import { StyleSheet, Text, type TextProps } from "react-native";
import { COLORS, FONT_FAMILY, TEXT_STYLES } from "./theme";

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: keyof typeof COLORS;
}

export function AppText({ variant = "body", color = "text", style, ...props }: AppTextProps) {
  return (
    <Text {...props} style={[styles.text, TEXT_STYLES[variant], { color: COLORS[color] }, style]} />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY },
});
