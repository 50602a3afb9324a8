import { useShallow } from "zustand/react/shallow";
import type { Place } from "@/almanac/places/place";
import { getFormatOptions, type Preferences } from "@/almanac/preferences";
import { updatePreferences } from "@/services/store/preferenceActions";
import type { FormatOptions } from "@/utils/format";
import { useAppState, useRuntime } from "./RuntimeContext";

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useAppState((state) => state.preferences[key]);
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const { store } = useRuntime();
  return (changes) => updatePreferences(store, changes);
}

export function useFormatOptions(place: Place): FormatOptions {
  return useAppState(useShallow((state) => getFormatOptions(place, state.preferences)));
}
