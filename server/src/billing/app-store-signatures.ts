import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from "@apple/app-store-server-library";
import { AppError, type ErrorCode } from "../errors.js";
import type { AppStoreConfig } from "./config.js";

/** Asks Apple's OCSP responder whether a signing certificate has been revoked. */
const ENABLE_ONLINE_CHECKS = true;

type Decode<Payload> = (verifier: SignedDataVerifier) => Promise<Payload>;

/**
 * Calls `decode` with the verifier of the environment that signed the data. Throws `errorCode`
 * unless Apple signed the data for this app.
 */
type SignatureVerifier = <Payload>(
  errorCode: ErrorCode,
  decode: Decode<Payload>,
) => Promise<Payload>;

function hasStatus(error: unknown, status: VerificationStatus): boolean {
  return error instanceof VerificationException && error.status === status;
}

export function createSignatureVerifier(
  { rootCertificate, appAppleId }: AppStoreConfig,
  bundleId: string,
): SignatureVerifier {
  function createVerifier(environment: Environment): SignedDataVerifier {
    return new SignedDataVerifier(
      [rootCertificate],
      ENABLE_ONLINE_CHECKS,
      environment,
      bundleId,
      appAppleId,
    );
  }

  // App Review buys in the sandbox. The library's other two environments skip the signature.
  const productionVerifier = createVerifier(Environment.PRODUCTION);
  const sandboxVerifier = createVerifier(Environment.SANDBOX);

  async function decodeInEitherEnvironment<Payload>(decode: Decode<Payload>): Promise<Payload> {
    try {
      return await decode(productionVerifier);
    } catch (error) {
      // A sandbox notification has no `appAppleId`, which the library checks first.
      const canBeSandbox =
        hasStatus(error, VerificationStatus.INVALID_ENVIRONMENT) ||
        hasStatus(error, VerificationStatus.INVALID_APP_IDENTIFIER);
      if (!canBeSandbox) throw error;
      return decode(sandboxVerifier);
    }
  }

  return async (errorCode, decode) => {
    try {
      return await decodeInEitherEnvironment(decode);
    } catch (cause) {
      if (!(cause instanceof VerificationException)) throw cause;
      const isRetryable = cause.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
      const message = `App Store signature verification failed (${VerificationStatus[cause.status]})`;
      throw new AppError(isRetryable ? "service_unavailable" : errorCode, message, { cause });
    }
  };
}
