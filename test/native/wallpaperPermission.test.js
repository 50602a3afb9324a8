import { expect, jest, test } from "@jest/globals";
import { screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";
import { NEWPORT } from "../support/seedPlaces";
import { buildStorageEntries } from "../support/storageSeed";
import { bootApp } from "./bootApp";
import { openFromSettings } from "./userActions";

jest.mock("expo-media-library", () => ({
  requestPermissionsAsync: async () => ({ granted: false }),
}));

test("a refused photo permission leads to the system settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings");
  await bootApp(buildStorageEntries({ places: [NEWPORT] }));
  await openFromSettings("Wallpaper studio");

  await userEvent.press(await screen.findByRole("button", { name: "Save to Photos" }));
  await userEvent.press(await screen.findByRole("button", { name: "Open Settings" }));

  expect(openSettings).toHaveBeenCalledTimes(1);
});
