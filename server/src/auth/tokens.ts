import { errors, jwtVerify, SignJWT, type JWTPayload } from "jose";
import { z } from "zod";
import { AppError } from "../errors.js";
import type { Session } from "../http/route.js";
import { addMilliseconds, MS_PER_DAY, MS_PER_MINUTE } from "../time.js";

export const REFRESH_TOKEN_LIFETIME_MS = 90 * MS_PER_DAY;

const ALGORITHM = "HS256";
const ACCESS_TOKEN = { audience: "dewly:access", lifetimeMs: 15 * MS_PER_MINUTE };
const REFRESH_TOKEN = { audience: "dewly:refresh", lifetimeMs: REFRESH_TOKEN_LIFETIME_MS };

const accessClaimsSchema = z.object({ sub: z.guid(), sid: z.guid() });
const refreshClaimsSchema = accessClaimsSchema.extend({ generation: z.int() });

interface TokenType {
  audience: string;
  lifetimeMs: number;
}

export interface RefreshGrant extends Session {
  /** 0 for the token issued at sign-in, and one more for each successor. */
  generation: number;
}

function signToken(
  secret: Uint8Array,
  type: TokenType,
  claims: JWTPayload,
  now: Date,
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience(type.audience)
    .setIssuedAt(now)
    .setExpirationTime(addMilliseconds(now, type.lifetimeMs))
    .sign(secret);
}

/** Returns the claims of `token`, or undefined when it is invalid, expired or of another type. */
async function readClaims(
  secret: Uint8Array,
  type: TokenType,
  token: string,
  now: Date,
): Promise<JWTPayload | undefined> {
  try {
    const options = { algorithms: [ALGORITHM], audience: type.audience, currentDate: now };
    const { payload } = await jwtVerify(token, secret, options);
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

export function signAccessToken(secret: Uint8Array, session: Session, now: Date): Promise<string> {
  return signToken(secret, ACCESS_TOKEN, { sub: session.userId, sid: session.sessionId }, now);
}

export async function verifyAccessToken(
  secret: Uint8Array,
  token: string,
  now: Date,
): Promise<Session> {
  const payload = await readClaims(secret, ACCESS_TOKEN, token, now);
  const claims = accessClaimsSchema.safeParse(payload).data;
  if (!claims) throw new AppError("unauthorized", "access token is invalid or expired");
  return { userId: claims.sub, sessionId: claims.sid };
}

export function signRefreshToken(
  secret: Uint8Array,
  { userId, sessionId, generation }: RefreshGrant,
  now: Date,
): Promise<string> {
  return signToken(secret, REFRESH_TOKEN, { sub: userId, sid: sessionId, generation }, now);
}

/** Returns undefined unless `token` is a correctly signed, unexpired refresh token. */
export async function readRefreshToken(
  secret: Uint8Array,
  token: string,
  now: Date,
): Promise<RefreshGrant | undefined> {
  const payload = await readClaims(secret, REFRESH_TOKEN, token, now);
  const claims = refreshClaimsSchema.safeParse(payload).data;
  return claims && { userId: claims.sub, sessionId: claims.sid, generation: claims.generation };
}
