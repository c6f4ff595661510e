import { and, eq, inArray, max, sql, type SQL } from "drizzle-orm";
import type { Database, Queryable } from "../db/client.js";
import { acquireLock } from "../db/locks.js";
import { subscriptions } from "../db/schema/billing.js";
import { users } from "../db/schema/users.js";
import { idSchema } from "../http/schemas.js";
import type { Store, StoreSubscription } from "./receipt-verifier.js";

type SubscriptionRow = typeof subscriptions.$inferSelect;

export type SubscriptionKey = Pick<SubscriptionRow, "store" | "purchaseId">;

/** A store's reply to a request that was made at `checkedAt`. */
export interface SubscriptionState extends StoreSubscription {
  store: Store;
  checkedAt: Date;
}

function isActive({ expiresAt, checkedAt }: SubscriptionState): boolean {
  return expiresAt !== null && expiresAt > checkedAt;
}

function hasKey({ store, purchaseId }: SubscriptionKey): SQL | undefined {
  return and(eq(subscriptions.store, store), eq(subscriptions.purchaseId, purchaseId));
}

export async function updateSubscription(
  db: Queryable,
  key: SubscriptionKey,
  values: Partial<Pick<SubscriptionRow, "needsAcknowledgement" | "checkedAt">>,
): Promise<void> {
  await db.update(subscriptions).set(values).where(hasKey(key));
}

async function findRow(db: Queryable, key: SubscriptionKey): Promise<SubscriptionRow | undefined> {
  const [row] = await db.select().from(subscriptions).where(hasKey(key));
  return row;
}

async function upsertRow(db: Queryable, row: typeof subscriptions.$inferInsert): Promise<void> {
  const target = [subscriptions.store, subscriptions.purchaseId];
  await db.insert(subscriptions).values(row).onConflictDoUpdate({ target, set: row });
}

/** Returns the first of `candidateIds` that is an account, and locks it against deletion. */
async function findOwnerId(
  db: Queryable,
  candidateIds: (string | undefined)[],
): Promise<string | undefined> {
  for (const candidateId of candidateIds) {
    const id = idSchema.safeParse(candidateId).data;
    if (!id) continue;
    const [user] = await db.select().from(users).where(eq(users.id, id)).for("key share");
    if (user) return user.id;
  }
  return undefined;
}

/** Access that a store withdraws ends at `checkedAt`, unless it had ended before. */
function getWithdrawalTime(row: SubscriptionRow | undefined, checkedAt: Date): Date {
  return row && row.expiresAt < checkedAt ? row.expiresAt : checkedAt;
}

async function refreshProExpiry(db: Queryable, userIds: (string | undefined)[]): Promise<void> {
  const latestExpiry = db
    .select({ expiresAt: max(subscriptions.expiresAt) })
    .from(subscriptions)
    .where(eq(subscriptions.userId, users.id));
  const definedIds = userIds.filter((id) => id !== undefined);
  await db
    .update(users)
    .set({ proExpiresAt: sql`${latestExpiry}` })
    .where(inArray(users.id, definedIds));
}

async function applyState(
  db: Queryable,
  state: SubscriptionState,
  requesterId: string | undefined,
): Promise<SubscriptionRow | undefined> {
  const { store, purchaseId, purchaserId, replacedPurchaseId, checkedAt } = state;
  const row = await findRow(db, state);
  if (!row && !isActive(state)) return undefined;
  // Replies can arrive out of order, e.g. a slow "active" after the "refunded" that followed it.
  if (row && (row.isReplaced || row.checkedAt > checkedAt)) return row;

  const replacedKey = replacedPurchaseId ? { store, purchaseId: replacedPurchaseId } : undefined;
  const replacedRow = replacedKey && (await findRow(db, replacedKey));
  const userId = await findOwnerId(db, [
    purchaserId,
    row?.userId,
    replacedRow?.userId,
    requesterId,
  ]);
  if (!userId) return undefined;

  const expiresAt = state.expiresAt ?? getWithdrawalTime(row, checkedAt);
  const needsAcknowledgement = isActive(state) && state.acknowledge !== undefined;
  await upsertRow(db, { store, purchaseId, userId, expiresAt, needsAcknowledgement, checkedAt });
  if (replacedKey) {
    const replacedAt = getWithdrawalTime(replacedRow, checkedAt);
    await upsertRow(db, {
      ...replacedKey,
      userId,
      expiresAt: replacedAt,
      isReplaced: true,
      checkedAt,
    });
  }
  await refreshProExpiry(db, [userId, row?.userId, replacedRow?.userId]);
  return findRow(db, state);
}

/**
 * Stores `state` and updates `users.proExpiresAt`. The subscription belongs to the first of these
 * accounts that exists: its purchaser, its current owner, the owner of the subscription that it
 * replaces, and `requesterId`. Returns undefined for a new subscription that is inactive or has no
 * owner, which is not stored.
 */
export function storeSubscription(
  db: Database,
  state: SubscriptionState,
  requesterId?: string,
): Promise<SubscriptionRow | undefined> {
  return db.transaction(async (transaction) => {
    // These transactions are short and can span two subscriptions and three accounts, so one lock
    // serializes them all.
    await acquireLock(transaction, "subscriptions");
    return applyState(transaction, state, requesterId);
  });
}
