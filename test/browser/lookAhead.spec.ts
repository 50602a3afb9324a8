import { openTab } from "../support/browser/controls";
import { dragLookAheadStrip, locateOnToday } from "../support/browser/todayPage";
import { NEWPORT } from "../support/seedPlaces";
import { expect, test } from "./fixtures";

// About 2:20 AM on Friday, from a start at Thursday noon.
const NIGHT_FRACTION = 0.3;

test.beforeEach(async ({ page, app }) => {
  await app.open("/", { places: [NEWPORT] });
  await expect(locateOnToday(page, "temperature")).toBeVisible();
  await expect(locateOnToday(page, "tide-line")).toBeVisible();
});

test("the light and the clock follow the strip", async ({ page }) => {
  await dragLookAheadStrip(page, NIGHT_FRACTION);

  await expect(locateOnToday(page, "scene-coastal-night")).toBeVisible();
  await expect(locateOnToday(page, "clock")).toHaveText(/^2:\d0 AMFri, Jan 8$/);
});

test("the tide follows the strip", async ({ page }) => {
  await dragLookAheadStrip(page, NIGHT_FRACTION);

  await expect(locateOnToday(page, "tide-line")).toHaveText(/^Tide falling · Low \d:\d\d AM$/);
});

test("future weather is labeled as a forecast, also offline", async ({ page, app }) => {
  await app.goOffline();

  await dragLookAheadStrip(page, 0.02);

  await expect(locateOnToday(page, "condition")).toContainText("Forecast:");
});

test("one tap returns to now", async ({ page }) => {
  await dragLookAheadStrip(page, NIGHT_FRACTION);

  await page.getByRole("button", { name: "Back to now" }).click();

  await expect(locateOnToday(page, "scene-coastal-day")).toBeVisible();
});

test("leaving Today returns it to now", async ({ page }) => {
  await dragLookAheadStrip(page, NIGHT_FRACTION);

  await openTab(page, "Forecast");
  await openTab(page, "Today");

  await expect(locateOnToday(page, "scene-coastal-day")).toBeVisible();
});
