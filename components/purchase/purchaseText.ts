import type { PurchaseOutcome } from "@/contexts/usePurchase";

export const STORE_UNREACHABLE_TEXT =
  "Couldn’t get the price. Check your connection, and that purchases are allowed on this device.";

export const PENDING_TEXT =
  "Your purchase is waiting for approval or payment. Ebbsky unlocks by itself once it goes through.";

/** Example: "the Apple Watch app, widgets and wallpaper saving". */
export function formatFeatureList(names: string[]): string {
  return names.length > 1 ? `${names.slice(0, -1).join(", ")} and ${names.at(-1)}` : names.join("");
}

/** Returns null when there is nothing to report, or when `isPurchased` has changed since. */
export function describeOutcome(outcome: PurchaseOutcome, isPurchased: boolean): string | null {
  switch (outcome) {
    case "cancelled":
      return null;
    case "purchased":
      return isPurchased ? "Your purchase is confirmed. Thank you." : null;
    case "pending":
      return isPurchased ? null : PENDING_TEXT;
    case "notPurchased":
      return "No purchase was found. Check that the store is signed in to the account you bought with.";
    case "purchaseFailed":
      return isPurchased
        ? null
        : "The purchase didn’t go through. Check your connection and payment method, then try again.";
    case "restoreFailed":
      return "Couldn’t reach the store. Check your connection, then try again.";
  }
}
