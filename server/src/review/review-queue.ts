import { and, count, desc, eq, inArray, isNull, type SQL } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { mentionReports, mentions } from "../db/schema/mentions.js";
import { brands, products } from "../db/schema/products.js";
import { creators, videos } from "../db/schema/videos.js";

const isOpenReport = isNull(mentionReports.resolvedAt);

export interface ReviewItem {
  mention: typeof mentions.$inferSelect;
  brandName: string;
  productName: string;
  creatorName: string;
  videoTitle: string;
  openReports: { reason: typeof mentionReports.$inferSelect.reason; reportCount: number }[];
}

export interface ReviewList {
  items: ReviewItem[];
  /** Includes the mentions beyond the limit. */
  totalCount: number;
}

async function listReviewItems(
  db: Queryable,
  condition: SQL | undefined,
  limit: number,
): Promise<ReviewList> {
  const rows = await db
    .select({
      mention: mentions,
      brandName: brands.name,
      productName: products.name,
      creatorName: creators.name,
      videoTitle: videos.title,
    })
    .from(mentions)
    .innerJoin(products, eq(products.id, mentions.productId))
    .innerJoin(brands, eq(brands.id, products.brandId))
    .innerJoin(videos, eq(videos.id, mentions.videoId))
    .innerJoin(creators, eq(creators.id, mentions.creatorId))
    .where(condition)
    .orderBy(desc(mentions.publishedAt), desc(mentions.confidence), mentions.id)
    .limit(limit);
  const mentionIds = rows.map(({ mention }) => mention.id);
  const reports = await db
    .select({
      mentionId: mentionReports.mentionId,
      reason: mentionReports.reason,
      reportCount: count(),
    })
    .from(mentionReports)
    .where(and(isOpenReport, inArray(mentionReports.mentionId, mentionIds)))
    .groupBy(mentionReports.mentionId, mentionReports.reason)
    .orderBy(mentionReports.reason);

  const items = rows.map((row) => {
    return { ...row, openReports: reports.filter(({ mentionId }) => mentionId === row.mention.id) };
  });
  return { items, totalCount: await db.$count(mentions, condition) };
}

export function listReportedMentions(db: Queryable, limit: number): Promise<ReviewList> {
  const reportedIds = db
    .select({ id: mentionReports.mentionId })
    .from(mentionReports)
    .where(isOpenReport);
  return listReviewItems(db, inArray(mentions.id, reportedIds), limit);
}

export function listLowConfidenceMentions(db: Queryable, limit: number): Promise<ReviewList> {
  const isUndecided = and(eq(mentions.isVisible, false), isNull(mentions.reviewStatus));
  return listReviewItems(db, isUndecided, limit);
}

/** Includes visible and rejected mentions, so that the operator can find any mention's id. */
export function listAllMentionsOfVideo(
  db: Queryable,
  videoId: string,
  limit: number,
): Promise<ReviewList> {
  return listReviewItems(db, eq(mentions.videoId, videoId), limit);
}

export async function countOpenReports(db: Queryable): Promise<number> {
  return db.$count(mentionReports, isOpenReport);
}
