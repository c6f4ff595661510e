import assert from "node:assert";
import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { emailCodes } from "../db/schema/auth.js";
import { users } from "../db/schema/users.js";
import { AppError } from "../errors.js";
import type { User } from "./schemas.js";

const FREE_SAVE_LIMIT = 10;

function toUser(row: typeof users.$inferSelect, now: Date): User {
  const isPro = row.proExpiresAt !== null && row.proExpiresAt > now;
  return { ...row, tier: isPro ? "pro" : "free", saveLimit: isPro ? null : FREE_SAVE_LIMIT };
}

export async function getUser(db: Queryable, userId: string, now: Date): Promise<User> {
  const [row] = await db.select().from(users).where(eq(users.id, userId));
  if (!row) throw new AppError("unauthorized", `user ${userId} does not exist`);
  return toUser(row, now);
}

/** Inside a transaction, the user's row stays locked against a concurrent deletion. */
export async function findOrCreateUser(
  db: Queryable,
  email: string,
  now: Date,
): Promise<{ user: User; isNewUser: boolean }> {
  const newUserId = randomUUID();
  const [row] = await db
    .insert(users)
    .values({ id: newUserId, email, createdAt: now })
    // Unlike DO NOTHING, an update returns the existing row.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  assert(row, "upsert into users returned no row");
  return { user: toUser(row, now), isNewUser: row.id === newUserId };
}

export async function updateNotificationSettings(
  db: Queryable,
  userId: string,
  settings: Partial<Pick<User, "notifyPriceDrops" | "notifyCreatorPosts">>,
): Promise<void> {
  // Drizzle throws on an update without columns.
  if (Object.keys(settings).length === 0) return;
  await db.update(users).set(settings).where(eq(users.id, userId));
}

/**
 * Deletes the account of `email` and its pending code; foreign keys cascade to everything else.
 * Returns false when `email` has no account.
 */
export function deleteAccount(db: Queryable, email: string): Promise<boolean> {
  return db.transaction(async (transaction) => {
    await transaction.delete(emailCodes).where(eq(emailCodes.email, email));
    const { rowCount } = await transaction.delete(users).where(eq(users.email, email));
    return rowCount === 1;
  });
}
