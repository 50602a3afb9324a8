import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { listLockedFeatures } from "@/services/purchase/lockedFeatures";
import type { PurchaseOutcome } from "@/services/purchase/purchaseManager";
import { useAppState, useRuntime } from "./RuntimeContext";
import { useIsScreenVisible } from "./useIsScreenVisible";
import { usePreference } from "./usePreferences";

export type { PurchaseOutcome };

export function useIsBillingAvailable(): boolean {
  return useRuntime().purchaseManager !== null;
}

export function useLockedFeatures(): string[] {
  return listLockedFeatures(useRuntime().services, Platform.OS === "ios" && Platform.isPad);
}

function usePurchaseManager() {
  const { purchaseManager } = useRuntime();
  if (!purchaseManager) throw new Error("purchaseManager is null: check useIsBillingAvailable");
  return purchaseManager;
}

interface Offer {
  /** Null when the app store is unreachable. */
  price: string | null;
  /** True while an earlier purchase awaits payment. */
  isPending: boolean;
}

/** Queries the app store when the screen appears and on reconnection. `offer` is null until then. */
export function useOffer() {
  const purchaseManager = usePurchaseManager();
  const isVisible = useIsScreenVisible();
  const isOnline = useAppState((state) => state.isOnline);
  const isPurchased = usePreference("purchased");
  const [offer, setOffer] = useState<Offer | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isVisible || isPurchased) return;
    let isCurrent = true;
    void Promise.all([purchaseManager.getPrice(), purchaseManager.syncEntitlement()]).then(
      ([price, entitlement]) => {
        if (isCurrent) setOffer({ price, isPending: entitlement === "pending" });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [purchaseManager, isVisible, isPurchased, isOnline, retryCount]);

  function retryOffer() {
    setOffer(null);
    setRetryCount(retryCount + 1);
  }

  return { offer, retryOffer };
}

/** `outcome` is that of the latest purchase or restore. */
export function usePurchaseActions() {
  const purchaseManager = usePurchaseManager();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const [isInProgress, setIsInProgress] = useState(false);

  async function runAction(action: () => Promise<PurchaseOutcome>) {
    setIsInProgress(true);
    setOutcome(await action());
    setIsInProgress(false);
  }

  return {
    outcome,
    isInProgress,
    purchaseUnlock: () => runAction(() => purchaseManager.purchaseUnlock()),
    restorePurchase: () => runAction(() => purchaseManager.restorePurchase()),
  };
}
