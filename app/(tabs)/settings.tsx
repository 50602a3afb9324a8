import { useLazyComponents } from "@/components/useLazyComponents";
import { TabRuntimeProvider } from "@/contexts/TabRuntimeProvider";

export default function SettingsRoute() {
  const { SettingsScreen } = useLazyComponents();
  return (
    <TabRuntimeProvider>
      <SettingsScreen />
    </TabRuntimeProvider>
  );
}
