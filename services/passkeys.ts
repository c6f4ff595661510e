import type {
  PasskeyAuthenticationCredential,
  PasskeyAuthenticationOptions,
  PasskeyRegistrationCredential,
  PasskeyRegistrationOptions,
} from "@/lib/api/generated";

/** The device could not create or supply a passkey. */
export class PasskeyError extends Error {}

/** Both credential methods resolve to null when the user dismisses the system's dialog. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(
    options: PasskeyRegistrationOptions,
  ): Promise<PasskeyRegistrationCredential | null>;
  getCredential(
    options: PasskeyAuthenticationOptions,
  ): Promise<PasskeyAuthenticationCredential | null>;
}
