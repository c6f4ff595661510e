import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { User } from "@/lib/api/generated";
import { readResponse } from "@/lib/api/read-response";
import { queryKeys } from "@/lib/query/keys";
import { useRuntime } from "../use-runtime";
import { useUserId } from "./use-user-id";

export function useUser(): UseQueryResult<User> {
  const { api } = useRuntime();
  const userId = useUserId();
  return useQuery({
    queryKey: queryKeys.user(userId),
    queryFn: () => readResponse(api.GET("/me")),
    enabled: userId !== undefined,
    // The user may be returning from the store's subscription page.
    refetchOnWindowFocus: "always",
  });
}
