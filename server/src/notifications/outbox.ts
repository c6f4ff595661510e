import { and, inArray, isNotNull, lte, sql, type SQLWrapper } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { notifications } from "../db/schema/notifications.js";
import { users } from "../db/schema/users.js";
import { addMilliseconds, MS_PER_MINUTE } from "../time.js";

/** Longer than a batch in which every request times out. */
const CLAIM_DURATION_MS = 5 * MS_PER_MINUTE;

export type Notification = typeof notifications.$inferSelect;

const isPending = isNotNull(notifications.nextAttemptAt);

/**
 * Queues one notification for each row of `alerts`, a query with the columns `user_id` and
 * `ref_id`. Returns the number of new notifications.
 */
export async function queueNotifications(
  db: Queryable,
  type: Notification["type"],
  alerts: SQLWrapper,
  now: Date,
): Promise<number> {
  // Drizzle's INSERT … SELECT cannot omit columns. The ordering keeps two workers from deadlocking,
  // and the lock skips an account that is being deleted.
  const result = await db.execute(sql`
    insert into ${notifications} (user_id, ref_id, type, status, next_attempt_at)
    select user_id, ref_id, ${type}, 'queued', ${now}
    from ${alerts} as alerts join ${users} on ${users.id} = user_id
    order by user_id, ref_id
    for key share of ${users}
    on conflict do nothing`);
  return result.rowCount ?? 0;
}

/**
 * Hides up to `limit` notifications that were due at `dueAt` from other workers. If this worker is
 * killed, they are due again after `CLAIM_DURATION_MS`.
 */
export function claimNotifications(
  db: Queryable,
  { dueAt, limit }: { dueAt: Date; limit: number },
  now: Date,
): Promise<Notification[]> {
  const due = db
    .$with("due")
    .as(
      db
        .select({ id: notifications.id })
        .from(notifications)
        .where(lte(notifications.nextAttemptAt, dueAt))
        .orderBy(notifications.nextAttemptAt)
        .limit(limit)
        .for("update", { skipLocked: true }),
    );
  return db
    .with(due)
    .update(notifications)
    .set({ nextAttemptAt: addMilliseconds(now, CLAIM_DURATION_MS) })
    .where(inArray(notifications.id, db.select().from(due)))
    .returning();
}

/** Deletes pending notifications, so that each alert is queued anew if it applies again. */
export async function discardNotifications(db: Queryable, ids: string[]): Promise<void> {
  await db.delete(notifications).where(and(inArray(notifications.id, ids), isPending));
}

export async function markSent(db: Queryable, ids: string[], now: Date): Promise<void> {
  await db
    .update(notifications)
    .set({ status: "sent", sentAt: now, nextAttemptAt: null })
    .where(inArray(notifications.id, ids));
}

/** A null `retryDelayMs` makes the failure final. */
export async function markFailed(
  db: Queryable,
  ids: string[],
  retryDelayMs: number | null,
  now: Date,
): Promise<void> {
  const nextAttemptAt = retryDelayMs === null ? null : addMilliseconds(now, retryDelayMs);
  await db
    .update(notifications)
    .set({ status: "failed", sentAt: now, nextAttemptAt })
    .where(and(inArray(notifications.id, ids), isPending));
}
