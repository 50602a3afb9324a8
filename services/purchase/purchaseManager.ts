import pTimeout from "p-timeout";
import { updatePreferences } from "../store/preferenceActions";
import type { AppState, AppStore } from "../store/state";
import type { Billing, Entitlement } from "./billing";

export type PurchaseOutcome = Entitlement | "cancelled" | "purchaseFailed" | "restoreFailed";

// Keeps the billing library from loading before the first screen is painted.
export const ENTITLEMENT_SYNC_DELAY_MS = 2000;
export const PRICE_TIMEOUT_MS = 10_000;

function canSync({ loadStatus, isForeground, isOnline }: AppState): boolean {
  return loadStatus === "loaded" && isForeground && isOnline;
}

/** Synchronizes the `purchased` preference with the app store. No method rejects. */
export class PurchaseManager {
  private syncTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: AppStore,
    private readonly billing: Billing,
  ) {
    billing.observePurchase(() => this.setPurchased(true));
    store.subscribe((state, previous) => {
      if (canSync(state) === canSync(previous)) return;
      clearTimeout(this.syncTimer);
      if (!canSync(state)) return;
      this.syncTimer = setTimeout(() => void this.syncEntitlement(), ENTITLEMENT_SYNC_DELAY_MS);
    });
  }

  /** Returns null when the app store is unreachable. */
  getPrice(): Promise<string | null> {
    return pTimeout(this.billing.getPrice(), { milliseconds: PRICE_TIMEOUT_MS }).catch(() => null);
  }

  /** Applies a purchase or refund made outside the app. Returns null when the query fails. */
  async syncEntitlement(): Promise<Entitlement | null> {
    // Read first, so that a stale result cannot revoke a purchase that completes during the query.
    const wasPurchased = this.store.getState().preferences.purchased;
    const entitlement = await this.billing.getEntitlement().catch(() => null);
    if (entitlement === "purchased") {
      this.setPurchased(true);
    } else if (entitlement !== null && wasPurchased && (await this.isAppStoreReachable())) {
      this.setPurchased(false);
    }
    return entitlement;
  }

  async purchaseUnlock(): Promise<PurchaseOutcome> {
    const outcome = await this.billing.purchase().catch(() => "purchaseFailed" as const);
    if (outcome === "purchased") this.setPurchased(true);
    return outcome;
  }

  async restorePurchase(): Promise<PurchaseOutcome> {
    const outcome = await this.billing.restore().catch(() => "restoreFailed" as const);
    if (outcome === "purchased") this.setPurchased(true);
    return outcome;
  }

  /** An empty purchase cache looks like a refund. Only a price query shows that it is current. */
  private async isAppStoreReachable(): Promise<boolean> {
    return this.store.getState().isOnline && (await this.getPrice()) !== null;
  }

  private setPurchased(purchased: boolean): void {
    updatePreferences(this.store, { purchased });
  }
}
