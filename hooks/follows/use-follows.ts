import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Creator } from "@/lib/api/generated";
import { fetchAllPages } from "@/lib/api/pages";
import { readResponse } from "@/lib/api/read-response";
import { queryKeys } from "@/lib/query/keys";
import { useUserId } from "../account/use-user-id";
import { useOptimisticList, type OptimisticList } from "../use-optimistic-list";
import { useRuntime } from "../use-runtime";

export function useFollowedCreators(): UseQueryResult<Creator[]> {
  const { api } = useRuntime();
  const userId = useUserId();
  return useQuery({
    queryKey: queryKeys.follows(userId),
    queryFn: async () => {
      const follows = await fetchAllPages((cursor) =>
        readResponse(api.GET("/me/follows", { params: { query: { cursor } } })),
      );
      return follows.map((follow) => follow.creator);
    },
    enabled: userId !== undefined,
  });
}

export function useOptimisticFollows(): OptimisticList<Creator> {
  return useOptimisticList(queryKeys.follows(useUserId()), (creator) => creator.id);
}
