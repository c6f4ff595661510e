import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Save } from "@/lib/api/generated";
import { fetchAllPages } from "@/lib/api/pages";
import { readResponse } from "@/lib/api/read-response";
import { queryKeys } from "@/lib/query/keys";
import { useUserId } from "../account/use-user-id";
import { useOptimisticList, type OptimisticList } from "../use-optimistic-list";
import { useRuntime } from "../use-runtime";

/** The caller re-renders only when the result of `select` changes. */
export function useSaves<Selection>(
  select: (saves: Save[]) => Selection,
): UseQueryResult<Selection> {
  const { api } = useRuntime();
  const userId = useUserId();
  return useQuery({
    queryKey: queryKeys.saves(userId),
    queryFn: () =>
      fetchAllPages((cursor) =>
        readResponse(api.GET("/me/saved/index", { params: { query: { cursor } } })),
      ),
    enabled: userId !== undefined,
    select,
  });
}

export function useSave(productId: string): Save | undefined {
  return useSaves((saves) => saves.find((save) => save.productId === productId)).data;
}

export function useOptimisticSaves(): OptimisticList<Save> {
  return useOptimisticList(queryKeys.saves(useUserId()), (save) => save.productId);
}
