import { expect, jest, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { getLocationKey } from "@/services/store/selectors";
import { DAY_MS } from "@/utils/time";
import { buildTideReport, buildWeatherReport } from "../support/reportFixtures";
import { NEWPORT } from "../support/seedPlaces";
import { buildStorageEntries } from "../support/storageSeed";
import { bootApp } from "./bootApp";
import { openTab } from "./userActions";

test("every tab renders cached data without an error", async () => {
  const consoleError = jest.spyOn(console, "error");
  await bootApp(
    buildStorageEntries({
      places: [NEWPORT],
      weatherByLocation: {
        [getLocationKey(NEWPORT)]: buildWeatherReport(Date.now(), NEWPORT.timezone),
      },
      tidesByStation: { [NEWPORT.tideStation.id]: buildTideReport(Date.now() - DAY_MS) },
    }),
  );

  await openTab("Forecast");
  expect(await screen.findByText(/86°/)).toBeOnTheScreen();
  await openTab("Tides");
  expect(await screen.findByTestId("tide-summary")).toBeOnTheScreen();
  await openTab("Places");
  expect(await screen.findByTestId("place-row")).toBeOnTheScreen();
  await openTab("Settings");
  expect(await screen.findByRole("heading", { name: "Settings" })).toBeOnTheScreen();

  // The navigator's own timers can fire outside `act`.
  const errors = consoleError.mock.calls.filter(([message]) => !/wrapped in act/.test(message));
  expect(errors).toEqual([]);
});
