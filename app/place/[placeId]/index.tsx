import { useLazyScreens } from "@/components/useLazyScreens";
import { useRoutePlace } from "@/components/useRoutePlace";

export default function PlaceDetailRoute() {
  const { PlaceDetailScreen } = useLazyScreens();
  const place = useRoutePlace();
  return place && <PlaceDetailScreen place={place} />;
}
