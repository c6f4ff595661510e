import { and, desc, eq, gte, inArray, isNull, ne, or, sql } from "drizzle-orm";
import { getTrendingWindowStart } from "../catalog/love-score.js";
import type { Queryable } from "../db/client.js";
import { videoIngestionStates, videos } from "../db/schema/videos.js";

/** Bounds a run's duration after a catalog change. Later runs extract the remaining videos. */
const MAX_EXTRACTION_COUNT_PER_RUN = 25_000;

interface PendingVideos {
  videoIds: string[];
  /** Includes the videos beyond this run's limit. */
  totalCount: number;
}

export async function requestExtraction(db: Queryable, videoIds: string[]): Promise<void> {
  await db
    .update(videoIngestionStates)
    .set({ catalogVersion: null })
    .where(inArray(videoIngestionStates.videoId, videoIds));
}

/**
 * Returns the available videos that were not yet extracted with `catalogVersion`: new and changed
 * ones first, then those that count for Trending, then the least recently attempted.
 */
export async function listPendingVideos(
  db: Queryable,
  catalogVersion: string,
  now: Date,
): Promise<PendingVideos> {
  const isChanged = isNull(videoIngestionStates.catalogVersion);
  const hasOldCatalog = ne(videoIngestionStates.catalogVersion, catalogVersion);
  const isRecent = gte(videos.publishedAt, getTrendingWindowStart(now));
  const rows = await db
    .select({ id: videos.id, totalCount: sql`count(*) over ()`.mapWith(Number) })
    .from(videos)
    .innerJoin(videoIngestionStates, eq(videoIngestionStates.videoId, videos.id))
    .where(and(eq(videos.isAvailable, true), or(isChanged, hasOldCatalog)))
    .orderBy(desc(isChanged), desc(isRecent), videoIngestionStates.extractionAttemptedAt)
    .limit(MAX_EXTRACTION_COUNT_PER_RUN);
  return { videoIds: rows.map(({ id }) => id), totalCount: rows[0]?.totalCount ?? 0 };
}
