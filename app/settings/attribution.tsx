import { useLazyScreens } from "@/components/useLazyScreens";

export default function AttributionRoute() {
  const { AttributionScreen } = useLazyScreens();
  return <AttributionScreen />;
}
