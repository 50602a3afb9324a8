import { expect, test } from "@jest/globals";
import { screen, userEvent } from "@testing-library/react-native";
import { DENVER } from "../support/seedPlaces";
import { buildStorageEntries } from "../support/storageSeed";
import { bootApp } from "./bootApp";
import { openTab } from "./userActions";

// gluestack's controls have one implementation for the phone and another for the browser.
test("the phone's form controls edit a place", async () => {
  await bootApp(buildStorageEntries({ places: [DENVER] }));
  await openTab("Places");
  await userEvent.press(await screen.findByRole("button", { name: "Colorado" }));

  await userEvent.type(await screen.findByLabelText("Name"), " home");
  await userEvent.press(screen.getByRole("radio", { name: "Forest" }));
  await userEvent.press(screen.getByRole("button", { name: "Back" }));

  expect(await screen.findByTestId("place-row")).toHaveTextContent(/Denver homeForest/);
});
