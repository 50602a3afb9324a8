import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { XML } from "expo/config-plugins";
import { describe, expect, inject, test } from "vitest";
import { listLinkedModules } from "./autolinking";

/** Merges the permissions of the app and of its linked modules, as Gradle does. */
async function listPermissions(rootDirectory: string) {
  const manifestFiles = [
    path.join(rootDirectory, "android/app"),
    ...listLinkedModules(rootDirectory, "android").map((directory) => `${directory}/android`),
  ]
    .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
    .filter(existsSync);

  const requested = new Set<string>();
  const removed = new Set<string>();
  for (const file of manifestFiles) {
    const { manifest } = await XML.readXMLAsync({ path: file });
    for (const { $: attributes } of manifest["uses-permission"] ?? []) {
      requested.add(attributes["android:name"]);
      if (attributes["tools:node"] === "remove") removed.add(attributes["android:name"]);
    }
  }
  return [...requested].filter((name) => !removed.has(name)).sort();
}

describe.each(inject("roots"))("Android, $name root", ({ directory }) => {
  test("requests only the permissions that the app uses", async () => {
    expect(await listPermissions(directory)).toEqual([
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.android.vending.BILLING",
    ]);
  });

  // Mirroring swaps `left` and `right`, which displaces the scene's layers and the pager's pages.
  test("keeps a left-to-right layout under a right-to-left system language", () => {
    const file = path.join(directory, "android/app/src/main/res/values/strings.xml");
    expect(readFileSync(file, "utf8")).toMatch(/"ExpoLocalization_supportsRTL"[^>]*>false</);
  });

  test("registers the font under the family name that iOS uses", () => {
    const file = path.join(directory, "android/app/src/main/java/app/ebbsky/MainApplication.kt");
    expect(readFileSync(file, "utf8")).toContain('addCustomFont(this, "PublicSans-Regular"');
  });
});
