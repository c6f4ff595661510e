import { generateAuthenticationOptions } from "@simplewebauthn/server";
import { eq } from "drizzle-orm";
import type { Context } from "../context.js";
import { passkeys } from "../db/schema/auth.js";
import { AppError } from "../errors.js";
import { CHALLENGE_LIFETIME_MS, consumeChallenge, storeChallenge } from "./challenges.js";
import type { RelyingParty } from "./relying-party.js";
import { verifyAssertion } from "./verification.js";
import {
  authenticationOptionsSchema,
  type AuthenticationCredential,
  type AuthenticationOptions,
} from "./webauthn-schemas.js";

export async function startAuthentication(
  context: Context,
  relyingParty: RelyingParty,
): Promise<AuthenticationOptions> {
  // Without `allowCredentials` the device offers its own passkeys, so no address is needed.
  const options = await generateAuthenticationOptions({
    rpID: relyingParty.id,
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: "required",
  });
  await storeChallenge(context, options.challenge, null);
  return authenticationOptionsSchema.parse(options);
}

/** Returns the id of the user who owns `credential`. */
export async function finishAuthentication(
  context: Context,
  relyingParty: RelyingParty,
  credential: AuthenticationCredential,
): Promise<string> {
  const { db, clock } = context;
  const challenge = await consumeChallenge(context, credential.response.clientDataJSON, null);
  const [passkey] = await db
    .select()
    .from(passkeys)
    .where(eq(passkeys.credentialId, credential.id));
  if (!passkey) throw new AppError("invalid_passkey", "credential is not registered");

  const signatureCount = await verifyAssertion(relyingParty, credential, challenge, passkey);
  await db
    .update(passkeys)
    .set({ signatureCount, lastUsedAt: clock.now() })
    .where(eq(passkeys.id, passkey.id));
  return passkey.userId;
}
