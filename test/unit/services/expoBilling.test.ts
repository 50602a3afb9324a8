import { beforeEach, describe, expect, test, vi } from "vitest";
import { ExpoBilling } from "@/services/adapters/expoBilling";
import {
  APPLE_PURCHASE,
  buildIapError,
  createFakeIapSdk,
  GOOGLE_PURCHASE,
} from "@/test/support/fakeIapSdk";

const PENDING_PURCHASE = { ...GOOGLE_PURCHASE, purchaseState: "pending" };

let sdk, billing, purchaseListener;

beforeEach(() => {
  sdk = createFakeIapSdk();
  billing = new ExpoBilling(async () => sdk);
  purchaseListener = vi.fn();
  billing.observePurchase(purchaseListener);
});

/** Buys the unlock. `emitEvents` runs after `requestPurchase` has resolved. */
function runPurchase(emitEvents) {
  sdk.requestPurchase.mockImplementationOnce(async () => void setTimeout(emitEvents));
  return billing.purchase();
}

describe("connection", () => {
  test("the SDK is not loaded before the first query", () => {
    const loadSdk = vi.fn();
    new ExpoBilling(loadSdk).observePurchase(purchaseListener);
    expect(loadSdk).not.toHaveBeenCalled();
  });

  test("a refused connection is an error, not an absent purchase", async () => {
    sdk.initConnection.mockResolvedValue(false);
    await expect(billing.getEntitlement()).rejects.toThrow("initConnection returned false");
  });

  test("the call after a failed connection connects again", async () => {
    sdk.initConnection.mockRejectedValueOnce(buildIapError("init-connection"));
    await expect(billing.getPrice()).rejects.toMatchObject({ code: "init-connection" });
    expect(await billing.getPrice()).toBe("4,99 €");
  });

  test("a product that the app store does not list is an error", async () => {
    sdk.fetchProducts.mockResolvedValue([]);
    await expect(billing.getPrice()).rejects.toThrow('no product for "ebbsky.unlock"');
  });
});

describe("entitlement", () => {
  test.each([
    ["no purchase", [], "notPurchased"],
    ["an App Store purchase", [APPLE_PURCHASE], "purchased"],
    ["a Google Play purchase", [GOOGLE_PURCHASE], "purchased"],
    ["an unpaid purchase", [PENDING_PURCHASE], "pending"],
    ["an unpaid and a paid purchase", [PENDING_PURCHASE, GOOGLE_PURCHASE], "purchased"],
    ["a refunded purchase", [{ ...APPLE_PURCHASE, revocationDateIOS: 1 }], "notPurchased"],
    ["another product", [{ ...APPLE_PURCHASE, productId: "other" }], "notPurchased"],
  ])("with %s", async (_name, purchases, expected) => {
    sdk.getAvailablePurchases.mockResolvedValue(purchases);
    expect(await billing.getEntitlement()).toBe(expected);
  });
});

describe("purchase", () => {
  test("names the product for both app stores", async () => {
    await runPurchase(() => sdk.emitPurchase(APPLE_PURCHASE));
    expect(sdk.requestPurchase).toHaveBeenCalledWith({
      type: "in-app",
      request: { apple: { sku: "ebbsky.unlock" }, google: { skus: ["ebbsky.unlock"] } },
    });
  });

  test("a paid transaction is a purchase", async () => {
    expect(await runPurchase(() => sdk.emitPurchase(APPLE_PURCHASE))).toBe("purchased");
  });

  test("an unpaid transaction is pending", async () => {
    expect(await runPurchase(() => sdk.emitPurchase(PENDING_PURCHASE))).toBe("pending");
  });

  test("a transaction in an unknown state is an error", async () => {
    const purchase = { ...GOOGLE_PURCHASE, purchaseState: "unknown" };
    await expect(runPurchase(() => sdk.emitPurchase(purchase))).rejects.toThrow('"unknown"');
  });

  test.each([
    ["user-cancelled", "cancelled"],
    ["deferred-payment", "pending"],
    ["pending", "pending"],
  ])("the error event %s means %s", async (code, expected) => {
    expect(await runPurchase(() => sdk.emitError(code))).toBe(expected);
  });

  test("any other error event rejects", async () => {
    await expect(runPurchase(() => sdk.emitError("network-error"))).rejects.toMatchObject({
      code: "network-error",
    });
  });

  test("a cancellation that arrives only as a rejection is recognized", async () => {
    sdk.requestPurchase.mockRejectedValue(buildIapError("user-cancelled"));
    expect(await billing.purchase()).toBe("cancelled");
  });

  test("an already owned product is a purchase", async () => {
    sdk.getAvailablePurchases.mockResolvedValue([GOOGLE_PURCHASE]);
    expect(await runPurchase(() => sdk.emitError("already-owned"))).toBe("purchased");
  });

  test("a transaction that StoreKit repeats still ends the request", async () => {
    await runPurchase(() => sdk.emitPurchase(APPLE_PURCHASE));
    expect(await runPurchase(() => sdk.emitPurchase(APPLE_PURCHASE))).toBe("purchased");
  });

  test("a request removes its listeners", async () => {
    await billing.getPrice();
    const listenerCount = sdk.getListenerCount();
    await runPurchase(() => sdk.emitError("user-cancelled"));
    expect(sdk.getListenerCount()).toBe(listenerCount);
  });

  test("a pending purchase notifies the listener only once it is paid", async () => {
    await runPurchase(() => sdk.emitPurchase(PENDING_PURCHASE));
    expect(purchaseListener).not.toHaveBeenCalled();
    sdk.emitPurchase(GOOGLE_PURCHASE);
    expect(purchaseListener).toHaveBeenCalledOnce();
  });

  test("a transaction replayed while connecting notifies the listener", async () => {
    sdk.initConnection.mockImplementationOnce(async () => {
      sdk.emitPurchase(APPLE_PURCHASE);
      return true;
    });
    await billing.getPrice();
    expect(purchaseListener).toHaveBeenCalledOnce();
  });
});

describe("finishing", () => {
  test("a paid purchase is finished once, as a non-consumable", async () => {
    await runPurchase(() => sdk.emitPurchase(GOOGLE_PURCHASE));
    expect(sdk.finishTransaction).toHaveBeenCalledExactlyOnceWith({
      purchase: GOOGLE_PURCHASE,
      isConsumable: false,
    });
  });

  test("an unpaid purchase is not finished", async () => {
    await runPurchase(() => sdk.emitPurchase(PENDING_PURCHASE));
    expect(sdk.finishTransaction).not.toHaveBeenCalled();
  });

  test("a purchase that completed while the app was closed is finished by the next query", async () => {
    sdk.getAvailablePurchases.mockResolvedValue([GOOGLE_PURCHASE]);
    await billing.getEntitlement();
    expect(sdk.finishTransaction).toHaveBeenCalledOnce();
  });

  test("an acknowledged purchase is not acknowledged again", async () => {
    const purchase = { ...GOOGLE_PURCHASE, isAcknowledgedAndroid: true };
    sdk.getAvailablePurchases.mockResolvedValue([purchase]);
    await billing.getEntitlement();
    expect(sdk.finishTransaction).not.toHaveBeenCalled();
  });

  test("a failure to finish does not fail the purchase", async () => {
    sdk.finishTransaction.mockRejectedValue(buildIapError("service-error"));
    expect(await runPurchase(() => sdk.emitPurchase(GOOGLE_PURCHASE))).toBe("purchased");
  });
});

describe("restore", () => {
  test("finds a purchase that the device had not cached", async () => {
    sdk.restorePurchases.mockImplementation(async () => {
      sdk.getAvailablePurchases.mockResolvedValue([APPLE_PURCHASE]);
    });
    expect(await billing.restore()).toBe("purchased");
  });

  test("a dismissed sign-in prompt is a cancellation", async () => {
    sdk.restorePurchases.mockRejectedValue(buildIapError("user-cancelled"));
    expect(await billing.restore()).toBe("cancelled");
  });

  test("a failed sync is an error, not an absent purchase", async () => {
    sdk.restorePurchases.mockRejectedValue(buildIapError("sync-error"));
    await expect(billing.restore()).rejects.toMatchObject({ code: "sync-error" });
  });
});
