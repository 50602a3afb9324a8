import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { NEWPORT } from "../support/seedPlaces";
import { buildStorageEntries } from "../support/storageSeed";
import { bootApp } from "./bootApp";
import { openFromSettings } from "./userActions";

test("without the native glance link, Widget setup says that widgets are iOS only", async () => {
  await bootApp(buildStorageEntries({ places: [NEWPORT] }));
  await openFromSettings("Widget setup");

  expect(await screen.findByText("Widgets are iOS only")).toBeOnTheScreen();
});
