import { useMemo, useState } from "react";
import { Dimensions } from "react-native";
import type { Moment } from "@/almanac/moment";
import type { Place } from "@/almanac/places/place";
import type { SceneId } from "@/almanac/sceneId";
import type { WallpaperAspect, WallpaperVariant } from "@/almanac/wallpaper";
import { useNow } from "@/contexts/useNow";
import { usePlace } from "@/contexts/usePlaces";
import { useSceneId } from "@/contexts/useReports";
import { useWallpaperMoments } from "@/contexts/useWallpapers";
import { getLocalDate, type IsoDate } from "@/utils/time";
import type { Size } from "../useLayoutSize";
import { getImageSizePx } from "./wallpaperLayout";

export interface WallpaperChoices {
  placeId: string;
  /** Null uses the place's own scene. */
  sceneId: SceneId | null;
  aspect: WallpaperAspect;
  hasDate: boolean;
}

/** All that determines the two images. */
export interface WallpaperDesign {
  place: Place;
  sceneId: SceneId;
  aspect: WallpaperAspect;
  sizePx: Size;
  date: IsoDate;
  hasDate: boolean;
  moments: Record<WallpaperVariant, Moment>;
}

export function useWallpaperDesign(activePlace: Place) {
  const [choices, setChoices] = useState<WallpaperChoices>({
    placeId: activePlace.id,
    sceneId: null,
    aspect: "screen",
    hasDate: false,
  });
  const { aspect, hasDate } = choices;
  const place = usePlace(choices.placeId) ?? activePlace;
  const placeSceneId = useSceneId(place);
  const sceneId = choices.sceneId ?? placeSceneId;
  const date = getLocalDate(useNow(), place.timezone);
  const moments = useWallpaperMoments(place, date);

  const design = useMemo((): WallpaperDesign => {
    const sizePx = getImageSizePx(aspect, Dimensions.get("screen"));
    return { place, sceneId, aspect, sizePx, date, hasDate, moments };
  }, [place, sceneId, aspect, date, hasDate, moments]);

  function updateChoices(changes: Partial<WallpaperChoices>) {
    setChoices((previous) => ({ ...previous, ...changes }));
  }

  return { design, updateChoices };
}
