import { expect, test } from "vitest";
import { createAppStore } from "@/services/store/state";
import { createWidgetConfig, saveWidgetConfig } from "@/services/store/widgetActions";

test("saving one draft twice, as a double tap does, adds it once", () => {
  const store = createAppStore();
  const draft = createWidgetConfig();
  saveWidgetConfig(store, draft);
  saveWidgetConfig(store, draft);
  expect(store.getState().widgetConfigs).toEqual([draft]);
});

test("an edit keeps the configuration's index", () => {
  const store = createAppStore();
  const [first, second] = [createWidgetConfig(), createWidgetConfig()];
  store.setState({ widgetConfigs: [first, second] });
  saveWidgetConfig(store, { ...first, sceneId: "city" });
  expect(store.getState().widgetConfigs).toEqual([{ ...first, sceneId: "city" }, second]);
});

test("a draft whose place was removed meanwhile follows the app", () => {
  const store = createAppStore();
  saveWidgetConfig(store, { ...createWidgetConfig(), placeId: "removed" });
  expect(store.getState().widgetConfigs[0].placeId).toBe("follow");
});
