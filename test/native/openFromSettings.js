import { screen, userEvent } from "@testing-library/react-native";
import { openTab } from "./openTab";

export async function openFromSettings(rowName) {
  await openTab("Settings");
  await userEvent.press(await screen.findByRole("button", { name: rowName }));
}
