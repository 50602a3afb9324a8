import { beforeEach, expect, jest, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Linking } from "react-native";
import { DENVER, NEWPORT, TOKYO } from "../support/seedPlaces";
import { buildStorageEntries } from "../support/storageSeed";
import { bootApp } from "./bootApp";
import { openFromSettings } from "./userActions";

const addLinkListener = jest.spyOn(Linking, "addEventListener");

async function openLink(url) {
  const [, listener] = addLinkListener.mock.lastCall;
  await act(async () => listener({ url }));
}

beforeEach(async () => {
  await bootApp(buildStorageEntries({ places: [NEWPORT, DENVER, TOKYO] }));
  await openFromSettings("Privacy");
  await screen.findByRole("heading", { name: "Privacy" });
});

test("a widget's link brings its place to the front of another screen", async () => {
  await openLink("ebbsky://?place=tokyo");

  expect(await screen.findByRole("heading", { name: "Tokyo" })).toBeOnTheScreen();
});

test("a widget's link reuses the mounted tabs", async () => {
  await openLink("ebbsky://?place=denver");
  await screen.findByRole("heading", { name: "Denver" });

  expect(router.canDismiss()).toBe(false);
});
