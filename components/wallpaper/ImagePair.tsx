import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { WALLPAPER_VARIANTS, type WallpaperVariant } from "@/almanac/wallpaper";
import { AppText } from "../AppText";
import { SPACING } from "../theme";
import { useColumnWidth } from "../useColumnWidth";
import type { Size } from "../useLayoutSize";
import { VARIANT_NAMES } from "./wallpaperText";

// Leaves room for the options below the images.
const MAX_HEIGHT_FRACTION = 0.38;

interface ImagePairProps {
  /** The width of one image divided by its height. */
  aspectRatio: number;
  sceneName: string;
  renderImage: (variant: WallpaperVariant, size: Size) => ReactNode;
}

/** The day image and the night image side by side, with captions. */
export function ImagePair({ aspectRatio, sceneName, renderImage }: ImagePairProps) {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const width = Math.min((useColumnWidth() - SPACING.md) / 2, maxHeight * aspectRatio);
  const size = { width, height: width / aspectRatio };

  return (
    <View style={styles.pair}>
      {WALLPAPER_VARIANTS.map((variant) => (
        <View
          key={variant}
          accessible
          role="img"
          aria-label={`${sceneName} by ${variant}`}
          style={styles.figure}
        >
          <View style={[styles.image, size]}>{renderImage(variant, size)}</View>
          <AppText variant="caption" color="secondaryText">
            {VARIANT_NAMES[variant]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", justifyContent: "center", gap: SPACING.md },
  figure: { alignItems: "center", gap: SPACING.sm },
  image: { borderRadius: SPACING.md, overflow: "hidden" },
});
