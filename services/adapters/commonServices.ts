import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services } from "../services";
import { expoBackgroundScheduler } from "./expoBackgroundScheduler";
import { expoDevice } from "./expoDevice";
import { expoLocation } from "./expoLocation";
import { createNoaaTideSource } from "./noaaTideSource";
import { createServerClient } from "./serverClient";

const DEFAULT_NOAA_URL = "https://api.tidesandcurrents.noaa.gov";

/** Builds the adapters that every entry point uses, from the build's environment variables. */
export function createCommonServices() {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) throw new Error("EXPO_PUBLIC_SERVER_URL was not set when the app was bundled");
  const serverClient = createServerClient(serverUrl);
  return {
    storage: AsyncStorage,
    device: expoDevice,
    location: expoLocation,
    backgroundScheduler: expoBackgroundScheduler,
    weather: serverClient,
    geocoder: serverClient,
    tides: createNoaaTideSource(process.env.EXPO_PUBLIC_NOAA_URL || DEFAULT_NOAA_URL),
  } satisfies Partial<Services>;
}
