import { Platform } from "react-native";
import type { Services } from "../services";
import { ExpoBilling } from "./expoBilling";
import { expoImageStorage } from "./expoImageStorage";
import { expoPhotoLibrary } from "./expoPhotoLibrary";

/** Builds the adapters that exist on iOS and Android only. */
export function createPhoneServices(): Pick<Services, "billing" | "wallpapers"> {
  if (Platform.OS === "web") return { billing: null, wallpapers: null };
  return {
    billing: new ExpoBilling(() => import("expo-iap")),
    wallpapers: { photoLibrary: expoPhotoLibrary, imageStorage: expoImageStorage },
  };
}
