import missingImageIcon from "@iconify-icons/ic/baseline-hide-image";
import { Image, StyleSheet, View } from "react-native";
import type { Wallpaper, WallpaperVariant } from "@/almanac/wallpaper";
import { useImageUri } from "@/contexts/useWallpapers";
import { Icon } from "../Icon";
import { scaleSize } from "../theme";
import type { Size } from "../useLayoutSize";

interface SavedImageProps {
  wallpaper: Wallpaper;
  variant: WallpaperVariant;
  size: Size;
}

/** The app's copy of one image. Its parent carries the accessibility label. */
export function SavedImage({ wallpaper, variant, size }: SavedImageProps) {
  const uri = useImageUri(variant === "day" ? wallpaper.dayAssetUri : wallpaper.nightAssetUri);
  // "resize" makes Android decode the file at the displayed size.
  return (
    <View aria-hidden style={[styles.frame, size]}>
      {uri && <Image testID="saved-image" source={{ uri }} resizeMethod="resize" style={size} />}
      {uri === null && (
        <Icon source={missingImageIcon} size={scaleSize(26)} color="secondaryText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
});
