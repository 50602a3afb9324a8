import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  type PermissionResponse,
} from "expo-location";
import type { LocationPermission } from "@/almanac/preferences";
import type { LocationSource } from "../locationSource";

function toPermission({ status }: PermissionResponse): LocationPermission {
  if (status === PermissionStatus.GRANTED) return "granted";
  return status === PermissionStatus.DENIED ? "denied" : "unasked";
}

export const expoLocation: LocationSource = {
  getPermission: async () => toPermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await requestForegroundPermissionsAsync()),

  async getPosition() {
    const { coords } = await getCurrentPositionAsync({
      accuracy: Accuracy.Low,
      // An automatic refresh must not open Android's location settings dialog.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
