import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  STORE_PRODUCT_IDS,
  type Billing,
  type Plan,
  type PlanId,
  type Purchase,
} from "@/services/billing";
import { showSystemDialog } from "./system-overlay-store";

const RECEIPT_KEY = "dewly.dev.receipt";
const UNFINISHED_RECEIPT_KEY = "dewly.dev.unfinished-receipt";
const APPROVAL_DELAY_MS = 5000;

const PLANS: Plan[] = [
  { id: "annual", displayPrice: "$29.99", price: 29.99, currency: "USD" },
  { id: "monthly", displayPrice: "$4.99", price: 4.99, currency: "USD" },
];

function toPurchase(receipt: string): Purchase {
  return {
    storeReceipt: { store: "app_store", receipt },
    finish: () => AsyncStorage.removeItem(UNFINISHED_RECEIPT_KEY),
  };
}

/** Issues a receipt in the form that the dev server's verifier accepts. */
async function createPurchase(planId: PlanId, accountId: string): Promise<Purchase> {
  const receipt = JSON.stringify({
    subscriptionId: `${accountId}-${Date.now()}`,
    productId: STORE_PRODUCT_IDS[planId],
    accountId,
    purchasedAt: new Date(),
  });
  await AsyncStorage.setItem(RECEIPT_KEY, receipt);
  await AsyncStorage.setItem(UNFINISHED_RECEIPT_KEY, receipt);
  return toPurchase(receipt);
}

async function readPurchases(storageKey: string): Promise<Purchase[]> {
  const receipt = await AsyncStorage.getItem(storageKey);
  return receipt ? [toPurchase(receipt)] : [];
}

export function createFakeBilling(): Billing {
  const purchaseHandlers = new Set<(purchase: Purchase) => void>();

  async function approvePurchase(planId: PlanId, userId: string): Promise<void> {
    const purchase = await createPurchase(planId, userId);
    purchaseHandlers.forEach((handler) => handler(purchase));
  }

  return {
    getPlans: () => Promise.resolve(PLANS),
    async purchase(planId, userId) {
      const choice = await showSystemDialog(
        "Test store",
        `Dewly Pro, ${planId}. Nothing is charged.`,
        ["Confirm purchase", "Ask for approval", "Fail", "Cancel"],
      );
      switch (choice) {
        case "Confirm purchase":
          return { status: "purchased", purchase: await createPurchase(planId, userId) };
        case "Ask for approval":
          setTimeout(() => void approvePurchase(planId, userId), APPROVAL_DELAY_MS);
          return { status: "pending" };
        case "Fail":
          throw new Error("the test store declined the payment");
        case "Cancel":
          return { status: "cancelled" };
      }
    },
    restore: () => readPurchases(RECEIPT_KEY),
    async openManage() {
      await showSystemDialog("Test store", "Expire a subscription from the dev console.", ["Done"]);
    },
    getUnfinishedPurchases: () => readPurchases(UNFINISHED_RECEIPT_KEY),
    onPurchase(handler) {
      purchaseHandlers.add(handler);
      return () => purchaseHandlers.delete(handler);
    },
  };
}
