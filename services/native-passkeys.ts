import { create, get, isSupported } from "react-native-passkeys";
import { z } from "zod";
import type { Passkeys } from "./passkeys";

/** How react-native-passkeys rejects a dismissed dialog on iOS and on Android. */
const cancellationSchema = z.union([
  z.object({ code: z.literal("ERR_USER_CANCELLED") }),
  z.object({ message: z.literal("UserCancelled") }),
]);

function ignoreCancellation(error: unknown): null {
  if (cancellationSchema.safeParse(error).success) return null;
  throw error;
}

export const nativePasskeys: Passkeys = {
  isSupported,
  createCredential: (options) => create(options).catch(ignoreCancellation),
  getCredential: (options) => get(options).catch(ignoreCancellation),
};
