import { useWindowDimensions } from "react-native";
import { MAX_COLUMN_WIDTH, SPACING } from "./theme";

/** The width of a `Screen`'s content, for a drawing that needs its size before layout. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH) - 2 * SPACING.lg;
}
