import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import type { CreatorDetail } from "@/lib/api/generated";
import { cursorPagingOptions, removeDuplicates } from "@/lib/api/pages";
import { readResponse } from "@/lib/api/read-response";
import { queryKeys } from "@/lib/query/keys";
import { useRuntime } from "../use-runtime";

function mergePages({ pages }: InfiniteData<CreatorDetail>): CreatorDetail {
  return pages.reduce((creator, page) => ({
    ...creator,
    products: removeDuplicates([...creator.products, ...page.products]),
  }));
}

/** A creator, with the products of every page loaded so far. */
export function useCreator(id: string): UseInfiniteQueryResult<CreatorDetail> {
  const { api } = useRuntime();
  return useInfiniteQuery({
    queryKey: queryKeys.creator(id),
    queryFn: ({ pageParam: cursor }) =>
      readResponse(api.GET("/creators/{id}", { params: { path: { id }, query: { cursor } } })),
    ...cursorPagingOptions,
    select: mergePages,
  });
}
