import { StyleSheet, View } from "react-native";
import { SCENE_IDS } from "@/almanac/sceneId";
import { useActivePlace } from "@/contexts/usePlaces";
import { usePreference, useUpdatePreferences } from "@/contexts/usePreferences";
import { usePreviewMoment } from "@/contexts/usePreviewMoment";
import { Screen } from "../Screen";
import { SPACING } from "../theme";
import { useColumnWidth } from "../useColumnWidth";
import { SceneOffer } from "./SceneOffer";
import { SceneTile } from "./SceneTile";

const THREE_COLUMN_MIN_WIDTH = 480;
const TILE_GAP = SPACING.md;

export function ScenesScreen() {
  const defaultScene = usePreference("defaultScene");
  const updatePreferences = useUpdatePreferences();
  const place = useActivePlace();
  const preview = usePreviewMoment();
  const gridWidth = useColumnWidth();
  const columnCount = gridWidth < THREE_COLUMN_MIN_WIDTH ? 2 : 3;
  const tileWidth = Math.floor((gridWidth - TILE_GAP * (columnCount - 1)) / columnCount);

  return (
    <Screen title="Scenes" footer={place && <SceneOffer place={place} />}>
      <View
        role="radiogroup"
        aria-label="Default scene"
        style={[styles.grid, { width: gridWidth }]}
      >
        {SCENE_IDS.map((sceneId) => (
          <SceneTile
            key={sceneId}
            sceneId={sceneId}
            preview={preview}
            width={tileWidth}
            isSelected={sceneId === defaultScene}
            onPress={() => updatePreferences({ defaultScene: sceneId })}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", columnGap: TILE_GAP, rowGap: SPACING.sm },
});
