import { hashKey, type QueryKey } from "@tanstack/react-query";
import { useRuntime } from "./use-runtime";

export interface OptimisticList<Item> {
  getItems: () => Item[];
  putItem: (item: Item) => void;
  removeItem: (id: string) => void;
  /** Sends the list's mutations one at a time, and refetches the list after the last of them. */
  mutationOptions: { mutationKey: QueryKey; scope: { id: string }; onSettled: () => void };
}

/** Edits the cached array under `queryKey` ahead of the server's reply. */
export function useOptimisticList<Item>(
  queryKey: QueryKey,
  getId: (item: Item) => string,
): OptimisticList<Item> {
  const { queryClient } = useRuntime();

  function replaceItem(id: string, replacements: Item[]): void {
    const items = queryClient.getQueryData<Item[]>(queryKey);
    if (!items) return;
    // A fetch in progress would overwrite the edit with older data.
    void queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, [
      ...replacements,
      ...items.filter((item) => getId(item) !== id),
    ]);
  }

  function refetchAfterLastMutation(): void {
    if (queryClient.isMutating({ mutationKey: queryKey }) > 1) return;
    // Invalidation alone would keep a first fetch that started before the mutation.
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }

  return {
    getItems: () => queryClient.getQueryData<Item[]>(queryKey) ?? [],
    putItem: (item) => replaceItem(getId(item), [item]),
    removeItem: (id) => replaceItem(id, []),
    mutationOptions: {
      mutationKey: queryKey,
      scope: { id: hashKey(queryKey) },
      onSettled: refetchAfterLastMutation,
    },
  };
}
