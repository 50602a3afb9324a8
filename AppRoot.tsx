import { ExpoRoot } from "expo-router";
import { RuntimeContext } from "@/contexts/RuntimeContext";
import type { Runtime } from "@/services/runtime";

/** The root component. It is a module of its own so that Fast Refresh does not restart the runtime. */
export function AppRoot({ runtime }: { runtime: Runtime }) {
  return (
    <RuntimeContext value={runtime}>
      <ExpoRoot context={require.context("./app")} />
    </RuntimeContext>
  );
}
