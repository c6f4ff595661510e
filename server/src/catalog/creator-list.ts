import { eq } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { creatorStats } from "../db/schema/stats.js";
import { creators } from "../db/schema/videos.js";
import { buildKeysetPage, createKeyset } from "../http/keyset.js";
import type { Page } from "../http/pagination.js";
import { creatorColumns } from "./columns.js";
import type { Creator } from "./schemas.js";

const PAGE_SIZE = 20;

const keyset = createKeyset({
  subscriberCount: creatorStats.subscriberCount,
  creatorId: creatorStats.creatorId,
});

export async function listCreators(db: Queryable, cursor?: string): Promise<Page<Creator>> {
  const rows = await db
    .select({ creator: creatorColumns, sortKey: keyset.columns })
    .from(creatorStats)
    .innerJoin(creators, eq(creators.id, creatorStats.creatorId))
    .where(keyset.isAfter(cursor))
    .orderBy(...keyset.order)
    .limit(PAGE_SIZE + 1);
  return buildKeysetPage(rows, PAGE_SIZE, (row) => row.creator);
}
