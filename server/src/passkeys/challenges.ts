import { decodeClientDataJSON } from "@simplewebauthn/server/helpers";
import { and, eq, gt } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../context.js";
import { passkeyChallenges } from "../db/schema/auth.js";
import { AppError } from "../errors.js";
import { addMilliseconds, MS_PER_MINUTE } from "../time.js";

export const CHALLENGE_LIFETIME_MS = 5 * MS_PER_MINUTE;

const clientDataSchema = z.object({ challenge: z.base64url() });

function readChallenge(clientDataJSON: string): string {
  try {
    return clientDataSchema.parse(decodeClientDataJSON(clientDataJSON)).challenge;
  } catch (cause) {
    throw new AppError("invalid_passkey", "clientDataJSON holds no challenge", { cause });
  }
}

/** `userId` is the registering user, or null for a sign-in. */
export async function storeChallenge(
  { db, clock }: Context,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const expiresAt = addMilliseconds(clock.now(), CHALLENGE_LIFETIME_MS);
  await db.insert(passkeyChallenges).values({ challenge, userId, expiresAt });
}

/** Deletes and returns the challenge in `clientDataJSON`, which must be stored for `userId`. */
export async function consumeChallenge(
  { db, clock }: Context,
  clientDataJSON: string,
  userId: string | null,
): Promise<string> {
  const challenge = readChallenge(clientDataJSON);
  const [row] = await db
    .delete(passkeyChallenges)
    .where(
      and(eq(passkeyChallenges.challenge, challenge), gt(passkeyChallenges.expiresAt, clock.now())),
    )
    .returning({ userId: passkeyChallenges.userId });
  if (!row || row.userId !== userId) {
    throw new AppError("invalid_passkey", "challenge is unknown, expired or used");
  }
  return challenge;
}
