import { Redirect } from "expo-router";
import { AmbientScreen } from "@/components/ambient/AmbientScreen";
import { useActivePlace } from "@/contexts/usePlaces";

export default function AmbientRoute() {
  const place = useActivePlace();
  return place ? <AmbientScreen place={place} /> : <Redirect href="/" />;
}
