import { screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";

export async function openTab(name) {
  const role = Platform.OS === "ios" ? "button" : "tab";
  await userEvent.press(await screen.findByRole(role, { name }));
}
