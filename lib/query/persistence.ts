import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData } from "@tanstack/react-query";
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { MS_PER_DAY } from "../time";

export const MAX_CACHE_AGE_MS = 14 * MS_PER_DAY;
/** Android cannot read back an AsyncStorage value over 2 MB. */
const MAX_CACHE_LENGTH = 600_000;
const MAX_PAGE_COUNT = 10;

export type PersistOptions = PersistQueryClientProviderProps["persistOptions"];
type PersistedQuery = PersistedClient["clientState"]["queries"][number];

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pages" in data;
}

function limitPages(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  if (!isPaged(data)) return query;
  const pages = data.pages.slice(0, MAX_PAGE_COUNT);
  const pageParams = data.pageParams.slice(0, MAX_PAGE_COUNT);
  return { ...query, state: { ...query.state, data: { pages, pageParams } } };
}

function getPriority({ queryKey: [scope, name] }: PersistedQuery): number {
  if (scope === "account") return 2;
  return name === "trending" ? 1 : 0;
}

function compareQueries(first: PersistedQuery, second: PersistedQuery): number {
  const priorityOrder = getPriority(second) - getPriority(first);
  return priorityOrder || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Keeps what fits in `MAX_CACHE_LENGTH`: account data, then Trending, then the newest of the rest. */
export function serializeCache(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of client.clientState.queries.map(limitPages).sort(compareQueries)) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(): PersistOptions {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: "dewly.query-cache",
      serialize: serializeCache,
    }),
    maxAge: MAX_CACHE_AGE_MS,
    // Another version of the app may expect other fields.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // The default would drop a list as soon as one refresh of it fails.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] !== "transient" && state.data !== undefined,
    },
  };
}
