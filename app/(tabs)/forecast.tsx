import { LocatingScreen } from "@/components/LocatingScreen";
import { useLazyScreens } from "@/components/useLazyScreens";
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
  const { ForecastScreen } = useLazyScreens();
  const place = useActivePlace();
  return place ? <ForecastScreen place={place} /> : <LocatingScreen title="Forecast" />;
}
