import { Text, type TextProps } from "react-native-svg";
import { COLORS, FONT_FAMILY } from "../../theme";

export const LABEL_FONT_SIZE = 11;

/** Centered on `x` by default, with its baseline at `y`. */
export function GraphLabel(props: TextProps) {
  return (
    <Text
      fontFamily={FONT_FAMILY}
      fontSize={LABEL_FONT_SIZE}
      fill={COLORS.secondaryText}
      textAnchor="middle"
      {...props}
    />
  );
}
