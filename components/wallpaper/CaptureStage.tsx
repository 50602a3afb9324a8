import { useEffect, useEffectEvent, useRef, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import type { WallpaperViews } from "@/contexts/useWallpapers";
import { COLORS } from "../theme";
import type { WallpaperDesign } from "./useWallpaperDesign";
import { WallpaperImage } from "./WallpaperImage";

interface CaptureStageProps {
  design: WallpaperDesign;
  /** Called once, when both native views exist. */
  onReady: (views: WallpaperViews) => void;
}

/** Draws both images at full size. Mount it behind opaque content: a hidden view captures blank. */
export function CaptureStage({ design, onReady }: CaptureStageProps) {
  const dayRef = useRef<View>(null);
  const nightRef = useRef<View>(null);
  const [hasLayout, setHasLayout] = useState(false);
  // A capture has `PixelRatio.get()` pixels per point.
  const size = {
    width: design.sizePx.width / PixelRatio.get(),
    height: design.sizePx.height / PixelRatio.get(),
  };

  const reportViews = useEffectEvent(() => {
    if (dayRef.current && nightRef.current) {
      onReady({ day: dayRef.current, night: nightRef.current });
    }
  });

  useEffect(() => {
    if (!hasLayout) return;
    // The layout event can precede the mounting of the native views by a frame.
    const frameId = requestAnimationFrame(() => reportViews());
    return () => cancelAnimationFrame(frameId);
  }, [hasLayout]);

  // Without `collapsable={false}`, a view that only lays out its children has no native view.
  return (
    <View
      aria-hidden
      testID="capture-stage"
      style={styles.stage}
      onLayout={() => setHasLayout(true)}
    >
      <View ref={dayRef} collapsable={false} style={[styles.image, size]}>
        <WallpaperImage design={design} variant="day" {...size} />
      </View>
      <View ref={nightRef} collapsable={false} style={[styles.image, size]}>
        <WallpaperImage design={design} variant="night" {...size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  image: { position: "absolute", backgroundColor: COLORS.background },
});
