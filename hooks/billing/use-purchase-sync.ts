import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { queryKeys } from "@/lib/query/keys";
import { MS_PER_MINUTE } from "@/lib/time";
import { useUserId } from "../account/use-user-id";
import { useRuntime } from "../use-runtime";
import { useGrantPurchase } from "./use-grant-purchase";

const RETRY_INTERVAL_MS = 5 * MS_PER_MINUTE;

/**
 * Sends the server every purchase that it has not granted yet: at launch and sign-in, on
 * reconnection, on return to the foreground, and when the store reports a new one.
 */
export function usePurchaseSync(): void {
  const { billing } = useRuntime();
  const userId = useUserId();
  const grantPurchase = useGrantPurchase();

  useQuery({
    queryKey: queryKeys.purchaseSync(userId),
    queryFn: async () => {
      const purchases = await billing.getUnfinishedPurchases();
      // A store outage replies `service_unavailable`, which as a query error means "offline".
      return Promise.allSettled(purchases.map((purchase) => grantPurchase(purchase)));
    },
    enabled: userId !== undefined,
    staleTime: 0,
    refetchInterval: RETRY_INTERVAL_MS,
  });

  useEffect(() => {
    if (!userId) return;
    // After a failure the purchase stays unfinished, so the query above sends it again.
    return billing.onPurchase((purchase) => void grantPurchase(purchase).catch(() => undefined));
  }, [billing, grantPurchase, userId]);
}
