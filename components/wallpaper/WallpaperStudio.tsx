import { router, useNavigation } from "expo-router";
import type { Place } from "@/almanac/places/place";
import { SCENE_NAMES } from "@/almanac/sceneId";
import { usePreference } from "@/contexts/usePreferences";
import { FormScreen } from "../forms/FormScreen";
import { PurchaseSection } from "../purchase/PurchaseSection";
import { CaptureStage } from "./CaptureStage";
import { ImagePair } from "./ImagePair";
import { SaveControls } from "./SaveControls";
import { SavedWallpaperList } from "./SavedWallpaperList";
import { useWallpaperDesign } from "./useWallpaperDesign";
import { useWallpaperSave } from "./useWallpaperSave";
import { WallpaperImage } from "./WallpaperImage";
import { WallpaperOptions } from "./WallpaperOptions";
import { STUDIO_TITLE } from "./wallpaperText";

export function WallpaperStudio({ activePlace }: { activePlace: Place }) {
  const navigation = useNavigation();
  const isPurchased = usePreference("purchased");
  const { design, updateChoices } = useWallpaperDesign(activePlace);
  const { saveState, startSave, finishSave } = useWallpaperSave((wallpaperId) => {
    if (navigation.isFocused()) router.navigate(`/wallpapers/${wallpaperId}`);
  });

  return (
    <>
      {saveState.status === "capturing" && (
        <CaptureStage
          design={saveState.design}
          onReady={(views) => finishSave(saveState.design, views)}
        />
      )}
      <FormScreen
        title={STUDIO_TITLE}
        footer={
          isPurchased && <SaveControls saveState={saveState} onSave={() => startSave(design)} />
        }
      >
        <ImagePair
          aspectRatio={design.sizePx.width / design.sizePx.height}
          sceneName={SCENE_NAMES[design.sceneId]}
          renderImage={(variant, size) => (
            <WallpaperImage design={design} variant={variant} {...size} />
          )}
        />
        <WallpaperOptions design={design} onChange={updateChoices} />
        {!isPurchased && <PurchaseSection />}
        <SavedWallpaperList />
      </FormScreen>
    </>
  );
}
