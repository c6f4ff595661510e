import { z } from "zod";
import type { ReceiptVerifier, StoreSubscription } from "../../src/billing/receipt-verifier.js";
import { AppError } from "../../src/errors.js";
import { printableTextSchema } from "../../src/http/schemas.js";
import { addMilliseconds, MS_PER_DAY } from "../../src/time.js";

/** FakeBilling's receipt is this object as a JSON string. */
const receiptSchema = z.object({
  subscriptionId: printableTextSchema.min(1).max(200),
  productId: z.enum(["dewly_pro_monthly", "dewly_pro_annual"]),
  accountId: z.string(),
  purchasedAt: z.iso.datetime().transform((text) => new Date(text)),
});

export type FakeReceipt = z.output<typeof receiptSchema>;

const DURATION_MS_BY_PRODUCT_ID = {
  dewly_pro_monthly: 30 * MS_PER_DAY,
  dewly_pro_annual: 365 * MS_PER_DAY,
};

interface FakeSubscription extends StoreSubscription {
  expiresAt: Date;
}

export interface FakeStore extends ReceiptVerifier {
  expireSubscription(purchaseId: string, expiresAt: Date): void;
}

function parseReceipt(receipt: string): FakeReceipt {
  try {
    return receiptSchema.parse(JSON.parse(receipt));
  } catch (cause) {
    throw new AppError("receipt_invalid", "receipt was not issued by FakeBilling", { cause });
  }
}

/** Creates a store that accepts FakeBilling's receipts. Its subscriptions never renew. */
export function createFakeStore(initialSubscriptions: FakeSubscription[]): FakeStore {
  const subscriptionById = new Map(initialSubscriptions.map((entry) => [entry.purchaseId, entry]));

  function getSubscription(purchaseId: string): Promise<FakeSubscription> {
    const subscription = subscriptionById.get(purchaseId);
    if (subscription) return Promise.resolve(subscription);
    return Promise.reject(new AppError("receipt_invalid", `unknown subscription ${purchaseId}`));
  }

  return {
    async verifyReceipt(_store, receipt) {
      const {
        subscriptionId: purchaseId,
        productId,
        accountId,
        purchasedAt,
      } = parseReceipt(receipt);
      const subscription = subscriptionById.get(purchaseId);
      // A restore sends an old receipt again, which must not undo an expiry.
      if (!subscription || purchasedAt >= subscription.expiresAt) {
        const expiresAt = addMilliseconds(purchasedAt, DURATION_MS_BY_PRODUCT_ID[productId]);
        subscriptionById.set(purchaseId, { purchaseId, expiresAt, purchaserId: accountId });
      }
      return getSubscription(purchaseId);
    },
    getSubscription: (_store, purchaseId) => getSubscription(purchaseId),
    expireSubscription(purchaseId, expiresAt) {
      subscriptionById.set(purchaseId, { purchaseId, expiresAt });
    },
  };
}
