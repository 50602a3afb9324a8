import { PublicSans_400Regular } from "@expo-google-fonts/public-sans/400Regular";
import { useFonts } from "expo-font";
import { lazy, Suspense, useState } from "react";
import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useAppState } from "@/contexts/RuntimeContext";
import { useFinishLoadAfterPaint } from "@/contexts/useFinishLoadAfterPaint";
import { COLORS, FONT_FAMILY } from "../theme";
import { LaunchScreen } from "./LaunchScreen";
import { SetLaunchScreenShownContext } from "./useHideLaunchScreen";

const AppRouter = lazy(async () => ({ default: (await import("../lazyComponents")).AppRouter }));

/** Paints the launch screen first, then loads the router and every other screen. */
export function AppShell() {
  // Native builds embed the font, so the first render does not wait for this.
  useFonts({ [FONT_FAMILY]: PublicSans_400Regular });
  useFinishLoadAfterPaint();
  const loadStatus = useAppState((state) => state.loadStatus);
  const [isLaunchScreenShown, setIsLaunchScreenShown] = useState(true);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.root}>
      <StatusBar style="light" />
      {isLaunchScreenShown && <LaunchScreen />}
      {(loadStatus === "loaded" || loadStatus === "failed") && (
        <SetLaunchScreenShownContext value={setIsLaunchScreenShown}>
          <Suspense>
            <AppRouter />
          </Suspense>
        </SetLaunchScreenShownContext>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: COLORS.background },
});
