import { useLocalSearchParams } from "expo-router";
import { DismissTo } from "@/components/DismissTo";
import { useLazyScreens } from "@/components/useLazyScreens";
import { usePlace } from "@/contexts/usePlaces";

export default function StationRoute() {
  const { StationScreen } = useLazyScreens();
  const place = usePlace(useLocalSearchParams<{ placeId: string }>().placeId);
  return place ? <StationScreen place={place} /> : <DismissTo href="/places" />;
}
