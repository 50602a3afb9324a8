import { useLocalSearchParams } from "expo-router";
import { DismissTo } from "@/components/DismissTo";
import { useLazyComponents } from "@/components/useLazyComponents";
import { usePlace } from "@/contexts/usePlaces";

export default function PlaceDetailRoute() {
  const { PlaceDetailScreen } = useLazyComponents();
  const place = usePlace(useLocalSearchParams<{ placeId: string }>().placeId);
  return place ? <PlaceDetailScreen place={place} /> : <DismissTo href="/places" />;
}
