import type { QueryClient } from "@tanstack/react-query";
import { createContext } from "react";
import type { Services } from "@/services/services";
import { createApiClient, type ApiClient } from "./api/client";
import { rootNavigation } from "./navigation";
import { createQueryClient } from "./query/client";
import { queryKeys } from "./query/keys";
import { createPersistOptions, type PersistOptions } from "./query/persistence";
import { clearRecentSearches } from "./stores/recent-searches";
import { createSessionStore, type SessionStore } from "./stores/session";
import { hideToast } from "./stores/toast";

/** The entry point's services, and the long-lived objects that the app builds on them. */
export interface Runtime extends Services {
  api: ApiClient;
  sessionStore: SessionStore;
  queryClient: QueryClient;
  persistOptions: PersistOptions;
}

export const RuntimeContext = createContext<Runtime | null>(null);

function clearAccountData(queryClient: QueryClient, userId: string): void {
  queryClient.removeQueries({ queryKey: queryKeys.account(userId) });
  // Queries that no screen shows amount to the account's browsing history.
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  // A write that waits for a connection must not be sent as the next account.
  queryClient.getMutationCache().clear();
  clearRecentSearches();
  hideToast();
}

export function createRuntime(services: Services): Runtime {
  const queryClient = createQueryClient();
  const sessionStore = createSessionStore(services.secureStorage);
  sessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (previousSession && previousSession.userId !== session?.userId) {
      clearAccountData(queryClient, previousSession.userId);
    }
  });
  const api = createApiClient({
    baseUrl: services.apiUrl,
    sessionStore,
    onSessionExpired: () => rootNavigation.navigate("SignIn", { hasSessionExpired: true }),
  });
  return { ...services, api, sessionStore, queryClient, persistOptions: createPersistOptions() };
}
