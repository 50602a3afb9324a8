import { PublicSans_400Regular } from "@expo-google-fonts/public-sans/400Regular";
import { useFonts } from "expo-font";
import { Stack, type ErrorBoundaryProps } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { ErrorScreen } from "@/components/ErrorScreen";
import { StorageNotice } from "@/components/StorageNotice";
import { COLORS, FONT_FAMILY } from "@/components/theme";
import { usePreloadLazyComponents } from "@/components/useLazyComponents";
import { useFinishLoadAfterPaint } from "@/contexts/useFinishLoadAfterPaint";
import { useStorageStatus } from "@/contexts/useStorageStatus";

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <ErrorScreen title="Something went wrong" onRetry={retry} />;
}

export default function RootLayout() {
  // Native builds embed the font, so the first render does not wait for this.
  useFonts({ [FONT_FAMILY]: PublicSans_400Regular });
  usePreloadLazyComponents();
  useFinishLoadAfterPaint();
  const { loadStatus, retryLoad } = useStorageStatus();

  return (
    <View style={styles.root}>
      <StatusBar style="light" />
      <StorageNotice />
      {loadStatus === "failed" && (
        <ErrorScreen title="Couldn’t open your saved data" onRetry={retryLoad} />
      )}
      {(loadStatus === "partial" || loadStatus === "loaded") && (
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
