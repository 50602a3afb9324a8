import { expect, test } from "@jest/globals";
import { fireEventAsync, screen } from "@testing-library/react-native";
import axios from "axios";
import { RefreshControl } from "react-native";
import { buildWeatherReport } from "../support/reportFixtures";
import { DENVER } from "../support/seedPlaces";
import { buildStorageEntries } from "../support/storageSeed";
import { bootApp } from "./bootApp";
import { openTab } from "./userActions";

test("pulling down on Forecast fetches the weather", async () => {
  await bootApp(buildStorageEntries({ places: [DENVER] }));
  await openTab("Forecast");
  await screen.findByRole("button", { name: "Try again" });
  const report = buildWeatherReport(Date.now(), DENVER.timezone);
  axios.defaults.adapter = async () => ({ status: 200, data: report });

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), "refresh");

  expect(await screen.findAllByRole("listitem")).toHaveLength(5);
});
