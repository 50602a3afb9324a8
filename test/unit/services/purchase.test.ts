import { expect, test, vi } from "vitest";
import { listLockedFeatures } from "@/services/purchase/lockedFeatures";
import { ENTITLEMENT_SYNC_DELAY_MS, PRICE_TIMEOUT_MS } from "@/services/purchase/purchaseManager";
import {
  createFakeServices,
  deferNextCall,
  flushPromises,
  installFakeClock,
  startLoadedRuntime,
} from "@/test/support/fakeRuntime";

installFakeClock();

/** Starts a runtime whose app store is reachable and lists no purchase. */
async function startTestApp({ purchased }) {
  const billing = {
    getPrice: vi.fn(async () => "$4.99"),
    getEntitlement: vi.fn(async () => "notPurchased"),
    purchase: vi.fn(async () => "purchased"),
    restore: vi.fn(async () => "notPurchased"),
    observePurchase: (listener) => (billing.emitPurchase = listener),
  };
  const services = { ...createFakeServices({ preferences: { purchased } }), billing };
  const { store, purchaseManager } = await startLoadedRuntime(services);
  const isPurchased = () => store.getState().preferences.purchased;
  return { billing, device: services.device, purchaseManager, isPurchased };
}

async function waitForSync() {
  await vi.advanceTimersByTimeAsync(ENTITLEMENT_SYNC_DELAY_MS);
}

test("start-up does not query the app store", async () => {
  const { billing } = await startTestApp({ purchased: false });
  expect(billing.getEntitlement).not.toHaveBeenCalled();
});

test("a purchase that completed while the app was closed unlocks after start-up", async () => {
  const { billing, isPurchased } = await startTestApp({ purchased: false });
  billing.getEntitlement.mockResolvedValue("purchased");
  await waitForSync();
  expect(isPurchased()).toBe(true);
});

test("a purchase that completed in the background unlocks on return", async () => {
  const { billing, device, isPurchased } = await startTestApp({ purchased: false });
  await waitForSync();
  device.setForeground(false);
  billing.getEntitlement.mockResolvedValue("purchased");
  device.setForeground(true);
  await waitForSync();
  expect(isPurchased()).toBe(true);
});

test("a purchase event unlocks at once", async () => {
  const { billing, isPurchased } = await startTestApp({ purchased: false });
  billing.emitPurchase();
  expect(isPurchased()).toBe(true);
});

test.each(["pending", "cancelled"])("a %s purchase unlocks nothing", async (outcome) => {
  const { billing, purchaseManager, isPurchased } = await startTestApp({ purchased: false });
  billing.purchase.mockResolvedValue(outcome);
  await purchaseManager.purchaseUnlock();
  expect(isPurchased()).toBe(false);
});

test("a refund revokes the unlock", async () => {
  const { isPurchased } = await startTestApp({ purchased: true });
  await waitForSync();
  expect(isPurchased()).toBe(false);
});

test("a failed query keeps the unlock", async () => {
  const { billing, purchaseManager, isPurchased } = await startTestApp({ purchased: true });
  billing.getEntitlement.mockRejectedValue(new Error("Service unavailable"));
  await purchaseManager.syncEntitlement();
  expect(isPurchased()).toBe(true);
});

test("an empty purchase cache keeps the unlock while the app store is unreachable", async () => {
  const { billing, purchaseManager, isPurchased } = await startTestApp({ purchased: true });
  billing.getPrice.mockRejectedValue(new Error("Network error"));
  await purchaseManager.syncEntitlement();
  expect(isPurchased()).toBe(true);
});

test("an empty purchase cache keeps the unlock offline, even with a cached price", async () => {
  const { device, purchaseManager, isPurchased } = await startTestApp({ purchased: true });
  device.setOnline(false);
  await purchaseManager.syncEntitlement();
  expect(isPurchased()).toBe(true);
});

test("a query that started before a purchase cannot revoke it", async () => {
  const { billing, purchaseManager, isPurchased } = await startTestApp({ purchased: false });
  const resolveQuery = deferNextCall(billing.getEntitlement);
  await waitForSync();
  await purchaseManager.purchaseUnlock();
  resolveQuery("notPurchased");
  await flushPromises();
  expect(isPurchased()).toBe(true);
});

test("a price query that never resolves times out", async () => {
  const { billing, purchaseManager } = await startTestApp({ purchased: false });
  deferNextCall(billing.getPrice);
  const price = purchaseManager.getPrice();
  await vi.advanceTimersByTimeAsync(PRICE_TIMEOUT_MS);
  expect(await price).toBeNull();
});

test.each([
  ["an iPhone", {}, false, ["the Apple Watch app", "widgets", "wallpaper saving"]],
  ["an iPad", {}, true, ["widgets", "wallpaper saving"]],
  ["Android", null, false, ["wallpaper saving"]],
])("the offer on %s names only its features", (_device, glanceLink, isTablet, expected) => {
  expect(listLockedFeatures({ glanceLink, wallpapers: {} }, isTablet)).toEqual(expected);
});
