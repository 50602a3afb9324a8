import * as Location from "expo-location";
import type { LocationPermission } from "@/almanac/preferences";
import type { LocationSource } from "../locationSource";

function toPermission({ status }: Location.PermissionResponse): LocationPermission {
  if (status === Location.PermissionStatus.GRANTED) return "granted";
  return status === Location.PermissionStatus.DENIED ? "denied" : "unasked";
}

export const expoLocation: LocationSource = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),

  async getPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      // An automatic refresh must not open Android's location settings dialog.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
