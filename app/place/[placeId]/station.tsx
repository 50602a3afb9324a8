import { useLocalSearchParams } from "expo-router";
import { DismissTo } from "@/components/DismissTo";
import { useLazyComponents } from "@/components/useLazyComponents";
import { usePlace } from "@/contexts/usePlaces";

export default function StationRoute() {
  const { StationScreen } = useLazyComponents();
  const place = usePlace(useLocalSearchParams<{ placeId: string }>().placeId);
  return place ? <StationScreen place={place} /> : <DismissTo href="/places" />;
}
