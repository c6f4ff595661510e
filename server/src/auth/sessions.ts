import { randomUUID } from "node:crypto";
import { and, eq, lte } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { sessions } from "../db/schema/auth.js";
import { AppError } from "../errors.js";
import { addMilliseconds } from "../time.js";
import type { Tokens } from "./schemas.js";
import {
  readRefreshToken,
  REFRESH_TOKEN_LIFETIME_MS,
  signAccessToken,
  signRefreshToken,
  type RefreshGrant,
} from "./tokens.js";

async function signTokens(secret: Uint8Array, grant: RefreshGrant, now: Date): Promise<Tokens> {
  return {
    accessToken: await signAccessToken(secret, grant, now),
    refreshToken: await signRefreshToken(secret, grant, now),
  };
}

export async function startSession(
  db: Queryable,
  secret: Uint8Array,
  userId: string,
  now: Date,
): Promise<Tokens> {
  const sessionId = randomUUID();
  const expiresAt = addMilliseconds(now, REFRESH_TOKEN_LIFETIME_MS);
  await db.insert(sessions).values({ id: sessionId, userId, expiresAt });
  return signTokens(secret, { userId, sessionId, generation: 0 }, now);
}

/**
 * Exchanges `refreshToken` for its successor. A token stays valid until its successor is used, so
 * a retry or a concurrent request succeeds. Later use implies a copy, and revokes the session.
 */
export async function refreshSession(
  db: Queryable,
  secret: Uint8Array,
  refreshToken: string,
  now: Date,
): Promise<Tokens> {
  const grant = await readRefreshToken(secret, refreshToken, now);
  if (!grant) throw new AppError("unauthorized", "refreshToken is invalid or expired");

  const { sessionId, generation } = grant;
  const { rowCount } = await db
    .update(sessions)
    .set({ minGeneration: generation, expiresAt: addMilliseconds(now, REFRESH_TOKEN_LIFETIME_MS) })
    .where(and(eq(sessions.id, sessionId), lte(sessions.minGeneration, generation)));
  if (rowCount === 0) {
    await db.delete(sessions).where(eq(sessions.id, sessionId));
    throw new AppError("unauthorized", "session has ended");
  }
  return signTokens(secret, { ...grant, generation: generation + 1 }, now);
}

/** Ignores an invalid `refreshToken`, as RFC 7009 does: it grants no access that could be ended. */
export async function endSession(
  db: Queryable,
  secret: Uint8Array,
  refreshToken: string,
  now: Date,
): Promise<void> {
  const grant = await readRefreshToken(secret, refreshToken, now);
  if (grant) await db.delete(sessions).where(eq(sessions.id, grant.sessionId));
}
