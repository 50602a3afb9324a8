import { getLinkingURL } from "expo-linking";
import { StyleSheet, View } from "react-native";
import { useActivePlace } from "@/contexts/usePlaces";
import { PlacePage } from "../today/PlacePage";
import { useTodayLayout } from "../today/useTodayLayout";

// A scheme and an optional HTTP host, with no path or query.
const ROOT_URL_PATTERN = /^(https?:\/\/[^/?]+|\w+:\/\/)\/?$/;

/** A link may open another screen or, from a widget, another place. */
function isLaunchedByLink(): boolean {
  const url = getLinkingURL();
  return url !== null && !ROOT_URL_PATTERN.test(url);
}

/** Today's scene and overlay for the active place, shown while the router loads. */
export function LaunchScreen() {
  const place = useActivePlace();
  const { size, layout } = useTodayLayout();
  if (!place || isLaunchedByLink()) return null;

  return (
    <View aria-hidden testID="launch-screen" style={[styles.page, size]}>
      <PlacePage
        place={place}
        size={size}
        layout={layout}
        isActive={false}
        isAnimated={false}
        isOverlayShown
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: "absolute", overflow: "hidden" },
});
