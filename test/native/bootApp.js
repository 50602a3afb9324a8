import { jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderAsync } from "@testing-library/react-native";
import axios, { AxiosError } from "axios";
import { AppRegistry } from "react-native";

/**
 * Runs the release entry with no network, and renders the component that it registers.
 * An entry runs once per module registry, so later calls in a test file share its store.
 */
export async function bootApp(storageEntries) {
  await AsyncStorage.multiSet(storageEntries);
  axios.defaults.adapter = () => Promise.reject(new AxiosError("Network Error"));
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");

  require("@/index");

  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  await renderAsync(<RootComponent />);
}
