interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Cursor = string | undefined;

interface CursorPagingOptions {
  initialPageParam: Cursor;
  getNextPageParam: <LastPage extends { nextCursor: string | null }>(page: LastPage) => Cursor;
}

/** The `useInfiniteQuery` options of every paged route. */
export const cursorPagingOptions: CursorPagingOptions = {
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor ?? undefined,
};

/** Keeps one item per id. An item whose rank changed between two requests is on both pages. */
export function removeDuplicates<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function selectItems<Item extends { id: string }>(data: { pages: Page<Item>[] }): Item[] {
  return removeDuplicates(data.pages.flatMap((page) => page.items));
}

export async function fetchAllPages<Item>(
  fetchPage: (cursor: Cursor) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: Cursor;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
