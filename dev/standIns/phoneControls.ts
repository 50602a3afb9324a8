import * as v from "valibot";

export const PHONE_CONTROLS_KEY = "ebbsky-dev/phoneControls";

export const ENTITLEMENTS = ["purchased", "pending", "notPurchased"] as const;
export const PURCHASE_RESULTS = ["purchased", "pending", "cancelled", "failed"] as const;
export const APP_STORE_STATUSES = ["reachable", "unreachable"] as const;
export const PHOTO_LIBRARY_STATUSES = ["granted", "denied", "full"] as const;

/** The behavior of the billing and photo library stand-ins. */
export const phoneControlsSchema = v.object({
  entitlement: v.optional(v.picklist(ENTITLEMENTS), "purchased"),
  purchaseResult: v.optional(v.picklist(PURCHASE_RESULTS), "purchased"),
  appStoreStatus: v.optional(v.picklist(APP_STORE_STATUSES), "reachable"),
  photoLibraryStatus: v.optional(v.picklist(PHOTO_LIBRARY_STATUSES), "granted"),
});

export type PhoneControls = v.InferOutput<typeof phoneControlsSchema>;
