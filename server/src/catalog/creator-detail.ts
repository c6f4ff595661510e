import { and, eq } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { brands, products } from "../db/schema/products.js";
import { creatorProductStats, creatorStats } from "../db/schema/stats.js";
import { creators } from "../db/schema/videos.js";
import { AppError } from "../errors.js";
import { buildKeysetPage, createKeyset } from "../http/keyset.js";
import type { Page } from "../http/pagination.js";
import { creatorColumns } from "./columns.js";
import { previewColumns, toProductPreview } from "./product-preview.js";
import type { CreatorDetail, CreatorProduct } from "./schemas.js";

const PAGE_SIZE = 20;

const keyset = createKeyset({
  lastMentionAt: creatorProductStats.lastMentionAt,
  productId: creatorProductStats.productId,
});

async function listCreatorProducts(
  db: Queryable,
  creatorId: string,
  now: Date,
  cursor?: string,
): Promise<Page<CreatorProduct>> {
  const rows = await db
    .select({ preview: previewColumns, stats: creatorProductStats, sortKey: keyset.columns })
    .from(creatorProductStats)
    .innerJoin(products, eq(products.id, creatorProductStats.productId))
    .innerJoin(brands, eq(brands.id, products.brandId))
    .where(and(eq(creatorProductStats.creatorId, creatorId), keyset.isAfter(cursor)))
    .orderBy(...keyset.order)
    .limit(PAGE_SIZE + 1);

  return buildKeysetPage(rows, PAGE_SIZE, ({ preview, stats }) => ({
    ...toProductPreview(preview, now),
    lastMentionAt: stats.lastMentionAt,
    mentionCount: stats.mentionCount,
    hasSponsoredMention: stats.sponsoredMentionCount > 0,
  }));
}

export async function getCreatorDetail(
  db: Queryable,
  id: string,
  now: Date,
  cursor?: string,
): Promise<CreatorDetail> {
  const creatorQuery = db
    .select({ creator: creatorColumns, stats: creatorStats })
    .from(creators)
    .leftJoin(creatorStats, eq(creatorStats.creatorId, creators.id))
    .where(eq(creators.id, id));

  const [[row], productPage] = await Promise.all([
    creatorQuery,
    listCreatorProducts(db, id, now, cursor),
  ]);
  if (!row) throw new AppError("not_found", `creator ${id} does not exist`);

  return {
    ...row.creator,
    mentionCount: row.stats?.mentionCount ?? 0,
    sponsoredMentionCount: row.stats?.sponsoredMentionCount ?? 0,
    products: productPage.items,
    nextCursor: productPage.nextCursor,
  };
}
