import { withTimeout } from "es-toolkit";
import type { Context } from "../context.js";
import { AppError } from "../errors.js";
import type { ReceiptVerifier, Store } from "./receipt-verifier.js";
import {
  storeSubscription,
  updateSubscription,
  type SubscriptionKey,
  type SubscriptionState,
} from "./subscriptions.js";

/** Together with the store timeout, this stays below the 10 seconds that the app waits. */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 2000;

/** A failure leaves `needsAcknowledgement` set, so the next recheck tries again. */
async function acknowledgePurchase(
  { db, logger }: Context,
  state: SubscriptionState,
): Promise<void> {
  if (!state.acknowledge) return;
  try {
    await withTimeout(state.acknowledge, ACKNOWLEDGEMENT_TIMEOUT_MS);
    await updateSubscription(db, state, { needsAcknowledgement: false });
  } catch (error) {
    logger.warn({ error, store: state.store }, "purchase acknowledgement failed");
  }
}

/** Asks `store` about `receipt`, and binds its subscription to the account `userId`. */
export async function grantEntitlement(
  context: Context,
  receiptVerifier: ReceiptVerifier,
  { userId, store, receipt }: { userId: string; store: Store; receipt: string },
): Promise<void> {
  const checkedAt = context.clock.now();
  const state = { ...(await receiptVerifier.verifyReceipt(store, receipt)), store, checkedAt };
  const subscription = await storeSubscription(context.db, state, userId);
  if (subscription?.needsAcknowledgement) await acknowledgePurchase(context, state);

  if (!subscription || subscription.expiresAt <= context.clock.now()) {
    throw new AppError("subscription_inactive", "subscription is expired, refunded or unpaid");
  }
  if (subscription.userId !== userId) {
    throw new AppError("receipt_already_used", "subscription belongs to another account");
  }
}

/** Asks the store for the current state of the subscription `key`, and stores it. */
export async function refreshSubscription(
  context: Context,
  receiptVerifier: ReceiptVerifier,
  key: SubscriptionKey,
): Promise<void> {
  const { store, purchaseId } = key;
  const checkedAt = context.clock.now();
  try {
    const state = {
      ...(await receiptVerifier.getSubscription(store, purchaseId)),
      store,
      checkedAt,
    };
    const subscription = await storeSubscription(context.db, state);
    if (subscription?.needsAcknowledgement) await acknowledgePurchase(context, state);
  } catch (error) {
    if (!(error instanceof AppError && error.code === "receipt_invalid")) throw error;
    // A wrong or missing setting has the same symptom, so the paid period is left to run out.
    context.logger.warn({ error, store }, "store does not know the subscription");
    await updateSubscription(context.db, key, { checkedAt });
  }
}
