import { useLazyScreens } from "@/components/useLazyScreens";
import { useRoutePlace } from "@/components/useRoutePlace";

export default function StationRoute() {
  const { StationScreen } = useLazyScreens();
  const place = useRoutePlace();
  return place && <StationScreen place={place} />;
}
