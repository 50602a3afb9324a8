import { expect, test } from "@jest/globals";
import { fireEventAsync, screen, userEvent } from "@testing-library/react-native";
import { DENVER } from "../support/seedPlaces";
import { buildStorageEntries } from "../support/storageSeed";
import { bootApp } from "./bootApp";
import { openTab } from "./openTab";

test("a screen reader adjusts the ambient brightness", async () => {
  await bootApp(buildStorageEntries({ places: [DENVER] }));
  await openTab("Settings");
  await userEvent.press(await screen.findByText("Ambient brightness"));
  const slider = await screen.findByRole("adjustable", { name: "Ambient brightness" });

  await fireEventAsync(slider, "accessibilityAction", { nativeEvent: { actionName: "increment" } });

  expect(slider).toHaveAccessibilityValue({ text: "65%" });
});
