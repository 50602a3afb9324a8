import { LocatingScreen } from "@/components/LocatingScreen";
import { TidesScreen } from "@/components/tides/TidesScreen";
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
  const place = useActivePlace();
  return place ? <TidesScreen place={place} /> : <LocatingScreen title="Tides" />;
}
