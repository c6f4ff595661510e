import { useMutation } from "@tanstack/react-query";
import { hasErrorCode } from "@/lib/api/errors";
import type { Save } from "@/lib/api/generated";
import { readResponse } from "@/lib/api/read-response";
import { playImpactHaptic } from "@/lib/haptics";
import { i18n } from "@/lib/i18n";
import { showToast } from "@/lib/stores/toast";
import { checkOnlineOrShowToast, showErrorToast } from "@/lib/write-feedback";
import { useRuntime } from "../use-runtime";
import { useOptimisticSaves } from "./use-saves";

function useRestoreSave(): (save: Save) => void {
  const { api } = useRuntime();
  const saves = useOptimisticSaves();
  const { mutate } = useMutation({
    ...saves.mutationOptions,
    mutationFn: ({ productId }: Save) =>
      readResponse(api.POST("/me/saved/{productId}/restore", { params: { path: { productId } } })),
    // Undo is offered only once, so it waits for a lost connection instead of failing.
    networkMode: "online",
    retry: (_failureCount, error) => hasErrorCode(error, "unreachable"),
    onMutate: saves.putItem,
    onError: (error, save) => {
      saves.removeItem(save.productId);
      showErrorToast(error);
    },
  });
  return mutate;
}

/** Returns a function that removes a save and offers Undo. */
export function useRemoveSave(): (save: Save) => void {
  const { api } = useRuntime();
  const saves = useOptimisticSaves();
  const restoreSave = useRestoreSave();
  const { mutate } = useMutation({
    ...saves.mutationOptions,
    mutationFn: ({ productId }: Save) =>
      readResponse(api.DELETE("/me/saved/{productId}", { params: { path: { productId } } })),
    onMutate: (save) => saves.removeItem(save.productId),
    onError: (error, save) => {
      saves.putItem(save);
      showErrorToast(error);
    },
  });

  return (save) => {
    if (!checkOnlineOrShowToast("change")) return;
    playImpactHaptic();
    mutate(save);
    showToast({
      icon: "heart-dislike",
      message: i18n.t("saved.removed"),
      action: { label: i18n.t("saved.undo"), onPress: () => restoreSave(save) },
    });
  };
}
