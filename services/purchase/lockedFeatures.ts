import type { Services } from "../services";

/** Returns the display names of the features that the unlock opens on this device. */
export function listLockedFeatures(services: Services, isTablet: boolean): string[] {
  const features = [
    { name: "the Apple Watch app", isAvailable: services.glanceLink !== null && !isTablet },
    { name: "widgets", isAvailable: services.glanceLink !== null },
    { name: "wallpaper saving", isAvailable: services.wallpapers !== null },
  ];
  return features.filter(({ isAvailable }) => isAvailable).map(({ name }) => name);
}
