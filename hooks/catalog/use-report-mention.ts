import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ReportReason } from "@/lib/api/generated";
import { readResponse } from "@/lib/api/read-response";
import { i18n } from "@/lib/i18n";
import { showToast } from "@/lib/stores/toast";
import { useRuntime } from "../use-runtime";

export function useReportMention(id: string): UseMutationResult<unknown, Error, ReportReason> {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: (reason) =>
      readResponse(
        api.POST("/mentions/{id}/reports", { params: { path: { id } }, body: { reason } }),
      ),
    onSuccess: () => showToast({ icon: "checkmark-circle", message: i18n.t("report.sent") }),
  });
}
