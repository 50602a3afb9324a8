import type { View } from "react-native";

/** Add-only access to the system's photo library: the app can neither read nor delete there. */
export interface PhotoLibrary {
  /** Shows the system prompt, if the system still allows it. Returns true when granted. */
  requestPermission(): Promise<boolean>;
  addImage(image: CapturedImage): Promise<void>;
}

export interface CapturedImage {
  fileName: string;
  /** Valid until the image is persisted or deleted. */
  uri: string;
}

/** The app's own PNG files, by file name. */
export interface ImageStorage {
  /** Renders `view` at the screen's pixel ratio into a temporary file. */
  captureView(view: View, fileName: string): Promise<CapturedImage>;
  /** Moves a temporary file to permanent storage. */
  persistImage(image: CapturedImage): Promise<void>;
  /** Never store the result: iOS changes the container's path. Null when the file is missing. */
  getImageUri(fileName: string): Promise<string | null>;
  /** Deletes the temporary or permanent file, if it exists. */
  deleteImage(fileName: string): Promise<void>;
}

export interface WallpaperServices {
  photoLibrary: PhotoLibrary;
  imageStorage: ImageStorage;
}
