import { LocatingScreen } from "@/components/LocatingScreen";
import { useLazyComponents } from "@/components/useLazyComponents";
import { TabRuntimeProvider } from "@/contexts/TabRuntimeProvider";
import { useActivePlace } from "@/contexts/usePlaces";

export default function TidesRoute() {
  return (
    <TabRuntimeProvider>
      <TidesTab />
    </TabRuntimeProvider>
  );
}

function TidesTab() {
  const { TidesScreen } = useLazyComponents();
  const place = useActivePlace();
  return place ? <TidesScreen place={place} /> : <LocatingScreen title="Tides" />;
}
