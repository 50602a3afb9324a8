import { expect, test } from "@jest/globals";
import { screen, userEvent } from "@testing-library/react-native";
import { DENVER } from "../support/seedPlaces";
import { buildStorageEntries } from "../support/storageSeed";
import { bootApp } from "./bootApp";
import { openTab, performAccessibilityAction } from "./userActions";

test("a screen reader adjusts the ambient brightness", async () => {
  await bootApp(buildStorageEntries({ places: [DENVER] }));
  await openTab("Settings");
  await userEvent.press(await screen.findByText("Ambient brightness"));
  const slider = await screen.findByRole("adjustable", { name: "Ambient brightness" });

  await performAccessibilityAction(slider, "increment");

  expect(slider).toHaveAccessibilityValue({ text: "65%" });
});
