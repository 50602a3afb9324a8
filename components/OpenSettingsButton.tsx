import { Linking } from "react-native";
import { TextButton } from "./TextButton";

/** Opens the app's page in the system settings, where a denied permission can be granted. */
export function OpenSettingsButton() {
  return (
    <TextButton
      variant="heading"
      color="accent"
      label="Open Settings"
      onPress={() => void Linking.openSettings()}
    />
  );
}
