import type { WidgetConfig } from "@/almanac/widgetConfig";
import {
  createWidgetConfig,
  deleteWidgetConfig,
  saveWidgetConfig,
} from "@/services/store/widgetActions";
import { useAppState, useRuntime } from "./RuntimeContext";

export function useAreWidgetsAvailable(): boolean {
  return useRuntime().services.glanceLink !== null;
}

export function useWidgetConfigs(): WidgetConfig[] {
  return useAppState((state) => state.widgetConfigs);
}

export function useWidgetActions() {
  const { store } = useRuntime();
  return {
    createWidgetConfig,
    saveWidgetConfig: (config: WidgetConfig) => saveWidgetConfig(store, config),
    deleteWidgetConfig: (configId: string) => deleteWidgetConfig(store, configId),
  };
}
