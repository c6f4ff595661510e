import { withTimeout } from "es-toolkit";
import type { Context } from "../context.js";
import { AppError } from "../errors.js";
import { createAppStoreVerifier } from "./app-store-verifier.js";
import type { BillingConfig } from "./config.js";
import { createPlayStoreVerifier } from "./play-store-verifier.js";
import type {
  ReceiptVerifier,
  Store,
  StoreSubscription,
  StoreVerifier,
} from "./receipt-verifier.js";

/** Verifies with the App Store Server API and the Play Developer API. */
export function createReceiptVerifier(context: Context, config: BillingConfig): ReceiptVerifier {
  const verifiers = {
    app_store: config.appStore && createAppStoreVerifier(context, config.appStore, config),
    play_store: config.playStore && createPlayStoreVerifier(config.playStore, config),
  };
  if (!verifiers.app_store) {
    context.logger.warn("APP_STORE_KEY_FILE is not set: App Store receipts will be refused");
  }
  if (!verifiers.play_store) {
    context.logger.warn("PLAY_SERVICE_ACCOUNT_FILE is not set: Play receipts will be refused");
  }

  async function queryStore(
    store: Store,
    query: (verifier: StoreVerifier) => Promise<StoreSubscription>,
  ): Promise<StoreSubscription> {
    const verifier = verifiers[store];
    if (!verifier) throw new AppError("receipt_invalid", `store "${store}" is not configured`);
    try {
      return await withTimeout(() => query(verifier), config.timeoutMs);
    } catch (cause) {
      if (cause instanceof AppError) throw cause;
      throw new AppError("service_unavailable", `store "${store}" is unavailable`, { cause });
    }
  }

  return {
    verifyReceipt(store, receipt) {
      return queryStore(store, (verifier) => verifier.verifyReceipt(receipt));
    },
    getSubscription(store, purchaseId) {
      return queryStore(store, (verifier) => verifier.getSubscription(purchaseId));
    },
  };
}
