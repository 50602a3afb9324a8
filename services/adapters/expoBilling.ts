import type * as ExpoIap from "expo-iap";
import type { Billing, Entitlement } from "../purchase/billing";

/** The non-consumable product's id in both App Store Connect and the Play Console. */
export const UNLOCK_PRODUCT_ID = "ebbsky.unlock";

export type IapSdk = Pick<
  typeof ExpoIap,
  | "ErrorCode"
  | "fetchProducts"
  | "finishTransaction"
  | "getAvailablePurchases"
  | "initConnection"
  | "purchaseErrorListener"
  | "purchaseUpdatedListener"
  | "requestPurchase"
  | "restorePurchases"
>;

function hasErrorCode(error: unknown, code: ExpoIap.ErrorCode): boolean {
  return typeof error === "object" && error !== null && "code" in error && error.code === code;
}

function isUnlock({ productId }: ExpoIap.Purchase): boolean {
  return productId === UNLOCK_PRODUCT_ID;
}

function isPaidUnlock(purchase: ExpoIap.Purchase): boolean {
  const isRefunded = "revocationDateIOS" in purchase && Boolean(purchase.revocationDateIOS);
  return isUnlock(purchase) && purchase.purchaseState === "purchased" && !isRefunded;
}

function isPendingUnlock(purchase: ExpoIap.Purchase): boolean {
  return isUnlock(purchase) && purchase.purchaseState === "pending";
}

/** Google Play refunds a purchase that is not acknowledged within three days. */
async function finishPurchase(sdk: IapSdk, purchase: ExpoIap.Purchase): Promise<void> {
  if ("isAcknowledgedAndroid" in purchase && purchase.isAcknowledgedAndroid) return;
  try {
    await sdk.finishTransaction({ purchase, isConsumable: false });
  } catch {
    // The user has paid, so the unlock is valid. The next `getEntitlement` call retries.
  }
}

/** Shows the payment sheet. The SDK reports the outcome as an event, not as the call's result. */
async function requestUnlock(sdk: IapSdk): Promise<ExpoIap.Purchase> {
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise((resolve, reject) => {
      const resolveUnlock = (purchase: ExpoIap.Purchase) => {
        if (isUnlock(purchase)) resolve(purchase);
      };
      subscriptions.push(
        // For an owned product StoreKit repeats the transaction, which the SDK drops by default.
        sdk.purchaseUpdatedListener(resolveUnlock, { dedupeTransactionIOS: false }),
        sdk.purchaseErrorListener(reject),
      );
      const request = { apple: { sku: UNLOCK_PRODUCT_ID }, google: { skus: [UNLOCK_PRODUCT_ID] } };
      sdk.requestPurchase({ type: "in-app", request }).catch(reject);
    });
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}

/** StoreKit and Google Play Billing through expo-iap, which `loadSdk` loads on first use. */
export class ExpoBilling implements Billing {
  private purchaseListener: (() => void) | null = null;
  private updateSubscription: { remove(): void } | null = null;

  constructor(private readonly loadSdk: () => Promise<IapSdk>) {}

  observePurchase(listener: () => void): void {
    this.purchaseListener = listener;
  }

  async getPrice(): Promise<string> {
    const sdk = await this.connectSdk();
    const products = await sdk.fetchProducts({ skus: [UNLOCK_PRODUCT_ID], type: "in-app" });
    const product = products?.[0];
    if (!product) throw new Error(`The app store returned no product for "${UNLOCK_PRODUCT_ID}"`);
    return product.displayPrice;
  }

  /** Neither app store sends an event for a refund: the purchase is just absent from the list. */
  async getEntitlement(): Promise<Entitlement> {
    const sdk = await this.connectSdk();
    const purchases = await sdk.getAvailablePurchases();
    const paidUnlock = purchases.find(isPaidUnlock);
    if (!paidUnlock) return purchases.some(isPendingUnlock) ? "pending" : "notPurchased";
    void finishPurchase(sdk, paidUnlock);
    return "purchased";
  }

  async purchase(): Promise<Entitlement | "cancelled"> {
    const sdk = await this.connectSdk();
    let purchase: ExpoIap.Purchase;
    try {
      purchase = await requestUnlock(sdk);
    } catch (error) {
      if (hasErrorCode(error, sdk.ErrorCode.UserCancelled)) return "cancelled";
      if (hasErrorCode(error, sdk.ErrorCode.DeferredPayment)) return "pending";
      if (hasErrorCode(error, sdk.ErrorCode.Pending)) return "pending";
      if (hasErrorCode(error, sdk.ErrorCode.AlreadyOwned)) return this.getEntitlement();
      throw error;
    }
    if (isPaidUnlock(purchase)) return "purchased";
    if (isPendingUnlock(purchase)) return "pending";
    throw new Error(`The purchase is not valid; its purchaseState is "${purchase.purchaseState}"`);
  }

  async restore(): Promise<Entitlement | "cancelled"> {
    const sdk = await this.connectSdk();
    try {
      await sdk.restorePurchases();
    } catch (error) {
      if (hasErrorCode(error, sdk.ErrorCode.UserCancelled)) return "cancelled";
      throw error;
    }
    return this.getEntitlement();
  }

  /** Runs before every call: `initConnection` reopens a lost connection and keeps an open one. */
  private async connectSdk(): Promise<IapSdk> {
    const sdk = await this.loadSdk();
    // Subscribes first, because connecting replays the unfinished transactions.
    this.updateSubscription ??= sdk.purchaseUpdatedListener((purchase) => {
      if (!isPaidUnlock(purchase)) return;
      this.purchaseListener?.();
      void finishPurchase(sdk, purchase);
    });
    const isConnected = await sdk.initConnection();
    if (!isConnected) throw new Error("initConnection returned false");
    return sdk;
  }
}
