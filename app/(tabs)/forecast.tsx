import { LocatingScreen } from "@/components/LocatingScreen";
import { useLazyComponents } from "@/components/useLazyComponents";
import { TabRuntimeProvider } from "@/contexts/TabRuntimeProvider";
import { useActivePlace } from "@/contexts/usePlaces";

export default function ForecastRoute() {
  return (
    <TabRuntimeProvider>
      <ForecastTab />
    </TabRuntimeProvider>
  );
}

function ForecastTab() {
  const { ForecastScreen } = useLazyComponents();
  const place = useActivePlace();
  return place ? <ForecastScreen place={place} /> : <LocatingScreen title="Forecast" />;
}
