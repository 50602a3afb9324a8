import { fireEventAsync, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";

export async function openTab(name) {
  const role = Platform.OS === "ios" ? "button" : "tab";
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function openFromSettings(rowName) {
  await openTab("Settings");
  await userEvent.press(await screen.findByRole("button", { name: rowName }));
}

export async function performAccessibilityAction(element, actionName) {
  await fireEventAsync(element, "accessibilityAction", { nativeEvent: { actionName } });
}
