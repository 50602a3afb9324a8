import { useEffect, useMemo, useState } from "react";
import { getMoment, type Moment } from "@/almanac/moment";
import type { Place } from "@/almanac/places/place";
import type { Wallpaper, WallpaperVariant } from "@/almanac/wallpaper";
import {
  deleteWallpaper,
  saveWallpaper,
  type WallpaperFields,
  type WallpaperViews,
} from "@/services/wallpaper/wallpaperActions";
import { getDayInstant, getNightInstant } from "@/services/wallpaper/wallpaperInstants";
import type { WallpaperServices } from "@/services/wallpaper/wallpaperServices";
import type { IsoDate } from "@/utils/time";
import { useAppState, useRuntime } from "./RuntimeContext";
import { useReports } from "./useReports";

export type { WallpaperViews };

export function useAreWallpapersAvailable(): boolean {
  return useRuntime().services.wallpapers !== null;
}

function useWallpaperServices(): WallpaperServices {
  const { wallpapers } = useRuntime().services;
  if (!wallpapers) throw new Error("services.wallpapers is null: check useAreWallpapersAvailable");
  return wallpapers;
}

export function useWallpapers(): Wallpaper[] {
  return useAppState((state) => state.wallpapers);
}

/** Returns the sun, moon and tide of each image. It omits the weather, which a wallpaper outlasts. */
export function useWallpaperMoments(place: Place, date: IsoDate): Record<WallpaperVariant, Moment> {
  const { tides } = useReports(place);
  return useMemo(
    () => ({
      day: getMoment(place, { weather: null, tides }, getDayInstant(place, date)),
      night: getMoment(place, { weather: null, tides }, getNightInstant(place, date)),
    }),
    [place, tides, date],
  );
}

export function useWallpaperActions() {
  const { store } = useRuntime();
  const services = useWallpaperServices();
  return {
    requestPermission: () => services.photoLibrary.requestPermission(),
    saveWallpaper: (fields: WallpaperFields, views: WallpaperViews) =>
      saveWallpaper(store, services, fields, views),
    deleteWallpaper: (wallpaper: Wallpaper) => deleteWallpaper(store, services, wallpaper),
  };
}

/** Returns undefined while loading, and null when the file is missing or unreadable. */
export function useImageUri(fileName: string): string | null | undefined {
  const { imageStorage } = useWallpaperServices();
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    imageStorage.getImageUri(fileName).then(setUri, () => setUri(null));
  }, [imageStorage, fileName]);
  return uri;
}
