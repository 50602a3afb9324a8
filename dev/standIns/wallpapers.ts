// Browser only. An image's URI is a data URI, so there is no temporary file.
import * as indexedDb from "idb-keyval";
import type { WallpaperServices } from "@/services/wallpaper/wallpaperServices";
import { readPhoneControls } from "./phoneControlsStorage";

export const standInWallpapers: WallpaperServices = {
  photoLibrary: {
    requestPermission: async () => (await readPhoneControls()).photoLibraryStatus !== "denied",

    async addImage({ fileName, uri }) {
      const { photoLibraryStatus } = await readPhoneControls();
      if (photoLibraryStatus === "full") throw new Error('photoLibraryStatus is "full"');
      const link = document.createElement("a");
      link.href = uri;
      link.download = fileName;
      link.click();
    },
  },

  imageStorage: {
    async captureView(view, fileName) {
      const { captureRef } = await import("react-native-view-shot");
      return { fileName, uri: await captureRef(view, { format: "png", result: "data-uri" }) };
    },

    persistImage: ({ fileName, uri }) => indexedDb.set(fileName, uri),
    getImageUri: async (fileName) => (await indexedDb.get<string>(fileName)) ?? null,
    deleteImage: (fileName) => indexedDb.del(fileName),
  },
};
