import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ProductSummary } from "@/lib/api/generated";
import { cursorPagingOptions, selectItems } from "@/lib/api/pages";
import { readResponse } from "@/lib/api/read-response";
import { queryKeys } from "@/lib/query/keys";
import { DEFAULT_TRENDING_FILTER, type TrendingFilter } from "@/lib/stores/trending-filter";
import { useRuntime } from "../use-runtime";

export function useTrendingProducts(
  filter: TrendingFilter = DEFAULT_TRENDING_FILTER,
): UseInfiniteQueryResult<ProductSummary[]> {
  const { api } = useRuntime();
  return useInfiniteQuery({
    queryKey: queryKeys.trending(filter),
    queryFn: ({ pageParam: cursor }) =>
      readResponse(api.GET("/products", { params: { query: { ...filter, cursor } } })),
    ...cursorPagingOptions,
    select: selectItems<ProductSummary>,
  });
}
