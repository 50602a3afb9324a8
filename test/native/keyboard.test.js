import { expect, test } from "@jest/globals";
import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, ScrollView } from "react-native";
import { buildStorageEntries } from "../support/storageSeed";
import { bootApp } from "./bootApp";

async function openSearch() {
  await bootApp(buildStorageEntries({ places: [] }));
  await screen.findByLabelText("City or town", {}, { timeout: 60_000 });
}

if (Platform.OS === "ios") {
  test("the search results scroll clear of the keyboard", async () => {
    await openSearch();

    expect(screen.UNSAFE_getByType(ScrollView).props.automaticallyAdjustKeyboardInsets).toBe(true);
  });
} else {
  test("the search results end at the keyboard's top edge", async () => {
    await openSearch();
    const container = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType("View");
    const layout = { x: 0, y: 100, width: 390, height: 700 };
    await fireEventAsync(container, "layout", { nativeEvent: { layout }, persist() {} });

    const keyboardEvent = { endCoordinates: { screenY: 500 } };
    await act(async () => DeviceEventEmitter.emit("keyboardDidShow", keyboardEvent));

    expect(container).toHaveStyle({ paddingBottom: 300 });
  });
}
