// Both libraries are imported on first use, which keeps them off the start-up path.
import type { ImageStorage } from "../wallpaper/wallpaperServices";

const DIRECTORY_NAME = "wallpapers";

/** The system purges the cache directory, so an interrupted save leaves no permanent file. */
async function getFiles(fileName: string) {
  const { File, Paths } = await import("expo-file-system");
  return {
    temporaryFile: new File(Paths.cache, fileName),
    permanentFile: new File(Paths.document, DIRECTORY_NAME, fileName),
  };
}

export const expoImageStorage: ImageStorage = {
  async captureView(view, fileName) {
    const { File } = await import("expo-file-system");
    const { captureRef } = await import("react-native-view-shot");
    const { temporaryFile } = await getFiles(fileName);
    // On iOS the default method returns a blank image for a view larger than the screen.
    const location = await captureRef(view, { format: "png", useRenderInContext: true });
    // view-shot returns a URI on Android and a path on iOS.
    const captureUri = location.startsWith("file://") ? location : `file://${location}`;
    await new File(captureUri).move(temporaryFile);
    return { fileName, uri: temporaryFile.uri };
  },

  async persistImage({ fileName }) {
    const { temporaryFile, permanentFile } = await getFiles(fileName);
    permanentFile.parentDirectory.create({ idempotent: true });
    await temporaryFile.move(permanentFile);
  },

  async getImageUri(fileName) {
    const { permanentFile } = await getFiles(fileName);
    return permanentFile.exists ? permanentFile.uri : null;
  },

  async deleteImage(fileName) {
    for (const file of Object.values(await getFiles(fileName))) {
      if (file.exists) file.delete();
    }
  },
};
