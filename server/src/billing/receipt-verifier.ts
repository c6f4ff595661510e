import type { subscriptions } from "../db/schema/billing.js";

export const PRO_PRODUCT_IDS = ["dewly_pro_monthly", "dewly_pro_annual"];

export type Store = typeof subscriptions.$inferSelect.store;

/** A Dewly Pro subscription, as its store reports it now. */
export interface StoreSubscription {
  /** The App Store's original transaction id, or Google Play's purchase token. */
  purchaseId: string;
  /** The end of the paid or grace period. Null when the store grants no access. */
  expiresAt: Date | null;
  /** The user id that the app attached to the purchase. */
  purchaserId?: string;
  /** The `purchaseId` of the subscription that this one replaces. */
  replacedPurchaseId?: string;
  /** Present while the store waits for confirmation that the purchase was granted. */
  acknowledge?: () => Promise<void>;
}

/**
 * Both methods throw `receipt_invalid` when the store knows no such Dewly Pro subscription, and
 * `service_unavailable` when the store gives no usable reply.
 */
export interface ReceiptVerifier {
  /** Authenticates a receipt from the app, and returns its subscription. */
  verifyReceipt(store: Store, receipt: string): Promise<StoreSubscription>;
  getSubscription(store: Store, purchaseId: string): Promise<StoreSubscription>;
}

/** One store's part of a `ReceiptVerifier`. */
export interface StoreVerifier {
  verifyReceipt(receipt: string): Promise<StoreSubscription>;
  getSubscription(purchaseId: string): Promise<StoreSubscription>;
}
