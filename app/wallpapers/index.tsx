import { useLazyScreens } from "@/components/useLazyScreens";

export default function WallpaperStudioRoute() {
  const { WallpaperStudioScreen } = useLazyScreens();
  return <WallpaperStudioScreen />;
}
