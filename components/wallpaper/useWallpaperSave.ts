import { useState } from "react";
import { useWallpaperActions, type WallpaperViews } from "@/contexts/useWallpapers";
import type { WallpaperDesign } from "./useWallpaperDesign";

export type SaveError = "permissionDenied" | "failed" | "partlySaved";

/** "capturing" holds its own `design`, so that a later choice cannot change one of the images. */
export type SaveState =
  | { status: "idle" | "requestingPermission" }
  | { status: "capturing"; design: WallpaperDesign }
  | { status: "error"; error: SaveError };

/** `startSave` leads to "capturing". The caller then mounts the views and calls `finishSave`. */
export function useWallpaperSave(onSaved: (wallpaperId: string) => void) {
  const { requestPermission, saveWallpaper } = useWallpaperActions();
  const [saveState, setSaveState] = useState<SaveState>({ status: "idle" });

  async function startSave(design: WallpaperDesign) {
    setSaveState({ status: "requestingPermission" });
    try {
      if (await requestPermission()) setSaveState({ status: "capturing", design });
      else setSaveState({ status: "error", error: "permissionDenied" });
    } catch {
      setSaveState({ status: "error", error: "failed" });
    }
  }

  async function finishSave({ place, sceneId, aspect }: WallpaperDesign, views: WallpaperViews) {
    const fields = { placeId: place.id, placeName: place.name, sceneId, aspect };
    const result = await saveWallpaper(fields, views);
    if (result.status === "saved") {
      setSaveState({ status: "idle" });
      onSaved(result.wallpaperId);
    } else {
      setSaveState({ status: "error", error: result.status });
    }
  }

  return { saveState, startSave, finishSave };
}
