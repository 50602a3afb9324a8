import { router } from "expo-router";
import { useActivePlace } from "@/contexts/usePlaces";
import { useAreWallpapersAvailable } from "@/contexts/useWallpapers";
import { EmptyState } from "../EmptyState";
import { Screen } from "../Screen";
import { TextButton } from "../TextButton";
import { WallpaperStudio } from "./WallpaperStudio";
import { STUDIO_TITLE } from "./wallpaperText";

export function WallpaperStudioScreen() {
  const isAvailable = useAreWallpapersAvailable();
  const activePlace = useActivePlace();
  if (isAvailable && activePlace) return <WallpaperStudio activePlace={activePlace} />;

  return (
    <Screen title={STUDIO_TITLE}>
      {isAvailable ? (
        <EmptyState title="Add a place first" description="A wallpaper shows a place’s own sky.">
          <TextButton
            label="Search a city"
            color="accent"
            onPress={() => router.navigate("/search")}
          />
        </EmptyState>
      ) : (
        <EmptyState
          title="Wallpapers are unavailable in a browser"
          description="Make them in Ebbsky for iOS or Android."
        />
      )}
    </Screen>
  );
}
