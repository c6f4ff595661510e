import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import type { MentionFilter, ProductMention } from "@/lib/api/generated";
import { cursorPagingOptions, selectItems } from "@/lib/api/pages";
import { readResponse } from "@/lib/api/read-response";
import { queryKeys } from "@/lib/query/keys";
import { useRuntime } from "../use-runtime";

export function useProductMentions(
  id: string,
  filter: MentionFilter,
): UseInfiniteQueryResult<ProductMention[]> {
  const { api } = useRuntime();
  return useInfiniteQuery({
    queryKey: queryKeys.productMentions(id, filter),
    queryFn: ({ pageParam: cursor }) => {
      const params = { path: { id }, query: { filter, cursor } };
      return readResponse(api.GET("/products/{id}/mentions", { params }));
    },
    ...cursorPagingOptions,
    select: selectItems<ProductMention>,
  });
}
