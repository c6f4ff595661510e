import { create, get, isSupported } from "react-native-passkeys";
import { PasskeyError, type Passkeys } from "./passkeys";

/** react-native-passkeys marks a dismissed dialog by `message` on Android, and by `code` on iOS. */
function isCancellation(error: Error & { code?: string }): boolean {
  return error.message === "UserCancelled" || error.code === "ERR_USER_CANCELLED";
}

function handleRejection(error: unknown): null {
  if (error instanceof Error && isCancellation(error)) return null;
  throw new PasskeyError(`passkey request failed: ${String(error)}`);
}

export const nativePasskeys: Passkeys = {
  isSupported,
  createCredential: (options) => create(options).catch(handleRejection),
  getCredential: (options) => get(options).catch(handleRejection),
};
