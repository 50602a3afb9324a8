import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { bootApp } from "./bootApp";

test("a screen reader announces a damaged record", async () => {
  await bootApp([["ebbsky/place/denver", "{"]]);
  await screen.findByRole("alert");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining("Some saved data is damaged"),
  );
});
