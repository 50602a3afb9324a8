import { useLocalSearchParams } from "expo-router";
import { DismissTo } from "@/components/DismissTo";
import { useLazyScreens } from "@/components/useLazyScreens";
import { usePlace } from "@/contexts/usePlaces";

export default function PlaceDetailRoute() {
  const { PlaceDetailScreen } = useLazyScreens();
  const place = usePlace(useLocalSearchParams<{ placeId: string }>().placeId);
  return place ? <PlaceDetailScreen place={place} /> : <DismissTo href="/places" />;
}
