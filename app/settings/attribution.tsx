import { AttributionScreen } from "@/components/settings/AttributionScreen";

export default function AttributionRoute() {
  return <AttributionScreen />;
}
