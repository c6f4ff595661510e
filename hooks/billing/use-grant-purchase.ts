import { useMutation } from "@tanstack/react-query";
import { readResponse } from "@/lib/api/read-response";
import { queryKeys } from "@/lib/query/keys";
import { setServerReachable } from "@/lib/stores/connection";
import type { Purchase } from "@/services/billing";
import { useRuntime } from "../use-runtime";

/** Returns a function that has the server verify a purchase, and only then finishes it. */
export function useGrantPurchase(): (purchase: Purchase) => Promise<unknown> {
  const { api, queryClient } = useRuntime();
  const { mutateAsync } = useMutation({
    mutationFn: ({ storeReceipt }: Purchase) =>
      readResponse(api.POST("/me/entitlement", { body: storeReceipt })),
    onSuccess: async (user, purchase) => {
      setServerReachable(true);
      const queryKey = queryKeys.user(user.id);
      // Closing the store's sheet starts a refetch, whose reply may predate the grant.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, user);
      // Pro is granted either way, and an unfinished purchase is sent again at the next launch.
      await purchase.finish().catch(() => undefined);
    },
  });
  return mutateAsync;
}
