import type { User } from "@/lib/api/generated";
import { queryKeys } from "@/lib/query/keys";
import { useRuntime } from "../use-runtime";
import { useUserId } from "./use-user-id";

/** Returns a function that corrects a cached Pro tier after the server refused a Pro feature. */
export function useHandleLapse(): () => void {
  const { queryClient } = useRuntime();
  const queryKey = queryKeys.user(useUserId());
  return () => {
    queryClient.setQueryData<User>(queryKey, (user) => user && { ...user, tier: "free" });
    void queryClient.invalidateQueries({ queryKey });
  };
}
