import { Platform } from "react-native";
import { createNativeBilling } from "@/services/native-billing";

const transaction = { transactionId: "transaction-1", receipt: "receipt-1" };

it("lists only the plans that the store knows", async () => {
  const product = {
    productId: "dewly_pro_monthly",
    displayPrice: "4,99 €",
    priceMicros: 4_990_000,
    currency: "EUR",
  };
  const billing = createNativeBilling({ getProducts: async () => [product] });

  expect(await billing.getPlans()).toEqual([
    { id: "monthly", displayPrice: "4,99 €", price: 4.99, currency: "EUR" },
  ]);
});

it("passes the product id and the account to the store", async () => {
  const purchase = jest.fn(async () => ({ status: "cancelled" }));

  await createNativeBilling({ purchase }).purchase("annual", "user-1");

  expect(purchase).toHaveBeenCalledWith("dewly_pro_annual", "user-1");
});

it("names the platform's store in a receipt", async () => {
  const billing = createNativeBilling({ restoreTransactions: async () => [transaction] });

  const [purchase] = await billing.restore();

  const store = Platform.select({ ios: "app_store", android: "play_store" });
  expect(purchase.storeReceipt).toEqual({ store, receipt: "receipt-1" });
});

it("finishes a transaction only when asked to", async () => {
  const finishTransaction = jest.fn();
  const billing = createNativeBilling({
    purchase: async () => ({ status: "purchased", transaction }),
    finishTransaction,
  });
  const { purchase } = await billing.purchase("annual", "user-1");
  expect(finishTransaction).not.toHaveBeenCalled();

  await purchase.finish();

  expect(finishTransaction).toHaveBeenCalledWith("transaction-1");
});

it("reports a transaction that completes later", () => {
  const addListener = jest.fn();
  const handler = jest.fn();
  createNativeBilling({ addListener }).onPurchase(handler);
  const [, emitTransaction] = addListener.mock.lastCall;

  emitTransaction(transaction);

  expect(handler.mock.calls).toMatchObject([[{ storeReceipt: { receipt: "receipt-1" } }]]);
});
