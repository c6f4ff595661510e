import { useMutation } from "@tanstack/react-query";
import type { ProductPreview, User } from "@/lib/api/generated";
import { readResponse } from "@/lib/api/read-response";
import { playImpactHaptic } from "@/lib/haptics";
import { rootNavigation } from "@/lib/navigation";
import { queryKeys } from "@/lib/query/keys";
import { hideToast, useToastStore } from "@/lib/stores/toast";
import { useUserId } from "../account/use-user-id";
import { usePromptForPush } from "../push/use-prompt-for-push";
import { useHandleActionError } from "../use-handle-action-error";
import { useRuntime } from "../use-runtime";
import { useOptimisticSaves } from "./use-saves";

export function useSaveProduct(): (product: ProductPreview) => void {
  const { api, queryClient } = useRuntime();
  const userId = useUserId();
  const saves = useOptimisticSaves();
  const promptForPush = usePromptForPush();
  const handleActionError = useHandleActionError();

  const { mutate } = useMutation({
    ...saves.mutationOptions,
    mutationFn: ({ id: productId }: ProductPreview) =>
      readResponse(api.PUT("/me/saved/{productId}", { params: { path: { productId } } })),
    onMutate: (product) =>
      saves.putItem({ productId: product.id, priceAtSave: product.lowestPrice }),
    onSuccess: () => void promptForPush("save"),
    onError: (error, product) => {
      saves.removeItem(product.id);
      handleActionError(error, { type: "save", product });
    },
  });

  return (product) => {
    // The server enforces the limit. Checking here too avoids a heart that fills and empties.
    const saveLimit = queryClient.getQueryData<User>(queryKeys.user(userId))?.saveLimit ?? Infinity;
    const otherSaves = saves.getItems().filter((save) => save.productId !== product.id);
    if (otherSaves.length >= saveLimit) {
      return rootNavigation.navigate("Paywall", { action: { type: "save", product } });
    }
    // This save may take the slot that an Undo on screen would need.
    if (useToastStore.getState().toast?.action) hideToast();
    playImpactHaptic();
    mutate(product);
  };
}
