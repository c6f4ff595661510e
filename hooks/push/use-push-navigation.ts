import { useEffect } from "react";
import { openExternalTarget } from "@/lib/navigation";
import { closeWebPage } from "@/lib/web-page";
import { useRuntime } from "../use-runtime";

/** Opens the product or video of a tapped push. Call it only once navigation is ready. */
export function usePushNavigation(): void {
  const { push, queryClient } = useRuntime();
  useEffect(() => {
    return push.onOpen(({ type, refId }) => {
      // The push announces a change that cached data does not have yet.
      void queryClient.invalidateQueries();
      closeWebPage();
      openExternalTarget(type === "price_drop" ? "Product" : "Video", refId);
    });
  }, [push, queryClient]);
}
