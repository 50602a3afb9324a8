import { useLocalSearchParams } from "expo-router";
import { DismissTo } from "@/components/DismissTo";
import { StationScreen } from "@/components/station/StationScreen";
import { usePlace } from "@/contexts/usePlaces";

export default function StationRoute() {
  const place = usePlace(useLocalSearchParams<{ placeId: string }>().placeId);
  return place ? <StationScreen place={place} /> : <DismissTo href="/places" />;
}
