import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { AppShell } from "@/components/launch/AppShell";
import { RuntimeContext } from "@/contexts/RuntimeContext";
import { startRuntime, type Runtime } from "@/services/runtime";
import type { Services } from "@/services/services";

export function startApp(services: Services): Runtime {
  const runtime = startRuntime(services);
  registerRootComponent(() => (
    <RuntimeContext value={runtime}>
      <AppShell />
    </RuntimeContext>
  ));
  return runtime;
}
