import { Platform } from "react-native";
import type { StoreBillingModule, StoreTransaction } from "@/modules/store-billing";
import { PLAN_IDS, STORE_PRODUCT_IDS, type Billing, type Purchase } from "./billing";

const MICROS_PER_UNIT = 1_000_000;

export function createNativeBilling(storeModule: StoreBillingModule): Billing {
  const store = Platform.OS === "ios" ? "app_store" : "play_store";

  function toPurchase({ transactionId, receipt }: StoreTransaction): Purchase {
    return {
      storeReceipt: { store, receipt },
      finish: () => storeModule.finishTransaction(transactionId),
    };
  }

  return {
    async getPlans() {
      const products = await storeModule.getProducts(Object.values(STORE_PRODUCT_IDS));
      return PLAN_IDS.flatMap((id) => {
        const product = products.find(({ productId }) => productId === STORE_PRODUCT_IDS[id]);
        if (!product) return [];
        const { displayPrice, priceMicros, currency } = product;
        return { id, displayPrice, price: priceMicros / MICROS_PER_UNIT, currency };
      });
    },
    async purchase(planId, userId) {
      const result = await storeModule.purchase(STORE_PRODUCT_IDS[planId], userId);
      if (result.status !== "purchased") return result;
      return { status: "purchased", purchase: toPurchase(result.transaction) };
    },
    async restore() {
      const transactions = await storeModule.restoreTransactions();
      return transactions.map(toPurchase);
    },
    openManage: () => storeModule.openManageSubscriptions(),
    async getUnfinishedPurchases() {
      const transactions = await storeModule.getUnfinishedTransactions();
      return transactions.map(toPurchase);
    },
    onPurchase(handler) {
      const subscription = storeModule.addListener("onTransaction", (transaction) => {
        handler(toPurchase(transaction));
      });
      return () => subscription.remove();
    },
  };
}
