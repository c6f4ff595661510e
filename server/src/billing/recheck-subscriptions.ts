import { and, between, eq, gt, lte, or } from "drizzle-orm";
import pMap from "p-map";
import type { Context } from "../context.js";
import type { Queryable } from "../db/client.js";
import { subscriptions } from "../db/schema/billing.js";
import { addMilliseconds, MS_PER_DAY, MS_PER_HOUR, subtractMilliseconds } from "../time.js";
import { refreshSubscription } from "./entitlements.js";
import type { ReceiptVerifier } from "./receipt-verifier.js";
import type { SubscriptionKey } from "./subscriptions.js";

const RECHECK_CONCURRENCY = 4;
const RECHECK_INTERVAL_MS = MS_PER_DAY;
/** This close to its expiry, before or after, a subscription is checked on every run. */
const RENEWAL_WINDOW_MS = 3 * MS_PER_HOUR;
/** Both stores stop retrying a failed renewal within 60 days. */
const MAX_RECOVERY_PERIOD_MS = 60 * MS_PER_DAY;

function listDueSubscriptions(db: Queryable, now: Date): Promise<SubscriptionKey[]> {
  const canBeActive = and(
    eq(subscriptions.isReplaced, false),
    gt(subscriptions.expiresAt, subtractMilliseconds(now, MAX_RECOVERY_PERIOD_MS)),
  );
  const isDue = or(
    eq(subscriptions.needsAcknowledgement, true),
    lte(subscriptions.checkedAt, subtractMilliseconds(now, RECHECK_INTERVAL_MS)),
    between(
      subscriptions.expiresAt,
      subtractMilliseconds(now, RENEWAL_WINDOW_MS),
      addMilliseconds(now, RENEWAL_WINDOW_MS),
    ),
  );
  return db
    .select({ store: subscriptions.store, purchaseId: subscriptions.purchaseId })
    .from(subscriptions)
    .where(and(canBeActive, isDue))
    .orderBy(subscriptions.checkedAt);
}

/** Makes up for missed store notifications and failed acknowledgements. */
export async function recheckSubscriptions(
  context: Context,
  receiptVerifier: ReceiptVerifier,
): Promise<void> {
  async function recheckSubscription(key: SubscriptionKey): Promise<void> {
    try {
      await refreshSubscription(context, receiptVerifier, key);
    } catch (error) {
      context.logger.error({ error, store: key.store }, "subscription recheck failed");
    }
  }

  const keys = await listDueSubscriptions(context.db, context.clock.now());
  await pMap(keys, recheckSubscription, { concurrency: RECHECK_CONCURRENCY });
}
