import assert from "node:assert";
import { verifyAuthenticationResponse, verifyRegistrationResponse } from "@simplewebauthn/server";
import { decodeAttestationObject, isoBase64URL } from "@simplewebauthn/server/helpers";
import { describeError } from "../db/errors.js";
import type { passkeys } from "../db/schema/auth.js";
import { AppError } from "../errors.js";
import type { RelyingParty } from "./relying-party.js";
import type { AuthenticationCredential, RegistrationCredential } from "./webauthn-schemas.js";

// WebAuthn's limit of 1,023 bytes, in base64url characters.
const MAX_CREDENTIAL_ID_LENGTH = 1364;

// Dewly requests no attestation, to which clients reply in one of these formats. Verifying the
// others downloads revocation lists from URLs inside the client's certificates.
const ATTESTATION_FORMATS = ["none", "packed"];

type StoredCredential = Pick<
  typeof passkeys.$inferSelect,
  "credentialId" | "publicKey" | "signatureCount"
>;

function toInvalidPasskeyError(cause: unknown): AppError {
  return new AppError("invalid_passkey", `credential: ${describeError(cause)}`, { cause });
}

/** Verifies a new credential, and returns the values to store. */
export async function verifyAttestation(
  relyingParty: RelyingParty,
  credential: RegistrationCredential,
  challenge: string,
): Promise<StoredCredential> {
  try {
    const attestationObject = isoBase64URL.toBuffer(credential.response.attestationObject);
    const format = decodeAttestationObject(attestationObject).get("fmt");
    assert(ATTESTATION_FORMATS.includes(format), `attestation format "${format}" is not supported`);

    const result = await verifyRegistrationResponse({
      response: { ...credential, clientExtensionResults: {} },
      expectedChallenge: challenge,
      expectedOrigin: relyingParty.origins,
      expectedRPID: relyingParty.id,
    });
    assert(result.verified, "attestation signature does not match");

    const { id, publicKey, counter } = result.registrationInfo.credential;
    assert(id.length <= MAX_CREDENTIAL_ID_LENGTH, "id is longer than 1023 bytes");
    return {
      credentialId: id,
      publicKey: isoBase64URL.fromBuffer(publicKey),
      signatureCount: counter,
    };
  } catch (error) {
    throw toInvalidPasskeyError(error);
  }
}

/** Verifies a sign-in with `storedCredential`, and returns its new signature count. */
export async function verifyAssertion(
  relyingParty: RelyingParty,
  credential: AuthenticationCredential,
  challenge: string,
  storedCredential: StoredCredential,
): Promise<number> {
  try {
    const result = await verifyAuthenticationResponse({
      response: { ...credential, clientExtensionResults: {} },
      expectedChallenge: challenge,
      expectedOrigin: relyingParty.origins,
      expectedRPID: relyingParty.id,
      credential: {
        id: storedCredential.credentialId,
        publicKey: isoBase64URL.toBuffer(storedCredential.publicKey),
        counter: storedCredential.signatureCount,
      },
    });
    assert(result.verified, "signature does not match");
    return result.authenticationInfo.newCounter;
  } catch (error) {
    throw toInvalidPasskeyError(error);
  }
}
