import { QueryCache, QueryClient } from "@tanstack/react-query";
import { hasErrorCode } from "../api/errors";
import { setServerReachable } from "../stores/connection";
import { MS_PER_MINUTE, MS_PER_SECOND } from "../time";
import { MAX_CACHE_AGE_MS } from "./persistence";

/** An API that cannot reach its database serves nothing, so the app treats it as unreachable. */
function handleQueryError(error: Error): void {
  if (hasErrorCode(error, "service_unavailable")) setServerReachable(false);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: handleQueryError }),
    defaultOptions: {
      queries: {
        staleTime: MS_PER_MINUTE,
        gcTime: MAX_CACHE_AGE_MS,
        // An unreachable API puts the app offline, which pauses the retry until it is back.
        retry: (_failureCount, error) => hasErrorCode(error, "unreachable"),
        retryDelay: MS_PER_SECOND,
      },
      // A write fails at once instead of waiting for a connection.
      mutations: { networkMode: "always" },
    },
  });
}
