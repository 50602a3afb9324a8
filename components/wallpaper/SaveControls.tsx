import { StyleSheet, View } from "react-native";
import { ErrorMessage } from "../forms/ErrorMessage";
import { OpenSettingsButton } from "../OpenSettingsButton";
import { TextButton } from "../TextButton";
import { SPACING } from "../theme";
import type { SaveError, SaveState } from "./useWallpaperSave";

const ERROR_MESSAGES: Record<SaveError, string> = {
  permissionDenied:
    "Ebbsky isn’t allowed to add photos. Allow that in Settings, then save again. It never sees your library.",
  failed: "Couldn’t save the images. Free some space, then try again.",
  partlySaved:
    "Couldn’t finish saving the pair. What reached Photos stays there. Free some space, then try again.",
};

interface SaveControlsProps {
  saveState: SaveState;
  onSave: () => void;
}

export function SaveControls({ saveState, onSave }: SaveControlsProps) {
  const error = saveState.status === "error" ? saveState.error : null;
  const isSaving = saveState.status === "requestingPermission" || saveState.status === "capturing";
  return (
    <View style={styles.controls}>
      {error && <ErrorMessage message={ERROR_MESSAGES[error]} />}
      {error === "permissionDenied" && <OpenSettingsButton />}
      <TextButton
        label={isSaving ? "Saving…" : "Save to Photos"}
        color="accent"
        disabled={isSaving}
        onPress={onSave}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
