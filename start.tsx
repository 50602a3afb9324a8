import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { startRuntime } from "@/services/runtime";
import type { Services } from "@/services/services";
import { AppRoot } from "./AppRoot";

export function startApp(services: Services): void {
  const runtime = startRuntime(services);
  registerRootComponent(() => <AppRoot runtime={runtime} />);
}
