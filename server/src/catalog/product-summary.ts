import { and, eq, gte, type SQL } from "drizzle-orm";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import { products } from "../db/schema/products.js";
import { productStats, trendingStats } from "../db/schema/stats.js";
import { computeLoveScore, getTrendingWindowStart } from "./love-score.js";
import { previewColumns, toProductPreview, type PreviewRow } from "./product-preview.js";
import type { ProductSummary } from "./schemas.js";

/** The input of `toProductSummary`. The query joins `brands`, `productStats` and `trendingStats`. */
export const summaryColumns = {
  preview: previewColumns,
  priceDropPercent: products.priceDropPercent,
  allTime: {
    creatorCount: productStats.creatorCount,
    mentionCount: productStats.mentionCount,
    sponsoredMentionCount: productStats.sponsoredMentionCount,
    lastMentionAt: productStats.lastMentionAt,
    creatorAvatarUrls: productStats.creatorAvatarUrls,
  },
  recent: {
    creatorCount: trendingStats.creatorCount,
    organicCreatorCount: trendingStats.organicCreatorCount,
    mentionCount: trendingStats.mentionCount,
    sponsoredMentionCount: trendingStats.sponsoredMentionCount,
    lastMentionAt: trendingStats.lastMentionAt,
  },
};

interface SummaryRow {
  preview: PreviewRow;
  priceDropPercent: number;
  allTime: SelectResultFields<typeof summaryColumns.allTime> | null;
  recent: SelectResultFields<typeof summaryColumns.recent> | null;
}

/** The join condition of `trendingStats`. It skips a row that expired since the last refresh. */
export function matchTrendingStats(now: Date): SQL | undefined {
  return and(
    eq(trendingStats.productId, products.id),
    gte(trendingStats.lastMentionAt, getTrendingWindowStart(now)),
  );
}

/** `period` selects the counts. The score is always recent, and the badge always all-time. */
export function toProductSummary(
  row: SummaryRow,
  period: "recent" | "allTime",
  now: Date,
): ProductSummary {
  const { allTime, recent } = row;
  const { creatorCount = 0, mentionCount = 0, sponsoredMentionCount = 0 } = row[period] ?? {};
  const preview = toProductPreview(row.preview, now);
  const avatarUrls = allTime?.creatorAvatarUrls.slice(0, creatorCount) ?? [];
  return {
    loveScore: recent ? computeLoveScore(recent, now) : 0,
    creatorCount,
    mentionCount,
    sponsoredMentionCount,
    hasSponsoredMention: allTime !== null && allTime.sponsoredMentionCount > 0,
    lastMentionAt: allTime?.lastMentionAt ?? null,
    priceDropPercent: preview.priceStatus === "current" ? row.priceDropPercent : 0,
    creatorAvatarUrls: avatarUrls.filter((url) => url !== null),
    // V8 is several times slower at adding properties after a leading spread.
    ...preview,
  };
}
