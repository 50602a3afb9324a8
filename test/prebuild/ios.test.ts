import { readFileSync } from "node:fs";
import path from "node:path";
import { describe, expect, inject, test } from "vitest";
import { openTarget, readPlist } from "./xcodeProject";

const BUNDLE_ID_SUFFIXES = {
  Ebbsky: "",
  EbbskyWidgets: ".widget",
  EbbskyWatch: ".watchkitapp",
  EbbskyComplications: ".watchkitapp.complications",
};
const TARGET_NAMES = Object.keys(BUNDLE_ID_SUFFIXES);

describe.each(inject("roots"))("iOS, $name root", ({ directory, bundleId, teamId }) => {
  const phone = openTarget(directory, "Ebbsky");
  const watch = openTarget(directory, "EbbskyWatch");

  test("the phone app embeds the watch app and the widgets", () => {
    expect(phone.embeddedProducts).toEqual(["EbbskyWatch.app", "EbbskyWidgets.appex"]);
  });

  test("the watch app embeds the complications", () => {
    expect(watch.embeddedProducts).toEqual(["EbbskyComplications.appex"]);
  });

  test("the watch app names the phone app as its companion", () => {
    expect(watch.settings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier).toBe(bundleId);
  });

  test.each(Object.entries(BUNDLE_ID_SUFFIXES))("%s has a nested bundle id", (name, suffix) => {
    expect(openTarget(directory, name).settings.PRODUCT_BUNDLE_IDENTIFIER).toBe(bundleId + suffix);
  });

  test.each(TARGET_NAMES)("%s is signed by APPLE_TEAM_ID", (name) => {
    expect(openTarget(directory, name).settings.DEVELOPMENT_TEAM).toBe(teamId);
  });

  test.each(TARGET_NAMES)("the App Group is the only entitlement of %s", (name) => {
    expect(openTarget(directory, name).entitlements).toEqual({
      "com.apple.security.application-groups": [`group.${bundleId}`],
    });
  });

  test.each([
    ["Ebbsky", "IPHONEOS_DEPLOYMENT_TARGET", 17],
    ["EbbskyWidgets", "IPHONEOS_DEPLOYMENT_TARGET", 17],
    ["EbbskyWatch", "WATCHOS_DEPLOYMENT_TARGET", 10],
    ["EbbskyComplications", "WATCHOS_DEPLOYMENT_TARGET", 10],
  ])("%s has %s %d", (name, setting, version) => {
    expect(Number(openTarget(directory, name).settings[setting])).toBe(version);
  });

  test.each([
    ["EbbskyWidgets", "PhoneWidget.swift", "drawing-coastal-small.json"],
    ["EbbskyWatch", "WatchApp.swift", "drawing-coastal-watch.json"],
    ["EbbskyComplications", "WatchWidgets.swift", "drawing-coastal-smartStack.json"],
  ])("%s contains its sources and generated resources", (name, entryPoint, drawing) => {
    const sharedFiles = ["DocumentStore.swift", "layouts.json", "palettes-coastal.json"];
    expect(openTarget(directory, name).synchronizedFileNames).toEqual(
      expect.arrayContaining([entryPoint, drawing, ...sharedFiles]),
    );
  });

  test("the watch icon has no alpha channel, which the App Store rejects", () => {
    const iconSet = path.join(
      directory,
      "ios",
      path.dirname(watch.settings.INFOPLIST_FILE),
      "Assets.xcassets/AppIcon.appiconset",
    );
    const { images } = JSON.parse(readFileSync(path.join(iconSet, "Contents.json"), "utf8"));
    const pngColorTypeOffset = 25;
    const rgbColorType = 2;
    const png = readFileSync(path.join(iconSet, images[0].filename));
    expect(png[pngColorTypeOffset]).toBe(rgbColorType);
  });

  test("the only permissions are location while in use and adding photos", () => {
    const reasons = Object.entries(phone.infoPlist).filter(([key]) => key.includes("Usage"));
    expect(Object.fromEntries(reasons)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Ebbsky .* weather/),
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Ebbsky .* wallpapers/),
    });
  });

  test("location is approximate", () => {
    expect(phone.infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
  });

  test("processing is the only background mode", () => {
    expect(phone.infoPlist.UIBackgroundModes).toEqual(["processing"]);
  });

  test("the phone app opens the widgets' URL scheme", () => {
    const schemes = phone.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    expect(schemes).toContain("ebbsky");
  });

  test("the phone app supports all four orientations", () => {
    expect(phone.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  });

  test("the phone app bundles and registers its font", () => {
    expect(phone.infoPlist.UIAppFonts).toEqual(["PublicSans_400Regular.ttf"]);
    expect(phone.resourceNames).toContain("PublicSans_400Regular.ttf");
  });

  test("both apps bundle a privacy manifest", () => {
    expect(phone.resourceNames).toContain("PrivacyInfo.xcprivacy");
    expect(watch.synchronizedFileNames).toContain("PrivacyInfo.xcprivacy");
  });

  test("the privacy manifest declares only unlinked coarse location, and no tracking", () => {
    expect(readPlist(path.join(directory, "ios/Ebbsky/PrivacyInfo.xcprivacy"))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: "NSPrivacyCollectedDataTypeCoarseLocation",
          NSPrivacyCollectedDataTypeLinked: false,
        },
      ],
    });
  });
});
