import { hasErrorCode } from "@/lib/api/errors";
import { rootNavigation, type BlockedAction } from "@/lib/navigation";
import { showErrorToast } from "@/lib/write-feedback";
import { useHandleLapse } from "./account/use-handle-lapse";

/** Returns a function that opens Sign-in or Paywall when that is why the server refused an action. */
export function useHandleActionError(): (error: Error, action: BlockedAction) => void {
  const handleLapse = useHandleLapse();
  return (error, action) => {
    if (hasErrorCode(error, "unauthorized")) return rootNavigation.navigate("SignIn", { action });
    if (!hasErrorCode(error, "pro_required", "save_limit_reached")) return showErrorToast(error);
    handleLapse();
    rootNavigation.navigate("Paywall", { action });
  };
}
