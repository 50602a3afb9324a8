// expo-media-library is imported on first use, because it throws at import in a browser.
import type { PhotoLibrary } from "../wallpaper/wallpaperServices";

export const expoPhotoLibrary: PhotoLibrary = {
  async requestPermission() {
    const { requestPermissionsAsync } = await import("expo-media-library");
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly);
    return granted;
  },

  async addImage({ uri }) {
    const { Asset } = await import("expo-media-library");
    await Asset.create(uri);
  },
};
