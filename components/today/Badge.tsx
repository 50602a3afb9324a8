import { StyleSheet, View } from "react-native";
import { OverlayText } from "../overlay/OverlayText";
import { SPACING } from "../theme";

/** A short status on its own dark background, legible over any part of a scene. */
export function Badge({ text, testID }: { text: string; testID?: string }) {
  return (
    <View testID={testID} style={styles.badge}>
      <OverlayText variant="caption" style={styles.text}>
        {text}
      </OverlayText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: 18,
    backgroundColor: "rgba(0, 0, 0, 0.66)",
  },
  text: { textAlign: "center" },
});
