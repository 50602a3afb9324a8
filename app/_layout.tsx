import { Stack, type ErrorBoundaryProps } from "expo-router";
import { StyleSheet, View } from "react-native";
import { ErrorScreen } from "@/components/ErrorScreen";
import { useHideLaunchScreen } from "@/components/launch/useHideLaunchScreen";
import { StorageNotice } from "@/components/StorageNotice";
import { COLORS } from "@/components/theme";
import { useStorageStatus } from "@/contexts/useStorageStatus";

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <ErrorScreen title="Something went wrong" onRetry={retry} />;
}

export default function RootLayout() {
  useHideLaunchScreen();
  const { loadStatus, retryLoad } = useStorageStatus();

  return (
    <View style={styles.root}>
      <StorageNotice />
      {loadStatus === "failed" && (
        <ErrorScreen title="Couldn’t open your saved data" onRetry={retryLoad} />
      )}
      {loadStatus === "loaded" && (
        <Stack screenOptions={{ headerShown: false, contentStyle: styles.root }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen
            name="ambient"
            options={{ animation: "fade", autoHideHomeIndicator: true, navigationBarHidden: true }}
          />
          {/* From iOS 26 a swipe anywhere goes back, which would take over the slider's drag. */}
          <Stack.Screen name="settings/brightness" options={{ fullScreenGestureEnabled: false }} />
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background },
});
