import dragIcon from "@iconify-icons/ic/baseline-drag-handle";
import { StyleSheet, View } from "react-native";
import { Icon } from "../Icon";
import { scaleSize, SPACING } from "../theme";

export function DragHandle() {
  return (
    <View testID="drag-handle" style={styles.handle}>
      <Icon source={dragIcon} size={scaleSize(26)} color="secondaryText" />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { padding: SPACING.md },
});
