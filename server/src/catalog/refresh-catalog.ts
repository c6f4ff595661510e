import { sql } from "drizzle-orm";
import type { Database } from "../db/client.js";
import { acquireLock } from "../db/locks.js";
import { refreshSearchIndex } from "../search/search-index.js";
import { refreshStats } from "./refresh-stats.js";

/**
 * Recomputes counts, sort keys and the search index; call it after changing mentions, products or
 * prices. Concurrent calls run one after another. Readers see the previous state until the commit.
 */
export async function refreshCatalog(db: Database, now: Date): Promise<void> {
  await db.transaction(async (transaction) => {
    await acquireLock(transaction, "refresh_catalog");
    // Aggregating a million mentions spills to disk with the default of 4 MB.
    await transaction.execute(sql`set local work_mem = '128MB'`);
    await refreshStats(transaction, now);
    await refreshSearchIndex(transaction);
  });
}
