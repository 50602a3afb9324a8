import { PHONE_CONTROLS_KEY } from "@/dev/standIns/phoneControls";
import { ENTITLEMENT_SYNC_DELAY_MS } from "@/services/purchase/purchaseManager";
import { NEWPORT } from "@/test/support/seedPlaces";
import { expect, test } from "./fixtures";

function buildSeed({ purchased, ...phoneControls }) {
  return { places: [NEWPORT], preferences: { purchased }, phoneControls };
}

/** Replaces the stand-ins' controls while the app runs. */
async function setPhoneControls(page, controls) {
  await page.evaluate(
    ([key, json]) => localStorage.setItem(key, json),
    [PHONE_CONTROLS_KEY, JSON.stringify(controls)],
  );
}

const locateBuyButton = (page) => page.getByRole("button", { name: "Unlock for $4.99" });
const locateRestoreButton = (page) => page.getByRole("button", { name: "Restore purchase" });
const locateUnlockedLabel = (page) => page.getByText("Unlocked", { exact: true });

test("the offer names the features and the store's price", async ({ page, app }) => {
  await app.open("/settings", buildSeed({ purchased: false }));
  await expect(page.getByText("the Apple Watch app, widgets and wallpaper saving")).toBeVisible();
  await expect(locateBuyButton(page)).toBeVisible();
});

test("a purchase persists across a restart with the store unreachable", async ({ page, app }) => {
  await app.open("/settings", buildSeed({ purchased: false }));
  await locateBuyButton(page).click();
  await expect(locateUnlockedLabel(page)).toBeVisible();

  await setPhoneControls(page, { entitlement: "notPurchased", appStoreStatus: "unreachable" });
  await page.reload();
  await expect(locateRestoreButton(page)).toBeVisible();
  await app.advanceClock(ENTITLEMENT_SYNC_DELAY_MS);
  await expect(locateUnlockedLabel(page)).toBeVisible();
});

test("a cancelled purchase returns to the offer with no message", async ({ page, app }) => {
  await app.open("/settings", buildSeed({ purchased: false, purchaseResult: "cancelled" }));
  await locateBuyButton(page).click();
  await expect(locateBuyButton(page)).toBeEnabled();
  await expect(page.getByRole("status")).toHaveCount(0);
});

test("a failed purchase says what to check and can be retried", async ({ page, app }) => {
  await app.open("/settings", buildSeed({ purchased: false, purchaseResult: "failed" }));
  await locateBuyButton(page).click();
  await expect(page.getByRole("status")).toContainText("The purchase didn’t go through");
  await expect(locateBuyButton(page)).toBeEnabled();
});

test("a pending purchase stays locked and says why", async ({ page, app }) => {
  await app.open("/settings", buildSeed({ purchased: false, purchaseResult: "pending" }));
  await locateBuyButton(page).click();
  await expect(page.getByRole("status")).toContainText("waiting for approval or payment");
  await expect(page.getByText("Not purchased")).toBeVisible();
});

test("a purchase that is still pending after a restart is explained", async ({ page, app }) => {
  await app.open("/settings", buildSeed({ purchased: false, entitlement: "pending" }));
  await expect(page.getByRole("status")).toContainText("waiting for approval or payment");
});

test("a purchase approved while the app was closed unlocks by itself", async ({ page, app }) => {
  await app.open("/settings", buildSeed({ purchased: false, entitlement: "purchased" }));
  await expect(locateUnlockedLabel(page)).toBeVisible();
});

test("a refund brings the offer back", async ({ page, app }) => {
  await app.open("/settings", buildSeed({ purchased: true, entitlement: "notPurchased" }));
  await expect(locateBuyButton(page)).toBeVisible();
});

test("Restore purchase finds a purchase from another device", async ({ page, app }) => {
  await app.open("/settings", buildSeed({ purchased: false }));
  await expect(locateBuyButton(page)).toBeVisible();
  await app.advanceClock(ENTITLEMENT_SYNC_DELAY_MS);
  await setPhoneControls(page, { entitlement: "purchased" });
  await locateRestoreButton(page).click();
  await expect(locateUnlockedLabel(page)).toBeVisible();
});

test("Restore purchase says when there is nothing to restore", async ({ page, app }) => {
  await app.open("/settings", buildSeed({ purchased: false }));
  await locateRestoreButton(page).click();
  await expect(page.getByRole("status")).toContainText("No purchase was found");
});

test("a failed restore keeps the unlock", async ({ page, app }) => {
  await app.open("/settings", buildSeed({ purchased: true, appStoreStatus: "unreachable" }));
  await locateRestoreButton(page).click();
  await expect(page.getByRole("status")).toContainText("Couldn’t reach the store");
  await expect(locateUnlockedLabel(page)).toBeVisible();
});

test("an offer without a price can be retried", async ({ page, app }) => {
  await app.open("/settings", buildSeed({ purchased: false, appStoreStatus: "unreachable" }));
  await expect(page.getByRole("status")).toContainText("Couldn’t get the price");
  await setPhoneControls(page, { entitlement: "notPurchased", appStoreStatus: "reachable" });
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(locateBuyButton(page)).toBeVisible();
});
