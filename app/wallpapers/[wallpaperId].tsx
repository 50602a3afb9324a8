import { useLazyComponents } from "@/components/useLazyComponents";

export default function SavedWallpaperRoute() {
  const { SavedWallpaperScreen } = useLazyComponents();
  return <SavedWallpaperScreen />;
}
