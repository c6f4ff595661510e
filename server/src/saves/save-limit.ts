import { and, desc, eq, inArray } from "drizzle-orm";
import { getUser } from "../account/users.js";
import type { Queryable } from "../db/client.js";
import { removedSaves, savedProducts } from "../db/schema/saves.js";
import { AppError } from "../errors.js";

async function discardOldestRemovals(
  db: Queryable,
  userId: string,
  keptCount: number,
): Promise<void> {
  const isOwnRemoval = eq(removedSaves.userId, userId);
  const discardedIds = db
    .select({ productId: removedSaves.productId })
    .from(removedSaves)
    .where(isOwnRemoval)
    .orderBy(desc(removedSaves.removedAt))
    .offset(keptCount);
  await db
    .delete(removedSaves)
    .where(and(isOwnRemoval, inArray(removedSaves.productId, discardedIds)));
}

/**
 * Throws `save_limit_reached` unless the user may add one save. Undo ignores the limit, so the
 * removals that would exceed it after that save are discarded. The caller holds the user's lock.
 */
export async function enforceSaveLimit(db: Queryable, userId: string, now: Date): Promise<void> {
  const { saveLimit } = await getUser(db, userId, now);
  if (saveLimit === null) return;

  const saveCount = await db.$count(savedProducts, eq(savedProducts.userId, userId));
  if (saveCount >= saveLimit) {
    throw new AppError("save_limit_reached", `user has ${saveCount} saves, limit is ${saveLimit}`);
  }
  await discardOldestRemovals(db, userId, saveLimit - saveCount - 1);
}
