import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";
import type { SearchResults } from "@/lib/api/generated";
import { readResponse } from "@/lib/api/read-response";
import { queryKeys } from "@/lib/query/keys";
import { MS_PER_MINUTE } from "@/lib/time";
import { useIsOffline } from "../use-is-offline";
import { useRuntime } from "../use-runtime";

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
const DEBOUNCE_MS = 150;

/** Each query has its own cache entry, so a late reply never replaces a newer one. */
export function useSearch(query: string): UseQueryResult<SearchResults> {
  const { api } = useRuntime();
  const isOffline = useIsOffline();
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  return useQuery({
    queryKey: queryKeys.search(debouncedQuery),
    queryFn: () => readResponse(api.GET("/search", { params: { query: { q: debouncedQuery } } })),
    // Offline, earlier results would stay up as if they answered the new query.
    placeholderData: isOffline ? undefined : keepPreviousData,
    gcTime: 5 * MS_PER_MINUTE,
  });
}
