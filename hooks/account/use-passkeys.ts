import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { Platform } from "react-native";
import type { Passkey } from "@/lib/api/generated";
import { fetchAllPages } from "@/lib/api/pages";
import { readResponse } from "@/lib/api/read-response";
import { i18n } from "@/lib/i18n";
import { queryKeys } from "@/lib/query/keys";
import { showToast } from "@/lib/stores/toast";
import { useRuntime } from "../use-runtime";
import { useUserId } from "./use-user-id";

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const { api } = useRuntime();
  const userId = useUserId();
  return useQuery({
    queryKey: queryKeys.passkeys(userId),
    queryFn: () =>
      fetchAllPages((cursor) =>
        readResponse(api.GET("/me/passkeys", { params: { query: { cursor } } })),
      ),
    enabled: userId !== undefined,
  });
}

/** The mutation's result is false when the user dismissed the system's dialog. */
export function useAddPasskey(): UseMutationResult<boolean, Error, void> {
  const { api, passkeys, queryClient } = useRuntime();
  const queryKey = queryKeys.passkeys(useUserId());
  return useMutation({
    mutationFn: async () => {
      const options = await readResponse(api.POST("/auth/passkey/register/start"));
      const credential = await passkeys.createCredential(options);
      if (!credential) return false;
      const name = i18n.t(Platform.OS === "android" ? "passkeys.androidName" : "passkeys.iosName");
      await readResponse(api.POST("/auth/passkey/register/verify", { body: { credential, name } }));
      showToast({ icon: "checkmark-circle", message: i18n.t("passkeys.added") });
      return true;
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}

export function useRemovePasskey(id: string): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useRuntime();
  const queryKey = queryKeys.passkeys(useUserId());
  return useMutation({
    mutationFn: () => readResponse(api.DELETE("/me/passkeys/{id}", { params: { path: { id } } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}
