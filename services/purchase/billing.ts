/** "pending" awaits a guardian's approval or a delayed payment, and unlocks nothing. */
export type Entitlement = "purchased" | "pending" | "notPurchased";

/** The app store's billing for the one unlock. Every promise rejects when the app store fails. */
export interface Billing {
  /** Returns the price as the app store formats it, for example "4,99 €". */
  getPrice(): Promise<string>;
  /** Shows no prompt. May resolve from the device's cache without reaching the app store. */
  getEntitlement(): Promise<Entitlement>;
  purchase(): Promise<Entitlement | "cancelled">;
  /** May show the app store's sign-in prompt. */
  restore(): Promise<Entitlement | "cancelled">;
  /** Sets the listener for completed purchases, including a pending one that completes later. */
  observePurchase(listener: () => void): void;
}
