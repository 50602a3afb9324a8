import { nanoid } from "nanoid/non-secure";
import { FOLLOW_APP, type WidgetConfig } from "@/almanac/widgetConfig";
import { selectPlace } from "./selectors";
import type { AppStore } from "./state";

/** Returns an unsaved configuration that follows the app. */
export function createWidgetConfig(): WidgetConfig {
  return {
    id: nanoid(),
    family: "medium",
    placeId: FOLLOW_APP,
    sceneId: FOLLOW_APP,
    createdAt: new Date().toISOString(),
  };
}

/** Replaces the configuration with the same id, or appends. An unknown `placeId` follows the app. */
export function saveWidgetConfig(store: AppStore, draft: WidgetConfig): void {
  const state = store.getState();
  const config = { ...draft, placeId: selectPlace(state, draft.placeId)?.id ?? FOLLOW_APP };
  const isNew = !state.widgetConfigs.some(({ id }) => id === config.id);
  const widgetConfigs = isNew
    ? [...state.widgetConfigs, config]
    : state.widgetConfigs.map((other) => (other.id === config.id ? config : other));
  store.setState({ widgetConfigs });
}

export function deleteWidgetConfig(store: AppStore, configId: string): void {
  const { widgetConfigs } = store.getState();
  store.setState({ widgetConfigs: widgetConfigs.filter(({ id }) => id !== configId) });
}
