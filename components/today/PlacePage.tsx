import { memo, use, useMemo } from "react";
import { View } from "react-native";
import { getForecastMoment, getMoment } from "@/almanac/moment";
import type { Place } from "@/almanac/places/place";
import { useNow } from "@/contexts/useNow";
import { useReports, useSceneId } from "@/contexts/useReports";
import { FooterScrim } from "../overlay/FooterScrim";
import { Scene } from "../scene/Scene";
import type { Size } from "../useLayoutSize";
import { LookAheadContext } from "./LookAheadProvider";
import { Overlay } from "./Overlay";
import type { OverlayLayout } from "./overlayLayout";

interface PlacePageProps {
  place: Place;
  size: Size;
  layout: OverlayLayout;
  isActive: boolean;
  isAnimated: boolean;
  isOverlayShown: boolean;
}

export const PlacePage = memo(function PlacePage(props: PlacePageProps) {
  const { place, size, layout, isActive, isAnimated, isOverlayShown } = props;
  const lookAheadInstant = isActive ? use(LookAheadContext).instant : null;
  const now = useNow();
  const reports = useReports(place);
  const sceneId = useSceneId(place);
  const moment = useMemo(
    () =>
      lookAheadInstant === null
        ? getMoment(place, reports, now)
        : getForecastMoment(place, reports, lookAheadInstant),
    [place, reports, now, lookAheadInstant],
  );

  return (
    <>
      <View testID={`scene-${sceneId}-${moment.sun.phase}`}>
        <Scene
          sceneId={sceneId}
          moment={moment}
          latitude={place.lat}
          width={size.width}
          height={size.height}
          textRegion={layout.region}
          isTextHidden={!isOverlayShown}
          isAnimated={isAnimated}
        />
      </View>
      {isOverlayShown && <FooterScrim />}
      {isOverlayShown && <Overlay place={place} moment={moment} layout={layout} />}
    </>
  );
});
