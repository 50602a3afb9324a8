import { useLocalSearchParams } from "expo-router";
import { useWallpapers } from "@/contexts/useWallpapers";
import { DismissTo } from "../DismissTo";
import { SavedWallpaper } from "./SavedWallpaper";

export function SavedWallpaperScreen() {
  const { wallpaperId } = useLocalSearchParams<{ wallpaperId: string }>();
  const wallpaper = useWallpapers().find(({ id }) => id === wallpaperId);
  if (!wallpaper) return <DismissTo href="/wallpapers" />;
  return <SavedWallpaper key={wallpaper.id} wallpaper={wallpaper} />;
}
