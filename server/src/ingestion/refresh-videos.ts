import { and, eq, gte, inArray, lt, not, type SQL } from "drizzle-orm";
import { chunk } from "es-toolkit";
import pMap from "p-map";
import { getTrendingWindowStart } from "../catalog/love-score.js";
import type { Database } from "../db/client.js";
import { mentions } from "../db/schema/mentions.js";
import { videoIngestionStates, videos } from "../db/schema/videos.js";
import { MS_PER_DAY, subtractMilliseconds } from "../time.js";
import { updateLastVideoAt } from "./creator-state.js";
import { requestExtraction } from "./extraction-queue.js";
import {
  getQuotaBudget,
  INGESTION_CONCURRENCY,
  isolateFailure,
  type IngestionRun,
} from "./ingestion-run.js";
import { hasChanges } from "./row-changes.js";
import { MAX_BATCH_SIZE, type PlatformVideo } from "./video-platform.js";

/** YouTube allows 30 days. The margin covers outages, and many videos that are due at once. */
const REFRESH_INTERVAL_MS = 20 * MS_PER_DAY;
const RECENT_VIDEO_QUOTA_SHARE = 0.15;
const OLDER_VIDEO_QUOTA_SHARE = 0.05;

/** Data that cannot be refreshed is deleted, except the title and date that mentions show. */
const REMOVED_VIDEO_VALUES = { description: "", thumbnailUrl: null, isAvailable: false };

type Video = typeof videos.$inferSelect;

/** Returns the least recently refreshed videos that match `condition` and fit `quotaShare`. */
async function listVideoIds(
  run: IngestionRun,
  condition: SQL | undefined,
  quotaShare: number,
): Promise<string[]> {
  const rows = await run.db
    .select({ id: videos.id })
    .from(videos)
    .innerJoin(videoIngestionStates, eq(videoIngestionStates.videoId, videos.id))
    .where(condition)
    .orderBy(videoIngestionStates.refreshedAt)
    .limit(getQuotaBudget(run, quotaShare) * MAX_BATCH_SIZE);
  return rows.map(({ id }) => id);
}

async function listDueVideoIds(run: IngestionRun): Promise<string[]> {
  const now = run.clock.now();
  const isRecent = gte(videos.publishedAt, getTrendingWindowStart(now));
  const isStale = lt(
    videoIngestionStates.refreshedAt,
    subtractMilliseconds(now, REFRESH_INTERVAL_MS),
  );
  return [
    ...(await listVideoIds(run, isRecent, RECENT_VIDEO_QUOTA_SHARE)),
    ...(await listVideoIds(run, and(not(isRecent), isStale), OLDER_VIDEO_QUOTA_SHARE)),
  ];
}

async function updateVideo(db: Database, video: Video, values: Partial<Video>): Promise<void> {
  const { publishedAt = video.publishedAt } = values;
  await db.transaction(async (transaction) => {
    await transaction.update(videos).set(values).where(eq(videos.id, video.id));
    if (hasChanges(video, { publishedAt })) {
      await transaction.update(mentions).set({ publishedAt }).where(eq(mentions.videoId, video.id));
    }
    await requestExtraction(transaction, [video.id]);
    await updateLastVideoAt(transaction, video.creatorId);
  });
}

async function refreshVideo(
  run: IngestionRun,
  video: Video,
  platformVideo: PlatformVideo | undefined,
): Promise<void> {
  const values = platformVideo?.isPublic
    ? { ...platformVideo.details, isAvailable: true }
    : REMOVED_VIDEO_VALUES;
  if (!hasChanges(video, values)) return;
  await updateVideo(run.db, video, values);
  run.counts[values.isAvailable ? "updatedVideoCount" : "removedVideoCount"]++;
}

async function refreshBatch(run: IngestionRun, videoIds: string[]): Promise<void> {
  const batch = await run.platform.getVideos(videoIds);
  const refreshedIds: string[] = [];
  for (const video of await run.db.select().from(videos).where(inArray(videos.id, videoIds))) {
    await isolateFailure(run, `video ${video.id}`, async () => {
      const platformVideo = batch.get(video.id);
      if (platformVideo instanceof Error) throw platformVideo;
      await refreshVideo(run, video, platformVideo);
      refreshedIds.push(video.id);
    });
  }
  await run.db
    .update(videoIngestionStates)
    .set({ refreshedAt: run.clock.now() })
    .where(inArray(videoIngestionStates.videoId, refreshedIds));
}

/** Requests stored videos again, to pick up edits and removals. */
export async function refreshVideos(run: IngestionRun): Promise<void> {
  const videoIds = await listDueVideoIds(run);
  run.onProgress?.(`Refreshing stored videos: ${videoIds.length}`);
  await pMap(
    chunk(videoIds, MAX_BATCH_SIZE),
    (batchIds) => isolateFailure(run, "video refresh", () => refreshBatch(run, batchIds)),
    { concurrency: INGESTION_CONCURRENCY },
  );
}
