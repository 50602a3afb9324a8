import { useState } from "react";
import { Dimensions, View } from "react-native";
import { SCENE_NAMES } from "@/almanac/sceneId";
import type { Wallpaper } from "@/almanac/wallpaper";
import { useWallpaperActions } from "@/contexts/useWallpapers";
import { ConfirmDialog } from "../forms/ConfirmDialog";
import { ErrorMessage } from "../forms/ErrorMessage";
import { Screen } from "../Screen";
import { TextButton } from "../TextButton";
import { ValueRow } from "../ValueRow";
import { ApplyInstructions } from "./ApplyInstructions";
import { ImagePair } from "./ImagePair";
import { SavedImage } from "./SavedImage";
import { getImageSizePx } from "./wallpaperLayout";
import { describeWallpaper, getWallpaperName } from "./wallpaperText";

export function SavedWallpaper({ wallpaper }: { wallpaper: Wallpaper }) {
  const { deleteWallpaper } = useWallpaperActions();
  const [deleteStatus, setDeleteStatus] = useState<"idle" | "confirming" | "failed">("idle");
  const sizePx = getImageSizePx(wallpaper.aspect, Dimensions.get("screen"));

  function handleDelete() {
    setDeleteStatus("idle");
    deleteWallpaper(wallpaper).catch(() => setDeleteStatus("failed"));
  }

  return (
    <Screen title="Saved to Photos">
      <ImagePair
        aspectRatio={sizePx.width / sizePx.height}
        sceneName={SCENE_NAMES[wallpaper.sceneId]}
        renderImage={(variant, size) => (
          <SavedImage wallpaper={wallpaper} variant={variant} size={size} />
        )}
      />
      <ValueRow label={describeWallpaper(wallpaper)} value={getWallpaperName(wallpaper)} />
      <ApplyInstructions />
      <View>
        {deleteStatus === "failed" && (
          <ErrorMessage message="Couldn’t delete the pair. Try again." />
        )}
        <TextButton label="Delete pair" onPress={() => setDeleteStatus("confirming")} />
      </View>
      {deleteStatus === "confirming" && (
        <ConfirmDialog
          title="Delete this pair?"
          description="This removes Ebbsky’s copies. The two images in Photos stay until you delete them there."
          confirmLabel="Delete"
          onConfirm={handleDelete}
          onCancel={() => setDeleteStatus("idle")}
        />
      )}
    </Screen>
  );
}
