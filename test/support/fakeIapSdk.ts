import type { ErrorCode, ProductAndroid, Purchase, PurchaseAndroid, PurchaseIOS } from "expo-iap";
import { vi } from "vitest";
import { UNLOCK_PRODUCT_ID, type IapSdk } from "@/services/adapters/expoBilling";

// The SDK's entry imports React Native, so its enum cannot be imported under Node.
const ERROR_CODES = {
  AlreadyOwned: "already-owned",
  DeferredPayment: "deferred-payment",
  Pending: "pending",
  UserCancelled: "user-cancelled",
} satisfies { [Name in keyof typeof ErrorCode]?: `${(typeof ErrorCode)[Name]}` };

const PRODUCT: ProductAndroid = {
  id: UNLOCK_PRODUCT_ID,
  type: "in-app",
  platform: "android",
  title: "Unlock",
  nameAndroid: "Unlock",
  description: "",
  currency: "EUR",
  displayPrice: "4,99 €",
};

export const APPLE_PURCHASE: PurchaseIOS = {
  id: "2000000001",
  transactionId: "2000000001",
  productId: UNLOCK_PRODUCT_ID,
  purchaseState: "purchased",
  store: "apple",
  quantity: 1,
  isAutoRenewing: false,
  transactionDate: Date.parse("2027-01-07T20:00Z"),
};

export const GOOGLE_PURCHASE: PurchaseAndroid = {
  ...APPLE_PURCHASE,
  store: "google",
  purchaseToken: "token",
  isAcknowledgedAndroid: false,
};

type ErrorListener = Parameters<IapSdk["purchaseErrorListener"]>[0];

/** A connected app store that sells the unlock to an account that owns nothing. */
export function createFakeIapSdk() {
  const updateListeners = new Map<(purchase: Purchase) => void, { isDeduplicated: boolean }>();
  const errorListeners = new Set<ErrorListener>();
  const emittedIds = new Set<string>();

  const sdk = {
    ErrorCode: ERROR_CODES as typeof ErrorCode,
    initConnection: vi.fn<IapSdk["initConnection"]>(async () => true),
    fetchProducts: vi.fn<IapSdk["fetchProducts"]>(async () => [PRODUCT]),
    getAvailablePurchases: vi.fn<IapSdk["getAvailablePurchases"]>(async () => []),
    requestPurchase: vi.fn<IapSdk["requestPurchase"]>(async () => null),
    restorePurchases: vi.fn<IapSdk["restorePurchases"]>(async () => {}),
    finishTransaction: vi.fn<IapSdk["finishTransaction"]>(async () => {}),
    purchaseUpdatedListener(listener, options) {
      updateListeners.set(listener, { isDeduplicated: options?.dedupeTransactionIOS !== false });
      return { remove: () => void updateListeners.delete(listener) };
    },
    purchaseErrorListener(listener) {
      errorListeners.add(listener);
      return { remove: () => void errorListeners.delete(listener) };
    },
  } satisfies IapSdk;

  return {
    ...sdk,
    getListenerCount: () => updateListeners.size + errorListeners.size,

    emitPurchase(purchase: Purchase) {
      const isDuplicate = purchase.store === "apple" && emittedIds.has(purchase.id);
      emittedIds.add(purchase.id);
      for (const [listener, { isDeduplicated }] of updateListeners) {
        if (!isDuplicate || !isDeduplicated) listener(purchase);
      }
    },

    emitError(code: `${ErrorCode}`) {
      for (const listener of errorListeners) listener(buildIapError(code));
    },
  };
}

export function buildIapError(code: `${ErrorCode}`) {
  return { name: "PurchaseError", message: code, code: code as ErrorCode };
}
