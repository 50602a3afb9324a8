import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "../AppText";
import { COLORS, scaleSize, SPACING } from "../theme";

interface SwipeToDeleteProps {
  isEnabled: boolean;
  onSwipingChange: (isSwiping: boolean) => void;
  onDelete: () => void;
  children: ReactNode;
}

// A shorter swipe springs back, so that an accidental swipe deletes nothing.
const DELETE_DISTANCE = scaleSize(140);

function renderDeleteLabel() {
  return (
    <View aria-hidden style={styles.action}>
      <AppText variant="heading" color="background">
        Delete
      </AppText>
    </View>
  );
}

export function SwipeToDelete({
  isEnabled,
  onSwipingChange,
  onDelete,
  children,
}: SwipeToDeleteProps) {
  return (
    <Swipeable
      enabled={isEnabled}
      rightThreshold={DELETE_DISTANCE}
      renderRightActions={renderDeleteLabel}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableOpen={onDelete}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: SPACING.lg,
    backgroundColor: COLORS.text,
  },
});
