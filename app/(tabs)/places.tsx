import { useLazyComponents } from "@/components/useLazyComponents";
import { TabRuntimeProvider } from "@/contexts/TabRuntimeProvider";

export default function PlacesRoute() {
  const { PlacesScreen } = useLazyComponents();
  return (
    <TabRuntimeProvider>
      <PlacesScreen />
    </TabRuntimeProvider>
  );
}
