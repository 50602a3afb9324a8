import { expect, test } from "@jest/globals";
import { fireEventAsync, screen, within } from "@testing-library/react-native";
import { buildSeedPlaces } from "../support/seedPlaces";
import { buildStorageEntries } from "../support/storageSeed";
import { bootApp } from "./bootApp";
import { openTab } from "./openTab";

async function performAction(placeName, actionName) {
  const row = await screen.findByRole("button", { name: placeName });
  await fireEventAsync(row, "accessibilityAction", { nativeEvent: { actionName } });
}

function listPlaceNames() {
  const rows = screen.getAllByTestId("place-row");
  return rows.map((row) => within(row).getByText(/^Place/).props.children);
}

test("a screen reader edits the list of places without gestures", async () => {
  await bootApp(buildStorageEntries({ places: buildSeedPlaces(4) }));
  await openTab("Places");

  await performAction("Place 1", "moveDown");
  await performAction("Place 1", "moveDown");
  await performAction("Place 3", "moveUp");
  await performAction("Place 4", "delete");

  expect(listPlaceNames()).toEqual(["Place 3", "Place 2", "Place 1"]);
});
