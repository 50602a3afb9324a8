// The release entry's web export and the built server, with no code from dev/ in either.
import { readdirSync, readFileSync } from "node:fs";
import { PROJECT_DIRECTORY } from "@/dev/launcher/expoCli";
import { expect } from "../browser/fixtures";
import { extendWithReleaseServer } from "../browser/releaseFixtures";
import { createTemporaryDirectory, exportApp } from "../support/browser/appExport";
import { locateSearchField, pressButton } from "../support/browser/controls";
import { locateOnToday } from "../support/browser/todayPage";
import { NEWPORT } from "../support/seedPlaces";

async function exportReleaseEntry(serverUrl?: string) {
  const directory = createTemporaryDirectory();
  await exportApp(PROJECT_DIRECTORY, directory, ["--platform", "web"], serverUrl);
  return directory;
}

function readBundles(exportDirectory: string): string {
  const bundleDirectory = `${exportDirectory}/_expo/static/js/web`;
  return readdirSync(bundleDirectory)
    .map((fileName) => readFileSync(`${bundleDirectory}/${fileName}`, "utf8"))
    .join();
}

const test = extendWithReleaseServer(exportReleaseEntry);

test("a first run leads to Today, with weather and tide", async ({ page, app, backend }) => {
  await backend.updateControls({ weatherKit: { tempC: 11 } });
  await app.open();

  await pressButton(page, "Search a city");
  await locateSearchField(page).fill("Newport, Oregon");
  await pressButton(page, "Newport, Oregon, United States");

  await expect(locateOnToday(page, /^scene-coastal-/)).toBeVisible();
  await expect(locateOnToday(page, "temperature")).toHaveText("52°F");
  await expect(locateOnToday(page, "tide-line")).toHaveText(/^Tide (rising|falling)/);
});

for (const [path, expectedText] of [
  ["/settings", "Purchases are unavailable in a browser"],
  ["/wallpapers", "Wallpapers are unavailable in a browser"],
  ["/widgets", "Widgets are iOS only"],
]) {
  test(`${path} says “${expectedText}”`, async ({ page, app }) => {
    await app.open(path, { places: [NEWPORT] });

    await expect(page.getByText(expectedText)).toBeVisible();
  });
}

test("a second export takes its server address from its environment, not the cache", async () => {
  test.setTimeout(600_000);
  const bundles = readBundles(await exportReleaseEntry("http://second-server.localhost"));

  expect(bundles.match(/[\w-]*server\.localhost/g)).toEqual(["second-server.localhost"]);
});
