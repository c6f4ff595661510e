import { eq } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { users } from "../db/schema/users.js";
import { AppError } from "../errors.js";
import type { User } from "./schemas.js";

const FREE_SAVE_LIMIT = 10;

export function toUser(row: typeof users.$inferSelect, now: Date): User {
  const isPro = row.proExpiresAt !== null && row.proExpiresAt > now;
  return { ...row, tier: isPro ? "pro" : "free", saveLimit: isPro ? null : FREE_SAVE_LIMIT };
}

export async function getUser(db: Queryable, userId: string, now: Date): Promise<User> {
  const [row] = await db.select().from(users).where(eq(users.id, userId));
  if (!row) throw new AppError("unauthorized", `user ${userId} does not exist`);
  return toUser(row, now);
}
