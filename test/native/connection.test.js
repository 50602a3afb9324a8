import { expect, jest, test } from "@jest/globals";
import { getNetworkStateAsync } from "expo-network";
import { AppState } from "react-native";
import { expoDevice } from "@/services/adapters/expoDevice";

test("the connection is read again when a background launch comes to the foreground", async () => {
  const addAppStateListener = jest.spyOn(AppState, "addEventListener");
  const handleConnectionChange = jest.fn();
  expoDevice.observeConnection(handleConnectionChange);

  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  const [, handleAppStateChange] = addAppStateListener.mock.lastCall;
  handleAppStateChange("active");
  await jest.advanceTimersByTimeAsync(0);

  expect(handleConnectionChange.mock.calls).toEqual([[false], [true]]);
});
