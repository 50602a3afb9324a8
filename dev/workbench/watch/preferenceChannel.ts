// Lets the workbench change the settings of the app that runs in its frame.
import type { Preferences } from "@/almanac/preferences";
import { updatePreferences } from "@/services/store/preferenceActions";
import type { AppStore } from "@/services/store/state";

const CHANNEL_NAME = "ebbsky-dev/preferences";

export function sendPreferenceChanges(changes: Partial<Preferences>): void {
  const channel = new BroadcastChannel(CHANNEL_NAME);
  channel.postMessage(changes);
  channel.close();
}

export function receivePreferenceChanges(store: AppStore): void {
  const channel = new BroadcastChannel(CHANNEL_NAME);
  channel.addEventListener("message", (event) => updatePreferences(store, event.data));
}
