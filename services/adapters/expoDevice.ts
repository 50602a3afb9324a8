import { getCalendars, getLocales } from "expo-localization";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import type { Device } from "../device";

export const expoDevice: Device = {
  getRegionDefaults() {
    const [{ regionCode, temperatureUnit }] = getLocales();
    const [{ uses24hourClock }] = getCalendars();
    const isUnitedStates = regionCode === "US";
    return {
      tempUnit: temperatureUnit === "fahrenheit" ? "F" : "C",
      speedUnit: isUnitedStates || regionCode === "GB" ? "mph" : "km/h",
      heightUnit: isUnitedStates ? "ft" : "m",
      clock24: uses24hourClock ?? !isUnitedStates,
    };
  },

  getTimezone: () => getCalendars()[0].timeZone ?? "UTC",

  observeForeground(listener) {
    // iOS reports "inactive" while the app is visible under a system prompt.
    AppState.addEventListener("change", (status) => listener(status !== "background"));
    listener(AppState.currentState !== "background");
  },

  observeConnection(listener) {
    const notifyListener = ({ isConnected }: NetworkState) => listener(isConnected !== false);
    const readNetworkState = () => void getNetworkStateAsync().then(notifyListener);
    addNetworkStateListener(notifyListener);
    // Android reports no connection to a restricted background app, and no event when that ends.
    AppState.addEventListener("change", (status) => {
      if (status === "active") readNetworkState();
    });
    readNetworkState();
  },
};
