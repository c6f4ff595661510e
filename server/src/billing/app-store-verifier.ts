import { Status, type SignedDataVerifier } from "@apple/app-store-server-library";
import { z } from "zod";
import type { Context } from "../context.js";
import { AppError } from "../errors.js";
import { getSubscriptionStatus, type SubscriptionStatus } from "./app-store-client.js";
import { createSignatureVerifier } from "./app-store-signatures.js";
import type { AppStoreConfig, BillingConfig } from "./config.js";
import { PRO_PRODUCT_IDS, type StoreSubscription, type StoreVerifier } from "./receipt-verifier.js";

const timestampSchema = z.number().pipe(z.coerce.date());

async function decodeSubscription(
  verifier: SignedDataVerifier,
  { status, originalTransactionId, signedTransactionInfo, signedRenewalInfo }: SubscriptionStatus,
): Promise<StoreSubscription> {
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const { productId = "", appAccountToken, expiresDate } = transaction;
  if (!PRO_PRODUCT_IDS.includes(productId)) {
    throw new AppError("receipt_invalid", `productId must be a Dewly Pro plan, got "${productId}"`);
  }

  const purchase = { purchaseId: originalTransactionId, purchaserId: appAccountToken };
  if (status === Status.ACTIVE) {
    return { ...purchase, expiresAt: timestampSchema.parse(expiresDate) };
  }
  if (status !== Status.BILLING_GRACE_PERIOD) return { ...purchase, expiresAt: null };

  const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  return { ...purchase, expiresAt: timestampSchema.parse(renewal.gracePeriodExpiresDate) };
}

export function createAppStoreVerifier(
  { clock }: Context,
  appStore: AppStoreConfig,
  config: BillingConfig,
): StoreVerifier {
  const verifySignature = createSignatureVerifier(appStore, config.applicationId);

  async function getSubscription(purchaseId: string): Promise<StoreSubscription> {
    const status = await getSubscriptionStatus(appStore, config, purchaseId, clock.now());
    return verifySignature("service_unavailable", (verifier) =>
      decodeSubscription(verifier, status),
    );
  }

  return {
    getSubscription,
    async verifyReceipt(receipt) {
      // Transaction ids can be guessed. Only the signature proves that the client has the purchase.
      const transaction = await verifySignature("receipt_invalid", (verifier) => {
        return verifier.verifyAndDecodeTransaction(receipt);
      });
      if (!transaction.originalTransactionId) {
        throw new AppError("receipt_invalid", "receipt is not a transaction");
      }
      return getSubscription(transaction.originalTransactionId);
    },
  };
}
