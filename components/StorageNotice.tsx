import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useStorageStatus } from "@/contexts/useStorageStatus";
import { AppText } from "./AppText";
import { TextButton } from "./TextButton";
import { COLORS, SPACING } from "./theme";
import { useAnnouncement } from "./useAnnouncement";

const MESSAGES = {
  writeFailed: "Your latest changes aren’t saved yet. Free some space, then try again.",
  corrupt: "Some saved data is damaged and was set aside. Everything else is here.",
  newerVersion:
    "Some data was saved by a newer Ebbsky. Update the app to see it; until then, changes to it aren’t saved.",
};

/** A banner for a failed write or a skipped record. Renders nothing otherwise. */
export function StorageNotice() {
  const { readError, hasWriteError, retrySave, dismissReadError } = useStorageStatus();
  const error = hasWriteError ? "writeFailed" : readError;
  useAnnouncement(error && MESSAGES[error]);
  if (!error) return null;

  return (
    <SafeAreaView edges={["top", "left", "right"]} style={styles.banner}>
      <AppText role="alert" variant="label" style={styles.message}>
        {MESSAGES[error]}
      </AppText>
      <TextButton
        variant="body"
        color="accent"
        label={hasWriteError ? "Try again" : "OK"}
        onPress={hasWriteError ? retrySave : dismissReadError}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    backgroundColor: COLORS.background,
  },
  message: { flex: 1 },
});
