import { lazy, memo, Suspense, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Moment } from "@/almanac/moment";
import type { SceneId } from "@/almanac/sceneId";
import type { Rect } from "@/scenes/drawing";
import { getSceneNumbers } from "@/scenes/numbers";
import { getScenePalette } from "@/scenes/palette";
import { getSceneDrawing } from "@/scenes/sceneDrawing";
import { DrawingView } from "./DrawingView";
import { useIsMotionAllowed } from "./useIsMotionAllowed";

// Keeps Reanimated off the first paint.
const AnimatedDrawing = lazy(async () => ({
  default: (await import("../lazyComponents")).AnimatedDrawing,
}));

const NO_SCRIMS = { scrimOpacity: 0, precipitationScrimOpacity: 0 };

interface SceneProps {
  sceneId: SceneId;
  moment: Moment;
  latitude: number;
  width: number;
  height: number;
  /** Pass false while the scene is off screen or the app is in the background. */
  isAnimated: boolean;
  /** Where white text lies over the scene, in points. It changes the composition. */
  textRegion?: Rect;
  /** Removes the scrims behind `textRegion` and keeps the composition. */
  isTextHidden?: boolean;
}

export const Scene = memo(function Scene(props: SceneProps) {
  const { sceneId, moment, latitude, width, height, isAnimated, textRegion, isTextHidden } = props;
  const isMotionAllowed = useIsMotionAllowed();
  // A scene that has moved pauses in place, because the still picture would make its clouds jump.
  const [hasAnimated, setHasAnimated] = useState(isAnimated);
  if (isAnimated && !hasAnimated) setHasAnimated(true);
  if (width <= 0 || height <= 0) return null;

  const picture = {
    drawing: getSceneDrawing(sceneId, { width, height, detail: "full", textRegion }),
    palette: getScenePalette(sceneId, moment, latitude),
    numbers: { ...getSceneNumbers(moment, latitude), ...(isTextHidden && NO_SCRIMS) },
  };
  const stillView = <DrawingView {...picture} />;
  return (
    <View aria-hidden style={[styles.scene, { width, height }]}>
      <Suspense fallback={stillView}>
        {hasAnimated && isMotionAllowed ? (
          <AnimatedDrawing {...picture} isPlaying={isAnimated} />
        ) : (
          stillView
        )}
      </Suspense>
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { overflow: "hidden", pointerEvents: "none" },
});
