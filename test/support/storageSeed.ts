import { createDefaultPreferences, type Preferences } from "@/almanac/preferences";
import { PHONE_CONTROLS_KEY, type PhoneControls } from "@/dev/standIns/phoneControls";
import { encodeRecord, listRecords } from "@/services/store/records";
import type { StoredState } from "@/services/store/state";
import { UNITS_BY_SYSTEM } from "@/utils/units";

export interface StorageSeed extends Partial<Omit<StoredState, "preferences">> {
  preferences?: Partial<Preferences>;
  /** By default, the billing stand-in's entitlement agrees with `preferences.purchased`. */
  phoneControls?: Partial<PhoneControls>;
}

/** A U.S. user who has finished the first run, denied location access and made the purchase. */
const RETURNING_USER_PREFERENCES: Preferences = {
  ...createDefaultPreferences({ ...UNITS_BY_SYSTEM.imperial, clock24: false }),
  disclaimerAccepted: true,
  gestureHintDismissed: true,
  locationPermission: "denied",
  purchased: true,
};

/** Encodes `seed` as the key-value pairs that the app itself would have stored. */
export function buildStorageEntries(seed: StorageSeed): [string, string][] {
  const records = listRecords({
    widgetConfigs: [],
    wallpapers: [],
    weatherByLocation: {},
    tidesByStation: {},
    ...seed,
    places: (seed.places ?? []).map((place, sortIndex) => ({ ...place, sortIndex })),
    preferences: { ...RETURNING_USER_PREFERENCES, ...seed.preferences },
  });
  const entitlement = seed.preferences?.purchased === false ? "notPurchased" : "purchased";
  return [
    ...[...records].map(([key, data]): [string, string] => [key, encodeRecord(data)]),
    [PHONE_CONTROLS_KEY, JSON.stringify({ entitlement, ...seed.phoneControls })],
  ];
}
