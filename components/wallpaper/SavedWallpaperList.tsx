import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useWallpapers } from "@/contexts/useWallpapers";
import { AppPressable } from "../AppPressable";
import { AppText } from "../AppText";
import { scaleSize, SPACING } from "../theme";
import { SavedImage } from "./SavedImage";
import { describeWallpaper, getWallpaperName } from "./wallpaperText";

const THUMBNAIL_SIZE = { width: scaleSize(38), height: scaleSize(76) };

export function SavedWallpaperList() {
  const newestFirst = [...useWallpapers()].reverse();
  return (
    <View style={styles.list}>
      <AppText role="heading" aria-level={2} variant="label" color="secondaryText">
        Saved pairs
      </AppText>
      {newestFirst.length === 0 && <AppText>None yet. Pairs you save appear here.</AppText>}
      {newestFirst.map((wallpaper) => (
        <AppPressable
          key={wallpaper.id}
          onPress={() => router.navigate(`/wallpapers/${wallpaper.id}`)}
          style={styles.row}
        >
          <View style={styles.thumbnails}>
            <SavedImage wallpaper={wallpaper} variant="day" size={THUMBNAIL_SIZE} />
            <SavedImage wallpaper={wallpaper} variant="night" size={THUMBNAIL_SIZE} />
          </View>
          <View style={styles.text}>
            <AppText variant="heading">{getWallpaperName(wallpaper)}</AppText>
            <AppText variant="label" color="secondaryText">
              {describeWallpaper(wallpaper)}
            </AppText>
          </View>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.xs },
  thumbnails: { flexDirection: "row", borderRadius: SPACING.sm, overflow: "hidden" },
  text: { flex: 1 },
});
