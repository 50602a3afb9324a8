import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { startRuntime, type Runtime } from "@/services/runtime";
import type { Services } from "@/services/services";
import { AppRoot } from "./AppRoot";

export function startApp(services: Services): Runtime {
  const runtime = startRuntime(services);
  registerRootComponent(() => <AppRoot runtime={runtime} />);
  return runtime;
}
