import { jwtVerify, SignJWT } from "jose";
import { z } from "zod";
import { AppError } from "../errors.js";
import type { Session } from "../http/route.js";
import { addMilliseconds, MS_PER_MINUTE } from "../time.js";

const ALGORITHM = "HS256";
const ACCESS_TOKEN_AUDIENCE = "dewly:access";
const ACCESS_TOKEN_LIFETIME_MS = 15 * MS_PER_MINUTE;

const claimsSchema = z.object({ sub: z.guid(), sid: z.guid() });

export function signAccessToken(secret: Uint8Array, session: Session, now: Date): Promise<string> {
  return new SignJWT({ sid: session.sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(session.userId)
    .setAudience(ACCESS_TOKEN_AUDIENCE)
    .setIssuedAt(now)
    .setExpirationTime(addMilliseconds(now, ACCESS_TOKEN_LIFETIME_MS))
    .sign(secret);
}

export async function verifyAccessToken(
  secret: Uint8Array,
  token: string,
  now: Date,
): Promise<Session> {
  try {
    const { payload } = await jwtVerify(token, secret, {
      algorithms: [ALGORITHM],
      audience: ACCESS_TOKEN_AUDIENCE,
      currentDate: now,
    });
    const claims = claimsSchema.parse(payload);
    return { userId: claims.sub, sessionId: claims.sid };
  } catch (cause) {
    throw new AppError("unauthorized", "access token is invalid or expired", { cause });
  }
}
