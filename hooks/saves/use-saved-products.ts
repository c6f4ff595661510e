import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import type { SavedProduct } from "@/lib/api/generated";
import { cursorPagingOptions } from "@/lib/api/pages";
import { readResponse } from "@/lib/api/read-response";
import { queryKeys } from "@/lib/query/keys";
import { useUserId } from "../account/use-user-id";
import { useRuntime } from "../use-runtime";
import { useSaves } from "./use-saves";

export function useSavedProducts(): UseInfiniteQueryResult<SavedProduct[]> {
  const { api } = useRuntime();
  const userId = useUserId();
  // Optimistic edits go to the list of saves, so filtering by it hides a removed row at once.
  const { data: savedIds } = useSaves((saves) => saves.map((save) => save.productId));

  return useInfiniteQuery({
    queryKey: queryKeys.savedProducts(userId),
    queryFn: ({ pageParam: cursor }) =>
      readResponse(api.GET("/me/saved", { params: { query: { cursor } } })),
    ...cursorPagingOptions,
    enabled: userId !== undefined,
    select: ({ pages }) => {
      const items = pages.flatMap((page) => page.items);
      return savedIds ? items.filter((item) => savedIds.includes(item.productId)) : items;
    },
  });
}
