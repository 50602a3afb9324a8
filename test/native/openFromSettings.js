import { screen, userEvent } from "@testing-library/react-native";

export async function openFromSettings(rowName) {
  await userEvent.press(await screen.findByRole("tab", { name: "Settings" }));
  await userEvent.press(await screen.findByRole("button", { name: rowName }));
}
