import { useLazyScreens } from "@/components/useLazyScreens";
import { TabRuntimeProvider } from "@/contexts/TabRuntimeProvider";

export default function PlacesRoute() {
  const { PlacesScreen } = useLazyScreens();
  return (
    <TabRuntimeProvider>
      <PlacesScreen />
    </TabRuntimeProvider>
  );
}
