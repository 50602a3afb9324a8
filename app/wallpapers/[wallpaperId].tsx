import { SavedWallpaperScreen } from "@/components/wallpaper/SavedWallpaperScreen";

export default function SavedWallpaperRoute() {
  return <SavedWallpaperScreen />;
}
