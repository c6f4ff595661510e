import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { hasErrorCode } from "@/lib/api/errors";
import type { FeedVideo } from "@/lib/api/generated";
import { cursorPagingOptions, selectItems } from "@/lib/api/pages";
import { readResponse } from "@/lib/api/read-response";
import { queryKeys } from "@/lib/query/keys";
import { useHandleLapse } from "../account/use-handle-lapse";
import { useUserId } from "../account/use-user-id";
import { useRuntime } from "../use-runtime";

export function useFeed(): UseInfiniteQueryResult<FeedVideo[]> {
  const { api } = useRuntime();
  const handleLapse = useHandleLapse();
  return useInfiniteQuery({
    queryKey: queryKeys.feed(useUserId()),
    queryFn: async ({ pageParam: cursor }) => {
      try {
        return await readResponse(api.GET("/me/feed", { params: { query: { cursor } } }));
      } catch (error) {
        if (hasErrorCode(error, "pro_required")) handleLapse();
        throw error;
      }
    },
    ...cursorPagingOptions,
    select: selectItems<FeedVideo>,
  });
}
