import { LRUCache } from "lru-cache";

const MAX_CACHED_WORD_COUNT = 50_000;

/** Caches a pure function of one word. A few thousand words make up most of any text. */
export function memoizeByWord<Result extends object | string>(
  compute: (word: string) => Result,
): (word: string) => Result {
  const cache = new LRUCache<string, Result>({ max: MAX_CACHED_WORD_COUNT, memoMethod: compute });
  // On a hit, `get` is several times faster than `memo`.
  return (word) => cache.get(word) ?? cache.memo(word);
}
