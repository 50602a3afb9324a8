import errorIcon from "@iconify-icons/ic/baseline-error";
import { StyleSheet, View } from "react-native";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { SPACING, TEXT_STYLES } from "../theme";
import { useAnnouncement } from "../useAnnouncement";

/** An inline error, which a screen reader announces when it appears. */
export function ErrorMessage({ message }: { message: string }) {
  useAnnouncement(message);

  return (
    <View role="alert" style={styles.row}>
      <Icon source={errorIcon} size={TEXT_STYLES.label.lineHeight} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm, marginTop: SPACING.sm },
  message: { flex: 1 },
});
