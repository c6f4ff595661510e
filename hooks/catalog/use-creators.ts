import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Creator } from "@/lib/api/generated";
import { readResponse } from "@/lib/api/read-response";
import { queryKeys } from "@/lib/query/keys";
import { useRuntime } from "../use-runtime";

/** The first page of creators, by subscriber count. */
export function useCreators(): UseQueryResult<Creator[]> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: queryKeys.creators(),
    queryFn: () => readResponse(api.GET("/creators")),
    select: (page) => page.items,
  });
}
