import { beforeAll, expect, jest, test } from "@jest/globals";
import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { Dimensions, Platform, StyleSheet } from "react-native";
import { captureRef } from "react-native-view-shot";
import { NEWPORT } from "../support/seedPlaces";
import { buildStorageEntries } from "../support/storageSeed";
import { bootApp } from "./bootApp";
import { openFromSettings } from "./userActions";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("expo-media-library", () => ({
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  Asset: { create: jest.fn() },
}));

const EXPECTED_FILES = [expect.stringMatching(/-day\.png$/), expect.stringMatching(/-night\.png$/)];

function listFileNames(directory) {
  return directory.list().map(({ name }) => name);
}

// Saves one pair through the real adapters.
beforeAll(async () => {
  captureRef.mockImplementation(async () => {
    const file = new File(Paths.cache, "capture.png");
    file.write("pixels");
    return Platform.OS === "ios" ? file.uri.replace("file://", "") : file.uri;
  });
  await bootApp(buildStorageEntries({ places: [NEWPORT] }));
  await openFromSettings("Wallpaper studio");
  await userEvent.press(await screen.findByRole("button", { name: "Save to Photos" }));
  fireEvent(await screen.findByTestId("capture-stage", { includeHiddenElements: true }), "layout");
  await screen.findByText("Saved to Photos", {}, { timeout: 20_000 });
});

test("only write access is requested", () => {
  expect(requestPermissionsAsync.mock.calls).toEqual([[true]]);
});

test("each captured view has the screen's size in points", () => {
  const { width, height } = Dimensions.get("screen");
  const styles = captureRef.mock.calls.map(([view]) => StyleSheet.flatten(view.props.style));
  expect(styles).toMatchObject([
    { width, height },
    { width, height },
  ]);
});

test("the photo library receives both files", () => {
  expect(Asset.create.mock.calls.flat()).toEqual(EXPECTED_FILES);
});

test("the files move from the cache to the document directory", () => {
  expect(listFileNames(new Directory(Paths.document, "wallpapers"))).toEqual(EXPECTED_FILES);
  expect(listFileNames(Paths.cache)).toEqual([]);
});
