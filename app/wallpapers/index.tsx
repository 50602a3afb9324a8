import { WallpaperStudioScreen } from "@/components/wallpaper/WallpaperStudioScreen";

export default function WallpaperStudioRoute() {
  return <WallpaperStudioScreen />;
}
