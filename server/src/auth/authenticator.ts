import { eq } from "drizzle-orm";
import type { Context } from "../context.js";
import { sessions } from "../db/schema/auth.js";
import { AppError } from "../errors.js";
import type { Authenticator } from "../http/http-app.js";
import { verifyAccessToken } from "./tokens.js";

/** Captures the token of an Authorization header, e.g. "Bearer eyJhbGci…". */
const BEARER_PATTERN = /^Bearer (\S+)$/i;

export function parseBearerToken(authorizationHeader: string | undefined): string {
  const token = authorizationHeader?.match(BEARER_PATTERN)?.[1];
  if (!token) throw new AppError("unauthorized", "Authorization header must hold a Bearer token");
  return token;
}

export function createAuthenticator({ db, clock }: Context, secret: Uint8Array): Authenticator {
  return async (authorizationHeader) => {
    const token = parseBearerToken(authorizationHeader);
    const session = await verifyAccessToken(secret, token, clock.now());
    // Sign-out and account deletion take effect before the access token expires.
    const sessionCount = await db.$count(sessions, eq(sessions.id, session.sessionId));
    if (sessionCount === 0) throw new AppError("unauthorized", "session has ended");
    return session;
  };
}
