import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { readResponse } from "@/lib/api/read-response";
import { i18n } from "@/lib/i18n";
import { showToast } from "@/lib/stores/toast";
import { useRuntime } from "../use-runtime";

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  const { api, sessionStore } = useRuntime();
  return useMutation({
    mutationFn: () => readResponse(api.DELETE("/me")),
    onSuccess: () => {
      sessionStore.setState({ session: null });
      showToast({ icon: "checkmark-circle", message: i18n.t("deleteAccount.done") });
    },
  });
}
