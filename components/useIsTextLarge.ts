import { useWindowDimensions } from "react-native";

const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

/** True when the system text size leaves no room for two columns of text on a phone. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
}
