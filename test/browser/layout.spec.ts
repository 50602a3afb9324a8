import { AxeBuilder } from "@axe-core/playwright";
import { pressButton } from "../support/browser/controls";
import { DENVER, NEWPORT } from "../support/seedPlaces";
import { expect, test } from "./fixtures";

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];

// 40 characters: the longest name that a place can have.
const LONG_NAME = "Grandmother’s Wonderful Weatherworn Home";
const PLACES = [{ ...NEWPORT, name: LONG_NAME }, DENVER];
const SHARED_FIELDS = { placeId: NEWPORT.id, sceneId: "coastal", createdAt: NEWPORT.createdAt };
const WIDGET = { ...SHARED_FIELDS, id: "widget", family: "medium" };
const WALLPAPER = {
  ...SHARED_FIELDS,
  id: "pair",
  placeName: LONG_NAME,
  aspect: "9:19.5",
  dayAssetUri: "day.png",
  nightAssetUri: "night.png",
};

// `readyText` appears once the screen has its data. `prepareScreen` and `seed` are optional.
const SCREENS = [
  { name: "Forecast", path: "/forecast", readyText: "Sources" },
  { name: "Tides", path: "/tides", readyText: "MLLW" },
  {
    name: "Tides without a station",
    path: "/tides",
    seed: { places: [{ ...DENVER, name: LONG_NAME }] },
    readyText: "Choose station",
  },
  { name: "Places", path: "/places", readyText: LONG_NAME },
  {
    name: "Place search",
    path: "/search",
    prepareScreen: (page) => page.getByRole("textbox").fill("llanfair"),
    readyText: "Wales",
  },
  { name: "Place detail", path: "/place/newport", readyText: "Delete place" },
  {
    name: "Delete confirmation",
    path: "/place/newport",
    prepareScreen: (page) => pressButton(page, "Delete place"),
    readyText: "Cancel",
  },
  { name: "Choose station", path: "/place/newport/station", readyText: "Depoe Bay" },
  { name: "Scenes", path: "/scenes", readyText: "there too" },
  { name: "Settings", path: "/settings", readyText: "Restore purchase" },
  { name: "Units and time", path: "/settings/units", readyText: "24-hour time" },
  { name: "Ambient brightness", path: "/settings/brightness", readyText: "60%" },
  { name: "Privacy", path: "/settings/privacy", readyText: "Search text" },
  { name: "Attribution", path: "/settings/attribution", readyText: "Sources" },
  {
    name: "Wallpaper studio",
    path: "/wallpapers",
    seed: { wallpapers: [WALLPAPER] },
    readyText: "Save to Photos",
  },
  {
    name: "Choose place",
    path: "/wallpapers",
    prepareScreen: (page) => pressButton(page, /^Place /),
    readyText: "Colorado",
  },
  {
    name: "Saved wallpaper",
    path: "/wallpapers/pair",
    seed: { wallpapers: [WALLPAPER] },
    readyText: "Delete pair",
  },
  {
    name: "Widget setup with the offer",
    path: "/widgets",
    seed: { widgetConfigs: [WIDGET], preferences: { purchased: false } },
    readyText: "°",
  },
  {
    name: "Edit widget",
    path: "/widgets/widget",
    seed: { widgetConfigs: [WIDGET] },
    readyText: "°",
  },
];

/** Runs in the page. Lists the text that crosses a side of the window or is truncated. */
function findOverflowingText() {
  const overflowingText = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement;
    // A widget has a fixed size, so it truncates a long name by design.
    if (element.closest("[data-testid^=widget-preview]")) continue;
    const { left, right } = element.getBoundingClientRect();
    const isOnScreen = right > 0 && left < innerWidth;
    const crossesEdge = left < -1 || right > innerWidth + 1;
    const isTruncated =
      getComputedStyle(element).overflow !== "visible" &&
      (element.scrollWidth > element.clientWidth + 1 ||
        element.scrollHeight > element.clientHeight + 1);
    if (isOnScreen && (crossesEdge || isTruncated)) overflowingText.push(element.textContent);
  }
  return overflowingText;
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const viewport of VIEWPORTS) {
  test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
    test.use({ viewport });

    for (const { name, path, seed, prepareScreen, readyText } of SCREENS) {
      test(`${name} fits and is accessible`, async ({ page, app }) => {
        await app.open(path, { places: PLACES, ...seed });
        await prepareScreen?.(page);
        await expect(page.getByText(readyText).first()).toBeVisible();
        // Also waits for the font and completes transitions.
        await page.screenshot({
          path: test.info().outputPath("screen.png"),
          animations: "disabled",
        });

        expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
          viewport.width,
        );
        expect(await page.evaluate(findOverflowingText)).toEqual([]);
        expect(await findSeriousViolations(page)).toEqual([]);
      });
    }
  });
}
