import { LocatingScreen } from "@/components/LocatingScreen";
import { ForecastScreen } from "@/components/forecast/ForecastScreen";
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
  const place = useActivePlace();
  return place ? <ForecastScreen place={place} /> : <LocatingScreen title="Forecast" />;
}
