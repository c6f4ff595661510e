import { lte } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { emailCodes, passkeyChallenges, sessions } from "../db/schema/auth.js";
import { rateLimits } from "../db/schema/rate-limits.js";

export async function deleteExpiredAuthRows(db: Queryable, now: Date): Promise<void> {
  await db.delete(emailCodes).where(lte(emailCodes.expiresAt, now));
  await db.delete(passkeyChallenges).where(lte(passkeyChallenges.expiresAt, now));
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
  await db.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}
