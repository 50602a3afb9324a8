import { StyleSheet, View } from "react-native";
import type { Place } from "@/almanac/places/place";
import { SCENE_NAMES } from "@/almanac/sceneId";
import { usePlaceActions } from "@/contexts/usePlaces";
import { usePreference } from "@/contexts/usePreferences";
import { useSceneId } from "@/contexts/useReports";
import { AppText } from "../AppText";
import { TextButton } from "../TextButton";
import { SPACING } from "../theme";

function getOverrideReason(place: Place): string {
  if (place.sceneId !== "auto") return "you chose it there";
  return place.tideStation ? "it has a tide station" : "it is freezing there";
}

/** States which scene `place` shows, and offers the default when that is a different one. */
export function SceneOffer({ place }: { place: Place }) {
  const defaultScene = usePreference("defaultScene");
  const sceneId = useSceneId(place);
  const { updatePlace } = usePlaceActions();
  const statement = `${place.name} shows ${SCENE_NAMES[sceneId]}`;
  const isOverridden = sceneId !== defaultScene;

  return (
    <View aria-live="polite" style={styles.offer}>
      <AppText variant="label" color="secondaryText">
        {isOverridden ? `${statement} because ${getOverrideReason(place)}.` : `${statement}.`}
      </AppText>
      {isOverridden && (
        <TextButton
          variant="heading"
          color="accent"
          label={`Use ${SCENE_NAMES[defaultScene]} there too`}
          onPress={() => updatePlace(place.id, { sceneId: defaultScene })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
