import { LocatingScreen } from "@/components/LocatingScreen";
import { TodayScreen } from "@/components/today/TodayScreen";
import { usePlaceLink } from "@/contexts/usePlaceLink";
import { useActivePlace } from "@/contexts/usePlaces";

export default function TodayRoute() {
  usePlaceLink();
  const place = useActivePlace();
  return place ? <TodayScreen activePlace={place} /> : <LocatingScreen title="Today" />;
}
