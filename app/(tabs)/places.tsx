import { PlacesScreen } from "@/components/places/PlacesScreen";
import { TabRuntimeProvider } from "@/contexts/TabRuntimeProvider";

export default function PlacesRoute() {
  return (
    <TabRuntimeProvider>
      <PlacesScreen />
    </TabRuntimeProvider>
  );
}
