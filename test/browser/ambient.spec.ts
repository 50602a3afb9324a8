import { MINUTE_MS } from "@/utils/time";
import { locateOnToday, startAmbientMode } from "../support/browser/todayPage";
import { NEWPORT } from "../support/seedPlaces";
import { expect, test } from "./fixtures";

// Headless Chromium refuses the real wake lock.
function installFakeWakeLock() {
  window.wakeLockCount = 0;
  navigator.wakeLock.request = async () => {
    window.wakeLockCount += 1;
    return { release: () => (window.wakeLockCount -= 1) };
  };
}

function countWakeLocks(page) {
  return page.evaluate(() => window.wakeLockCount);
}

test.beforeEach(async ({ page, app }) => {
  await page.addInitScript(installFakeWakeLock);
  await app.open("/", { places: [NEWPORT], preferences: { ambientBrightness: 0.25 } });
  await expect(locateOnToday(page, "temperature")).toBeVisible();
  await startAmbientMode(page);
});

test("acceptance 10: for ten minutes the screen stays awake and the overlay shifts each minute", async ({
  page,
  app,
}) => {
  const overlay = page.getByTestId("ambient-overlay");
  for (let minute = 0; minute < 10; minute++) {
    const previousBox = await overlay.boundingBox();
    await app.advanceClock(MINUTE_MS);

    await expect.poll(() => overlay.boundingBox()).not.toEqual(previousBox);
    expect(await countWakeLocks(page)).toBe(1);
  }
});

test("the tab bar is hidden", async ({ page }) => {
  await expect(page.getByRole("tablist")).toBeHidden();
});

test("the scene is dimmed by the brightness setting", async ({ page }) => {
  await expect(page.getByTestId("ambient-dimmer")).toHaveCSS("opacity", "0.75");
});

test("the overlay fits a phone on its side", async ({ page }) => {
  await page.setViewportSize({ width: 568, height: 320 });

  await expect(page.getByTestId("ambient-overlay")).toBeInViewport({ ratio: 1 });
});

test("a tap returns to Today and releases the wake lock", async ({ page }) => {
  await page.getByRole("button", { name: "Leave ambient mode" }).click();

  await expect(page.getByRole("tablist")).toBeVisible();
  await expect.poll(() => countWakeLocks(page)).toBe(0);
});

test("the weather is fresh again after an outage, without user input", async ({
  page,
  app,
  backend,
}) => {
  const overlay = page.getByTestId("ambient-overlay");
  await app.advanceClock(25 * MINUTE_MS);
  await app.goOffline();
  await app.advanceClock(15 * MINUTE_MS);
  await expect(overlay).toContainText("Last updated");

  await backend.updateControls({ weatherKit: { tempC: 35 } });
  await app.goOnline();

  await expect(overlay).toContainText("95°");
  await expect(overlay).not.toContainText("Last updated");
});
