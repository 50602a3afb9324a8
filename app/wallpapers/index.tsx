import { useLazyComponents } from "@/components/useLazyComponents";

export default function WallpaperStudioRoute() {
  const { WallpaperStudioScreen } = useLazyComponents();
  return <WallpaperStudioScreen />;
}
