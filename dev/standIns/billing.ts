import type { Billing } from "@/services/purchase/billing";
import type { PhoneControls } from "./phoneControls";
import { readPhoneControls, updatePhoneControls } from "./phoneControlsStorage";

async function queryAppStore(): Promise<PhoneControls> {
  const controls = await readPhoneControls();
  if (controls.appStoreStatus === "unreachable") throw new Error('appStoreStatus is "unreachable"');
  return controls;
}

export const standInBilling: Billing = {
  async getPrice() {
    await queryAppStore();
    return "$4.99";
  },

  getEntitlement: async () => (await queryAppStore()).entitlement,
  restore: async () => (await queryAppStore()).entitlement,

  async purchase() {
    const { purchaseResult } = await queryAppStore();
    if (purchaseResult === "failed") throw new Error('purchaseResult is "failed"');
    if (purchaseResult !== "cancelled") await updatePhoneControls({ entitlement: purchaseResult });
    return purchaseResult;
  },

  // Sends no events: the app reads a changed entitlement at start and on return to the foreground.
  observePurchase() {},
};
