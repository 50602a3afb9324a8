import { PublicSans_300Light } from "@expo-google-fonts/public-sans/300Light";
import { PublicSans_500Medium } from "@expo-google-fonts/public-sans/500Medium";
import { PublicSans_600SemiBold } from "@expo-google-fonts/public-sans/600SemiBold";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { FontStylesContext, type FontStyles } from "@/components/glance/FontStylesContext";
import { FONT_FAMILY, SPACING } from "@/components/theme";
import { selectPlace } from "@/glance/reader/selection";
import { HOUR_MS, MINUTE_MS } from "@/utils/time";
import { Complications } from "./Complications";
import { useWatchDocument } from "./useWatchDocument";
import { WATCH_CASES } from "./watchCases";
import { WatchControls, type WatchSettings } from "./WatchControls";
import { WatchScreen } from "./WatchScreen";

const PAGE_IDS = ["page.scene", "page.forecast", "page.moon", "page.tides"] as const;

// A browser lacks the watch's system font.
const FONT_STYLES: FontStyles = {
  light: { fontFamily: "PublicSans_300Light" },
  regular: { fontFamily: FONT_FAMILY },
  medium: { fontFamily: "PublicSans_500Medium" },
  semibold: { fontFamily: "PublicSans_600SemiBold" },
};

const PHONE_FRAME_STYLE = { border: "3px solid #3a3a3c", borderRadius: 36 };

const DEFAULT_SETTINGS: WatchSettings = {
  watchCase: WATCH_CASES[1],
  clockOffsetHours: 0,
  isDimmed: false,
  isTinted: false,
};

function useSystemTime(): number {
  const [time, setTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTime(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return time;
}

export default function WatchPanel() {
  useFonts({ PublicSans_300Light, PublicSans_500Medium, PublicSans_600SemiBold });
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const [placeId, setPlaceId] = useState<string | null>(null);
  const { watchCase, clockOffsetHours, lastSyncTime, isDimmed, isTinted } = settings;
  const document = useWatchDocument(lastSyncTime === undefined);
  const now = useSystemTime() + clockOffsetHours * HOUR_MS;
  const request = { placeId, sceneId: null, now };

  return (
    <View style={styles.panel}>
      <iframe title="iPhone" src="/" width={360} height={780} style={PHONE_FRAME_STYLE} />
      <View style={styles.watch}>
        <AppText variant="heading">Apple Watch preview</AppText>
        <AppText variant="caption" color="secondaryText">
          Drawn in the browser from the watch’s layouts and the document that the iPhone publishes.
          Font and symbols differ on a watch. Scroll a page for its details.
        </AppText>
        <WatchControls
          settings={settings}
          onChange={(changes) => setSettings({ ...settings, ...changes })}
          formatOptions={selectPlace(document, placeId)?.formatOptions}
        />
        <FontStylesContext value={FONT_STYLES}>
          <View testID="watch-surfaces" style={styles.surfaces}>
            <View style={styles.pages}>
              {PAGE_IDS.map((layoutId) => (
                <WatchScreen
                  key={layoutId}
                  layoutId={layoutId}
                  watchCase={watchCase}
                  document={document}
                  request={{ ...request, lastSyncTime, isDimmed }}
                  onSelectPlace={setPlaceId}
                />
              ))}
            </View>
            <Complications
              watchCase={watchCase}
              document={document}
              request={request}
              isTinted={isTinted}
            />
          </View>
        </FontStylesContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.xl },
  watch: { flex: 1, gap: SPACING.sm },
  surfaces: { gap: SPACING.md },
  pages: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
});
