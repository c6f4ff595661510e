import type { StoreReceipt } from "@/lib/api/generated";

/** In display order. */
export const PLAN_IDS = ["annual", "monthly"] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export const STORE_PRODUCT_IDS: Record<PlanId, string> = {
  annual: "dewly_pro_annual",
  monthly: "dewly_pro_monthly",
};

export interface Plan {
  id: PlanId;
  /** The price as the store formats it for this user. */
  displayPrice: string;
  price: number;
  currency: string;
}

export interface Purchase {
  storeReceipt: StoreReceipt;
  /** Tells the store that the purchase was delivered. Call it only after the server granted it. */
  finish(): Promise<void>;
}

export type PurchaseResult =
  { status: "purchased"; purchase: Purchase } | { status: "pending" } | { status: "cancelled" };

export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId, userId: string): Promise<PurchaseResult>;
  /** Returns the store account's active subscriptions. The store may ask the user to sign in. */
  restore(): Promise<Purchase[]>;
  openManage(): Promise<void>;
  getUnfinishedPurchases(): Promise<Purchase[]>;
  /** Reports renewals and pending purchases that complete. Returns the unsubscribe function. */
  onPurchase(handler: (purchase: Purchase) => void): () => void;
}
