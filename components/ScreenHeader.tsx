import backIcon from "@iconify-icons/ic/baseline-arrow-back-ios-new";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { IconButton, type IconButtonProps } from "./IconButton";
import { navigateBack } from "./navigateBack";
import { MIN_TOUCH_SIZE, SPACING } from "./theme";

interface ScreenHeaderProps {
  title: string;
  hasBackButton: boolean;
  action?: IconButtonProps;
}

export function ScreenHeader({ title, hasBackButton, action }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.buttonSlot}>
        {hasBackButton && <IconButton icon={backIcon} label="Back" onPress={navigateBack} />}
      </View>
      <AppText variant="heading" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.buttonSlot}>{action && <IconButton {...action} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  buttonSlot: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  title: { flex: 1, textAlign: "center" },
});
