import { ExpoRoot } from "expo-router";

export function AppRouter() {
  return <ExpoRoot context={require.context("../../app")} />;
}
