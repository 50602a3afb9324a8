import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { WallpaperVariant } from "@/almanac/wallpaper";
import { getSceneNumbers } from "@/scenes/numbers";
import { getScenePalette } from "@/scenes/palette";
import { getSceneDrawing } from "@/scenes/sceneDrawing";
import { parseIsoDate } from "@/utils/time";
import { AppText } from "../AppText";
import { DrawingView } from "../scene/DrawingView";
import type { Size } from "../useLayoutSize";
import type { WallpaperDesign } from "./useWallpaperDesign";
import { getDateRegion, getWallpaperFrame } from "./wallpaperLayout";
import { formatLongDate } from "./wallpaperText";

const DATE_FONT_SIZE = 20;

interface WallpaperImageProps extends Size {
  design: WallpaperDesign;
  variant: WallpaperVariant;
}

/** Draws one image of the pair at a size in points, for the preview and for the capture. */
export const WallpaperImage = memo(function WallpaperImage(props: WallpaperImageProps) {
  const { design, variant, width, height } = props;
  const { sceneId, place } = design;
  const moment = design.moments[variant];
  const frame = getWallpaperFrame(design.sizePx, design.hasDate);
  const scale = height / frame.height;
  const dateRegion = getDateRegion(frame);
  const dateStyle = {
    left: dateRegion.x * scale,
    top: dateRegion.y * scale,
    width: dateRegion.width * scale,
    lineHeight: dateRegion.height * scale,
    fontSize: DATE_FONT_SIZE * scale,
  };

  return (
    <View style={{ width, height }}>
      <DrawingView
        drawing={getSceneDrawing(sceneId, frame)}
        palette={getScenePalette(sceneId, moment, place.lat)}
        numbers={getSceneNumbers(moment, place.lat)}
        width={width}
        height={height}
      />
      {design.hasDate && (
        <AppText allowFontScaling={false} style={[styles.date, dateStyle]}>
          {formatLongDate(parseIsoDate(design.date))}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  date: { position: "absolute", textAlign: "center" },
});
