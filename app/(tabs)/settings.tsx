import { SettingsScreen } from "@/components/settings/SettingsScreen";
import { TabRuntimeProvider } from "@/contexts/TabRuntimeProvider";

export default function SettingsRoute() {
  return (
    <TabRuntimeProvider>
      <SettingsScreen />
    </TabRuntimeProvider>
  );
}
