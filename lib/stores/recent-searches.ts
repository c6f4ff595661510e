import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const MAX_QUERY_COUNT = 10;

export const useRecentSearchesStore = create(
  persist((): { queries: string[] } => ({ queries: [] }), {
    name: "dewly.recent-searches",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function addRecentSearch(query: string): void {
  useRecentSearchesStore.setState(({ queries }) => {
    const otherQueries = queries.filter((other) => other.toLowerCase() !== query.toLowerCase());
    return { queries: [query, ...otherQueries].slice(0, MAX_QUERY_COUNT) };
  });
}

export function clearRecentSearches(): void {
  useRecentSearchesStore.setState({ queries: [] });
}
