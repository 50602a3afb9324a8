import * as v from "valibot";
import { shallow } from "zustand/vanilla/shallow";
import { preferencesSchema, type Preferences } from "@/almanac/preferences";
import type { AppStore } from "./state";

/** Throws a `ValiError` when `changes` holds an invalid value. */
export function updatePreferences(store: AppStore, changes: Partial<Preferences>): void {
  const previous = store.getState().preferences;
  const preferences = v.parse(preferencesSchema, { ...previous, ...changes });
  if (!shallow(previous, preferences)) store.setState({ preferences });
}
