import { ScrollView, StyleSheet } from "react-native";
import { EmptyState } from "../EmptyState";
import { TextButton } from "../TextButton";
import { COLORS, MAX_COLUMN_WIDTH, SPACING } from "../theme";
import { AppModal } from "./AppModal";

interface ConfirmDialogProps {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A full-screen question before a destructive action. */
export function ConfirmDialog({
  title,
  description,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  return (
    <AppModal label={title} onClose={onCancel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.backdrop}
        contentContainerStyle={styles.content}
      >
        <EmptyState title={title} description={description}>
          <TextButton label={confirmLabel} onPress={onConfirm} />
          <TextButton label={cancelLabel} color="accent" onPress={onCancel} />
        </EmptyState>
      </ScrollView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: COLORS.background },
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: "center",
    padding: SPACING.xl,
  },
});
