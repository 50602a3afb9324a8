// Mocks the native modules that jest-expo does not. No module of the app is mocked.
import { jest } from "@jest/globals";
import registerRequireContext from "babel-plugin-require-context-hook/register";
import "react-native-gesture-handler/jestSetup";
import { NOAA_ORIGIN, SERVER_ORIGIN } from "../support/browser/origins";

registerRequireContext();
// Metro's `require.context` is recursive by default; the plugin's is not.
const createContext = globalThis.__requireContext;
globalThis.__requireContext = (baseDirectory, directory) =>
  createContext(baseDirectory, directory, true);

Object.assign(process.env, {
  EXPO_PUBLIC_SERVER_URL: SERVER_ORIGIN,
  EXPO_PUBLIC_NOAA_URL: NOAA_ORIGIN,
});

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("expo-network", () => ({
  ...jest.requireActual("expo-network"),
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: false })),
}));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: async () => ({ status: "undetermined" }),
}));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `ebbsky://${path}`,
}));
// Metro resolves this entry to its source. Jest would select a build that has lost its worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  require("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);
// It connects to Metro's development server.
jest.mock("@expo/metro-runtime", () => ({}));
