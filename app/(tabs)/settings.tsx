import { useLazyScreens } from "@/components/useLazyScreens";
import { TabRuntimeProvider } from "@/contexts/TabRuntimeProvider";

export default function SettingsRoute() {
  const { SettingsScreen } = useLazyScreens();
  return (
    <TabRuntimeProvider>
      <SettingsScreen />
    </TabRuntimeProvider>
  );
}
