import { locateSearchField } from "../support/browser/controls";
import { locateOnToday } from "../support/browser/todayPage";
import { expect, test } from "./fixtures";

async function denyLocationAndSave(page, query: string, resultName: string) {
  // Granting a list of permissions denies all the others.
  await page.context().grantPermissions([]);
  await page.getByRole("button", { name: "Use my location" }).click();
  await locateSearchField(page).fill(query);
  await page.getByRole("button", { name: resultName }).click();
}

test.beforeEach(async ({ app, backend }) => {
  await backend.updateControls({ weatherKit: { tempC: 11, conditionCode: "Drizzle" } });
  await app.open();
});

test("a fresh install shows the disclaimer", async ({ page }) => {
  await expect(page.getByText(/Never use it for navigation/)).toBeVisible();
});

test("acceptance 1: with location denied, a city found by search opens on Today", async ({
  page,
}) => {
  await denyLocationAndSave(page, "Portland", "Portland, Oregon, United States");

  await expect(page.getByRole("heading", { name: "Portland" })).toBeVisible();
  await expect(locateOnToday(page, "temperature")).toHaveText("52°F");
  await expect(locateOnToday(page, "condition")).toHaveText("Drizzle");
  await expect(
    locateOnToday(page, /^scene-/)
      .locator("svg")
      .first(),
  ).toBeVisible();
});

test("Newport, Oregon opens on the Coastal scene with weather, sun, moon and tide", async ({
  page,
}) => {
  await denyLocationAndSave(page, "Newport, Oregon", "Newport, Oregon, United States");

  await expect(locateOnToday(page, "scene-coastal-day")).toBeVisible();
  await expect(locateOnToday(page, "temperature")).toHaveText("52°F");
  await expect(locateOnToday(page, "sun-times")).toHaveText(
    /Sunrise was 7:5\d AM.*Sunset 4:5\d PM/,
  );
  await expect(locateOnToday(page, "moon-phase")).toHaveText("New moon 0%");
  await expect(locateOnToday(page, "tide-line")).toHaveText(/Tide falling · Low 6:\d\d PM/);
});

test("a restart after the first run opens on Today", async ({ page, app }) => {
  await denyLocationAndSave(page, "Denver", "Denver, Colorado, United States");
  await expect(locateOnToday(page, "temperature")).toBeVisible();
  await app.open();

  await expect(page.getByRole("heading", { name: "Denver" })).toBeVisible();
});

test("Search a city opens Place search", async ({ page }) => {
  await page.getByRole("button", { name: "Search a city" }).click();

  await expect(locateSearchField(page)).toBeVisible();
});

test("with location granted, Today shows the nearest town", async ({ page, context }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 44.6368, longitude: -124.0535 });
  await page.getByRole("button", { name: "Use my location" }).click();

  await expect(page.getByRole("heading", { name: "Newport" })).toBeVisible();
  await expect(locateOnToday(page, "temperature")).toHaveText("52°F");
});
