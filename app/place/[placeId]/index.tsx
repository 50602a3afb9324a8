import { useLocalSearchParams } from "expo-router";
import { DismissTo } from "@/components/DismissTo";
import { PlaceDetailScreen } from "@/components/placeDetail/PlaceDetailScreen";
import { usePlace } from "@/contexts/usePlaces";

export default function PlaceDetailRoute() {
  const place = usePlace(useLocalSearchParams<{ placeId: string }>().placeId);
  return place ? <PlaceDetailScreen place={place} /> : <DismissTo href="/places" />;
}
