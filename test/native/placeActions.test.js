import { expect, test } from "@jest/globals";
import { screen, within } from "@testing-library/react-native";
import { buildSeedPlaces } from "../support/seedPlaces";
import { buildStorageEntries } from "../support/storageSeed";
import { bootApp } from "./bootApp";
import { openTab, performAccessibilityAction } from "./userActions";

async function performRowAction(placeName, actionName) {
  const row = await screen.findByRole("button", { name: placeName });
  await performAccessibilityAction(row, actionName);
}

function listPlaceNames() {
  const rows = screen.getAllByTestId("place-row");
  return rows.map((row) => within(row).getByText(/^Place/).props.children);
}

test("a screen reader edits the list of places without gestures", async () => {
  await bootApp(buildStorageEntries({ places: buildSeedPlaces(4) }));
  await openTab("Places");

  await performRowAction("Place 1", "moveDown");
  await performRowAction("Place 1", "moveDown");
  await performRowAction("Place 3", "moveUp");
  await performRowAction("Place 4", "delete");

  expect(listPlaceNames()).toEqual(["Place 3", "Place 2", "Place 1"]);
});
