import { and, eq } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { mentions } from "../db/schema/mentions.js";
import { products } from "../db/schema/products.js";
import { creatorProductStats } from "../db/schema/stats.js";
import { creators, videos } from "../db/schema/videos.js";
import { AppError } from "../errors.js";
import { buildKeysetPage, createKeyset } from "../http/keyset.js";
import type { Page } from "../http/pagination.js";
import { creatorColumns, isVisibleMention, mentionColumns, videoColumns } from "./columns.js";
import { resolveProductId } from "./product-redirects.js";
import type { MentionQuery } from "./routes.js";
import type { ProductMention } from "./schemas.js";

const PAGE_SIZE = 20;

const keyset = createKeyset({ publishedAt: mentions.publishedAt, mentionId: mentions.id });

export async function selectMentionPage(
  db: Queryable,
  productId: string,
  { filter, cursor, pageSize }: MentionQuery & { pageSize: number },
): Promise<Page<ProductMention>> {
  const rows = await db
    .select({
      mention: mentionColumns,
      creator: creatorColumns,
      video: videoColumns,
      creatorVideoCount: creatorProductStats.mentionCount,
      sortKey: keyset.columns,
    })
    .from(mentions)
    .innerJoin(creators, eq(creators.id, mentions.creatorId))
    .innerJoin(videos, eq(videos.id, mentions.videoId))
    .leftJoin(
      creatorProductStats,
      and(
        eq(creatorProductStats.productId, mentions.productId),
        eq(creatorProductStats.creatorId, mentions.creatorId),
      ),
    )
    .where(
      and(
        eq(mentions.productId, productId),
        isVisibleMention,
        eq(mentions.sponsored, filter === "sponsored").if(filter !== "all"),
        keyset.isAfter(cursor),
      ),
    )
    .orderBy(...keyset.order)
    .limit(pageSize + 1);

  return buildKeysetPage(rows, pageSize, ({ mention, creator, video, creatorVideoCount }) => {
    // A creator's first mention has no stats row until the next refresh.
    return { ...mention, creator, video, creatorVideoCount: creatorVideoCount ?? 1 };
  });
}

export async function listProductMentions(
  db: Queryable,
  id: string,
  query: MentionQuery,
): Promise<Page<ProductMention>> {
  const productId = await resolveProductId(db, id);
  const productCount = await db.$count(products, eq(products.id, productId));
  if (productCount === 0) throw new AppError("not_found", `product ${id} does not exist`);
  return selectMentionPage(db, productId, { ...query, pageSize: PAGE_SIZE });
}
