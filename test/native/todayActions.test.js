import { beforeEach, expect, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { DENVER, NEWPORT } from "../support/seedPlaces";
import { buildStorageEntries } from "../support/storageSeed";
import { bootApp } from "./bootApp";
import { performAccessibilityAction } from "./userActions";

function findLandscape() {
  return screen.findByRole("button", { name: /^Landscape/ }, { timeout: 60_000 });
}

beforeEach(() => bootApp(buildStorageEntries({ places: [NEWPORT, DENVER] })));

test("a screen reader looks ahead", async () => {
  await performAccessibilityAction(
    await screen.findByRole("adjustable", { name: "Look ahead" }),
    "increment",
  );

  expect(screen.getByText("Back to now")).toBeOnTheScreen();
});

test("a screen reader moves to the next place", async () => {
  await performAccessibilityAction(await findLandscape(), "next");

  expect(await screen.findByRole("heading", { name: "Denver" })).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("the back button leaves ambient mode", async () => {
    await performAccessibilityAction(await findLandscape(), "ambient");
    await screen.findByTestId("ambient-overlay");

    await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

    expect(screen.queryByTestId("ambient-overlay")).not.toBeOnTheScreen();
  });
}
