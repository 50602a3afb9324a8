import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { getLocationKey } from "@/services/store/selectors";
import { buildWeatherReport } from "../support/reportFixtures";
import { NEWPORT } from "../support/seedPlaces";
import { buildStorageEntries } from "../support/storageSeed";
import { bootApp } from "./bootApp";

test("a stored place opens on Today, with its scene and cached temperature", async () => {
  const report = buildWeatherReport(Date.now(), NEWPORT.timezone);
  const weatherByLocation = { [getLocationKey(NEWPORT)]: report };
  await bootApp(buildStorageEntries({ places: [NEWPORT], weatherByLocation }));

  expect(await screen.findByRole("heading", { name: "Newport" })).toBeOnTheScreen();
  expect(screen.getByTestId(/^scene-coastal-/)).toBeOnTheScreen();
  expect(screen.getByText("72°")).toBeOnTheScreen();
});
