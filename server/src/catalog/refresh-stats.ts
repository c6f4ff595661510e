import { and, count, countDistinct, eq, gte, max, sql, sum } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { mentions } from "../db/schema/mentions.js";
import { products } from "../db/schema/products.js";
import {
  creatorProductStats,
  creatorStats,
  productStats,
  trendingStats,
} from "../db/schema/stats.js";
import { creators } from "../db/schema/videos.js";
import { isVisibleMention } from "./columns.js";
import { computeRankKey, getTrendingWindowStart } from "./love-score.js";
import { syncTable, syncTableRows } from "./sync-table.js";

const MAX_AVATAR_COUNT = 5;

const mentionAggregates = {
  mentionCount: count(),
  sponsoredMentionCount: count(mentions.sponsorship),
  lastMentionAt: max(mentions.publishedAt).mapWith(mentions.publishedAt),
};

const creatorProductTotals = {
  mentionCount: sum(creatorProductStats.mentionCount),
  sponsoredMentionCount: sum(creatorProductStats.sponsoredMentionCount),
};

async function refreshCreatorProductStats(db: Queryable): Promise<void> {
  const query = db
    .select({ productId: mentions.productId, creatorId: mentions.creatorId, ...mentionAggregates })
    .from(mentions)
    .where(isVisibleMention)
    .groupBy(mentions.productId, mentions.creatorId);
  await syncTable(db, creatorProductStats, query);
}

async function refreshProductStats(db: Queryable): Promise<void> {
  const { productId, creatorId, lastMentionAt } = creatorProductStats;
  const avatarUrls = sql`array_agg(${creators.avatarUrl} order by ${lastMentionAt} desc, ${creatorId})`;
  const query = db
    .select({
      productId,
      creatorCount: count(),
      ...creatorProductTotals,
      lastMentionAt: max(lastMentionAt),
      creatorAvatarUrls: sql`to_jsonb((${avatarUrls})[1:${MAX_AVATAR_COUNT}])`,
    })
    .from(creatorProductStats)
    .innerJoin(creators, eq(creators.id, creatorId))
    .groupBy(productId);
  await syncTable(db, productStats, query);
}

async function refreshCreatorStats(db: Queryable): Promise<void> {
  const query = db
    .select({
      creatorId: creators.id,
      subscriberCount: sql`coalesce(${creators.subscriberCount}, 0)`,
      ...creatorProductTotals,
    })
    .from(creatorProductStats)
    .innerJoin(creators, eq(creators.id, creatorProductStats.creatorId))
    .groupBy(creators.id);
  await syncTable(db, creatorStats, query);
}

async function refreshTrendingStats(db: Queryable, now: Date): Promise<void> {
  const creatorCount = countDistinct(mentions.creatorId);
  const rows = await db
    .select({
      productId: products.id,
      category: products.category,
      priceDropPercent: products.priceDropPercent,
      creatorCount,
      organicCreatorCount: sql`${creatorCount} filter (where not ${mentions.sponsored})`.mapWith(
        Number,
      ),
      ...mentionAggregates,
    })
    .from(mentions)
    .innerJoin(products, eq(products.id, mentions.productId))
    .where(and(isVisibleMention, gte(mentions.publishedAt, getTrendingWindowStart(now))))
    .groupBy(products.id);
  const rankedRows = rows.map((row) => ({ ...row, rankKey: computeRankKey(row) }));
  await syncTableRows(db, trendingStats, rankedRows);
}

export async function refreshStats(db: Queryable, now: Date): Promise<void> {
  // Product and creator stats are sums over creator-product stats.
  await refreshCreatorProductStats(db);
  await refreshProductStats(db);
  await refreshCreatorStats(db);
  await refreshTrendingStats(db, now);
}
