import { StyleSheet, View } from "react-native";
import type { Place } from "@/almanac/places/place";
import { MAX_PLACE_COUNT } from "@/almanac/places/placeRules";
import { useLocation } from "@/contexts/useLocation";
import { AppText } from "../AppText";
import { LocationPrompt } from "../LocationPrompt";
import { TextButton } from "../TextButton";
import { SPACING } from "../theme";

/** The state of location access until it has a row of its own, and the count of saved places. */
export function PlacesFooter({ places }: { places: Place[] }) {
  const savedCount = places.filter((place) => !place.isCurrentLocation).length;
  const hasCurrentLocation = savedCount < places.length;

  return (
    <View style={styles.footer}>
      {!hasCurrentLocation && <LocationStatus />}
      <AppText variant="caption" color="secondaryText">
        {savedCount === 0
          ? "Tap + to save a city."
          : `${savedCount} of ${MAX_PLACE_COUNT} places saved. Swipe one left to delete it.`}
      </AppText>
    </View>
  );
}

function LocationStatus() {
  const { permission, hasPositionFailed, retryPosition } = useLocation();
  if (permission !== "granted") return <LocationPrompt />;
  if (!hasPositionFailed) return <AppText>Finding your location…</AppText>;
  return (
    <View>
      <AppText>Couldn’t find your location.</AppText>
      <TextButton variant="heading" color="accent" label="Try again" onPress={retryPosition} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
});
