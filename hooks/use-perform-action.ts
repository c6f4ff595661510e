import type { User } from "@/lib/api/generated";
import { rootNavigation, type BlockedAction } from "@/lib/navigation";
import { queryKeys } from "@/lib/query/keys";
import { checkOnlineOrShowToast } from "@/lib/write-feedback";
import { useFollowCreator } from "./follows/use-follow-creator";
import { useSaveProduct } from "./saves/use-save-product";
import { useRuntime } from "./use-runtime";

/** Returns a function that performs an action, or opens the screen that must come first. */
export function usePerformAction(): (action: BlockedAction) => void {
  const { sessionStore, queryClient } = useRuntime();
  const saveProduct = useSaveProduct();
  const followCreator = useFollowCreator();

  // State is read at call time: Sign-in and Paywall call this right after changing it.
  return (action) => {
    if (!checkOnlineOrShowToast(action.type)) return;
    const userId = sessionStore.getState().session?.userId;
    if (!userId) return rootNavigation.navigate("SignIn", { action });
    if (action.type === "save") return saveProduct(action.product);

    const user = queryClient.getQueryData<User>(queryKeys.user(userId));
    if (user?.tier !== "pro") return rootNavigation.navigate("Paywall", { action });
    if (action.type === "follow") followCreator(action.creator);
  };
}
