import { MINUTE_MS } from "@/utils/time";
import { locateDialogs } from "../support/browser/controls";
import { locateOnToday } from "../support/browser/todayPage";
import { NEWPORT } from "../support/seedPlaces";
import { expect, test } from "./fixtures";

test.beforeEach(({ backend }) => backend.updateControls({ weatherKit: { tempC: 22 } }));

test("acceptance 6: in airplane mode, Today opens on cached values and their age", async ({
  page,
  app,
}) => {
  await app.open("/", { places: [NEWPORT] });
  await expect(locateOnToday(page, "temperature")).toBeVisible();
  await expect(locateOnToday(page, "tide-line")).toBeVisible();

  await app.goOffline();
  await app.advanceClock(20 * MINUTE_MS);
  await page.reload();

  await expect(page.getByTestId("data-age")).toHaveText(/^Last updated 12:0\d PM$/);
  await expect(locateOnToday(page, "temperature")).toHaveText("72°F");
  await expect(locateOnToday(page, "tide-line")).toContainText("Tide falling");
  await expect(locateDialogs(page)).toHaveCount(0);
});

test("in airplane mode with no cache, the scene shows without weather", async ({ page, app }) => {
  await app.goOffline();
  await app.open("/", { places: [NEWPORT] });

  await expect(page.getByText("Weather unavailable offline")).toBeVisible();
  await expect(locateOnToday(page, "scene-coastal-day")).toBeVisible();
});

test("the weather loads when airplane mode ends", async ({ page, app }) => {
  await app.goOffline();
  await app.open("/", { places: [NEWPORT] });
  await expect(page.getByText("Weather unavailable offline")).toBeVisible();
  await app.goOnline();

  await expect(locateOnToday(page, "temperature")).toHaveText("72°F");
});
