import type { Place } from "@/almanac/places/place";
import { SCENE_NAMES } from "@/almanac/sceneId";
import { useSceneId } from "@/contexts/useReports";
import { AppText } from "../AppText";

export function PlaceSummary({ place }: { place: Place }) {
  const sceneName = SCENE_NAMES[useSceneId(place)];
  const stationName =
    place.tideStation?.name ??
    (place.isStationPending ? "Station not linked yet" : "No tide station");
  const qualifier = place.isCurrentLocation ? "My location" : place.region;

  return (
    <>
      {qualifier !== "" && qualifier !== place.name && (
        <AppText variant="caption" color={place.isCurrentLocation ? "accent" : "secondaryText"}>
          {qualifier}
        </AppText>
      )}
      <AppText variant="title">{place.name}</AppText>
      <AppText variant="label" color="secondaryText">
        {sceneName} · {stationName}
      </AppText>
    </>
  );
}
