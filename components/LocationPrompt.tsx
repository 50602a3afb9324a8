import locationIcon from "@iconify-icons/ic/baseline-near-me";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLocation } from "@/contexts/useLocation";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";
import { ErrorMessage } from "./forms/ErrorMessage";
import { Icon } from "./Icon";
import { OpenSettingsButton } from "./OpenSettingsButton";
import { scaleSize, SPACING } from "./theme";

/** Requests the location permission, and explains a refusal. */
export function LocationPrompt({ onGranted }: { onGranted?: () => void }) {
  const { permission, requestPermission } = useLocation();
  const [hasRequested, setHasRequested] = useState(false);

  async function handlePress() {
    if ((await requestPermission()) === "granted") onGranted?.();
    setHasRequested(true);
  }

  return (
    <View>
      <AppPressable onPress={handlePress} style={styles.button}>
        <Icon source={locationIcon} size={scaleSize(22)} color="accent" />
        <AppText variant="heading" color="accent" style={styles.label}>
          Use my location
        </AppText>
      </AppPressable>
      {hasRequested && permission !== "granted" && (
        <>
          <ErrorMessage message="Location access is off for Ebbsky." />
          <OpenSettingsButton />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { flex: 1 },
});
