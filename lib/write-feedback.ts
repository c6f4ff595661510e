import { PasskeyError } from "@/services/passkeys";
import { hasErrorCode } from "./api/errors";
import { i18n } from "./i18n";
import { selectIsOffline, useConnectionStore } from "./stores/connection";
import { showToast } from "./stores/toast";

type WriteType = "save" | "follow" | "upgrade" | "change";

/** Returns true when online. Otherwise tells the user why the write cannot be made. */
export function checkOnlineOrShowToast(writeType: WriteType): boolean {
  if (!selectIsOffline(useConnectionStore.getState())) return true;
  showToast({ icon: "cloud-offline", message: i18n.t(`offline.toast.${writeType}`) });
  return false;
}

export function formatErrorMessage(error: unknown): string {
  if (hasErrorCode(error, "unreachable", "service_unavailable")) {
    return i18n.t("errors.unreachable");
  }
  if (hasErrorCode(error, "rate_limited")) return i18n.t("errors.rateLimited");
  if (hasErrorCode(error, "invalid_code")) return i18n.t("errors.invalidCode");
  if (hasErrorCode(error, "invalid_passkey")) return i18n.t("errors.invalidPasskey");
  if (error instanceof PasskeyError) return i18n.t("errors.passkeyUnavailable");
  return i18n.t("errors.generic");
}

export function showErrorToast(error: unknown): void {
  // Sign-in has opened in that case, and says why.
  if (hasErrorCode(error, "unauthorized")) return;
  showToast({ icon: "alert-circle", message: formatErrorMessage(error) });
}
