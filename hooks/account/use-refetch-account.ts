import { queryKeys } from "@/lib/query/keys";
import type { Refetch } from "../use-pull-to-refresh";
import { useRuntime } from "../use-runtime";
import { useUserId } from "./use-user-id";

/** Returns a function that refetches the user, saves and follows, which screens show together. */
export function useRefetchAccount(): Refetch {
  const { queryClient } = useRuntime();
  const queryKey = queryKeys.account(useUserId());
  return (options) => queryClient.invalidateQueries({ queryKey }, options);
}
