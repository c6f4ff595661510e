import { LRUCache } from "lru-cache";
import type { Clock } from "../time.js";
import { SerializedBody } from "./serialized-body.js";

const MAX_ENTRY_COUNT = 1000;

/**
 * Wraps `loadBody` so that equal queries share one result for `ttlMs`, also while it is loading.
 * A failure is not cached. A `ttlMs` of 0 turns the cache off.
 */
export function cacheResponses<Query extends object, Body>(
  loadBody: (query: Query) => Promise<Body>,
  { ttlMs, clock }: { ttlMs: number; clock: Clock },
): (query: Query) => Promise<SerializedBody<Body>> {
  async function loadSerializedBody(query: Query): Promise<SerializedBody<Body>> {
    return new SerializedBody(await loadBody(query));
  }
  if (ttlMs === 0) return loadSerializedBody;

  const cache = new LRUCache<string, SerializedBody<Body>, { query: Query }>({
    max: MAX_ENTRY_COUNT,
    ttl: ttlMs,
    ttlResolution: 0,
    perf: { now: () => clock.now().getTime() },
    // Evicting an entry that is still loading must not fail the requests that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleBody, { context }) => loadSerializedBody(context.query),
  });
  return (query) => cache.forceFetch(JSON.stringify(query), { context: { query } });
}
