import { useMutation, useQuery, type UseMutationResult } from "@tanstack/react-query";
import { queryKeys } from "@/lib/query/keys";
import { showErrorToast } from "@/lib/write-feedback";
import type { PushPermission } from "@/services/push";
import { useRuntime } from "../use-runtime";

export function usePushPermission(): PushPermission | undefined {
  const { push } = useRuntime();
  const { data } = useQuery({
    queryKey: queryKeys.pushPermission(),
    queryFn: () => push.getPermission(),
    networkMode: "always",
    // The user may be returning from the system's settings.
    refetchOnWindowFocus: "always",
  });
  return data;
}

export function useRequestPushPermission(): UseMutationResult<PushPermission, Error, void> {
  const { push, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(queryKeys.pushPermission(), permission),
    onError: (error) => showErrorToast(error),
  });
}
