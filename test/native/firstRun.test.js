import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { bootApp } from "./bootApp";

test("a fresh install opens on First run", async () => {
  await bootApp([]);

  expect(await screen.findByRole("button", { name: "Use my location" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Search a city" })).toBeOnTheScreen();
});
