import { useLazyScreens } from "@/components/useLazyScreens";

export default function SavedWallpaperRoute() {
  const { SavedWallpaperScreen } = useLazyScreens();
  return <SavedWallpaperScreen />;
}
