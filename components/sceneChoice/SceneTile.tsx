import checkIcon from "@iconify-icons/ic/baseline-check-circle";
import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { SCENE_NAMES, type SceneId } from "@/almanac/sceneId";
import type { PreviewMoment } from "@/contexts/usePreviewMoment";
import { AppPressable } from "../AppPressable";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Scene } from "../scene/Scene";
import { COLORS, scaleSize, SPACING } from "../theme";

interface SceneTileProps {
  sceneId: SceneId;
  preview: PreviewMoment;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

const ASPECT_RATIO = 4 / 3;

export function SceneTile({ sceneId, preview, width, isSelected, onPress }: SceneTileProps) {
  // Building seven landscapes would delay the screen's first frame.
  const isDrawn = useDeferredValue(true, false);
  const height = Math.round(width / ASPECT_RATIO);

  return (
    <AppPressable
      role="radio"
      aria-label={SCENE_NAMES[sceneId]}
      aria-checked={isSelected}
      onPress={onPress}
      style={{ width }}
    >
      <View style={[styles.picture, { height }]}>
        {isDrawn && (
          <Scene sceneId={sceneId} {...preview} width={width} height={height} isAnimated={false} />
        )}
      </View>
      <View style={styles.caption}>
        <AppText variant="heading" color={isSelected ? "accent" : "text"} style={styles.name}>
          {SCENE_NAMES[sceneId]}
        </AppText>
        {isSelected && <Icon source={checkIcon} size={scaleSize(22)} color="accent" />}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  picture: { backgroundColor: `${COLORS.secondaryText}20` },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
