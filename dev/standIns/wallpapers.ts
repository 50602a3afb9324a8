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
    // view-shot's browser build restyles every SVG node in the document, which takes many seconds.
    async captureView(view, fileName) {
      if (!(view instanceof HTMLElement)) throw new Error("view is not an HTMLElement");
      const { toPng } = await import("html-to-image");
      return { fileName, uri: await toPng(view) };
    },

    persistImage: ({ fileName, uri }) => indexedDb.set(fileName, uri),
    getImageUri: async (fileName) => (await indexedDb.get<string>(fileName)) ?? null,
    deleteImage: (fileName) => indexedDb.del(fileName),
  },
};
