import { generateRegistrationOptions } from "@simplewebauthn/server";
import { desc, eq } from "drizzle-orm";
import { getUser } from "../account/users.js";
import type { Context } from "../context.js";
import { passkeys } from "../db/schema/auth.js";
import { AppError } from "../errors.js";
import { CHALLENGE_LIFETIME_MS, consumeChallenge, storeChallenge } from "./challenges.js";
import { passkeyColumns } from "./passkeys.js";
import type { RelyingParty } from "./relying-party.js";
import type { Passkey } from "./routes.js";
import { verifyAttestation } from "./verification.js";
import {
  registrationOptionsSchema,
  type RegistrationCredential,
  type RegistrationOptions,
} from "./webauthn-schemas.js";

const MAX_EXCLUDED_CREDENTIAL_COUNT = 50;

export async function startRegistration(
  context: Context,
  relyingParty: RelyingParty,
  userId: string,
): Promise<RegistrationOptions> {
  const { email } = await getUser(context.db, userId, context.clock.now());
  const excludeCredentials = await context.db
    .select({ id: passkeys.credentialId })
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(desc(passkeys.createdAt))
    .limit(MAX_EXCLUDED_CREDENTIAL_COUNT);
  const options = await generateRegistrationOptions({
    rpID: relyingParty.id,
    rpName: "Dewly",
    userID: Buffer.from(userId),
    userName: email,
    userDisplayName: email,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials,
    authenticatorSelection: { residentKey: "required", userVerification: "required" },
  });
  await storeChallenge(context, options.challenge, userId);
  return registrationOptionsSchema.parse(options);
}

export async function finishRegistration(
  context: Context,
  relyingParty: RelyingParty,
  userId: string,
  { credential, name }: { credential: RegistrationCredential; name: string },
): Promise<Passkey> {
  const challenge = await consumeChallenge(context, credential.response.clientDataJSON, userId);
  const storedCredential = await verifyAttestation(relyingParty, credential, challenge);
  const [passkey] = await context.db
    .insert(passkeys)
    .values({ ...storedCredential, userId, name, createdAt: context.clock.now() })
    .onConflictDoNothing({ target: passkeys.credentialId })
    .returning(passkeyColumns);
  if (!passkey) throw new AppError("invalid_passkey", "credential is already registered");
  return passkey;
}
