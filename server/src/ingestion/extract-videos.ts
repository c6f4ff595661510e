import { createHash } from "node:crypto";
import { eq, inArray } from "drizzle-orm";
import { chunk } from "es-toolkit";
import pMap from "p-map";
import { videoIngestionStates, videos } from "../db/schema/videos.js";
import { buildCatalogIndex, type CatalogIndex } from "../extraction/catalog-index.js";
import { extractMentions } from "../extraction/extract-mentions.js";
import { loadExtractionCatalog } from "../products/extraction-catalog.js";
import { listPendingVideos } from "./extraction-queue.js";
import { INGESTION_CONCURRENCY, isolateFailure, type IngestionRun } from "./ingestion-run.js";
import { storeMentions } from "./store-mentions.js";
import { loadCaptions, scanCaptionFiles, type CaptionPaths } from "./video-captions.js";

/** Increment after a change to extraction/ that should also apply to stored videos. */
const EXTRACTOR_VERSION = 1;
const BATCH_SIZE = 500;

interface ExtractionInputs {
  index: CatalogIndex;
  catalogVersion: string;
  captionPaths: CaptionPaths;
}

interface PendingVideo {
  video: typeof videos.$inferSelect;
  state: typeof videoIngestionStates.$inferSelect;
}

function getCatalogVersion(catalog: object): string {
  const content = JSON.stringify([EXTRACTOR_VERSION, catalog]);
  return createHash("sha256").update(content).digest("base64url");
}

async function extractVideo(
  run: IngestionRun,
  { index, catalogVersion, captionPaths }: ExtractionInputs,
  { video, state }: PendingVideo,
): Promise<void> {
  const { cues, version: captionsVersion } = await loadCaptions(run, captionPaths, state);
  const { mentions, isSponsoredVideo } = extractMentions(index, { ...video, captions: cues });

  const changes = await run.db.transaction(async (transaction) => {
    if (isSponsoredVideo !== video.isSponsoredVideo) {
      await transaction.update(videos).set({ isSponsoredVideo }).where(eq(videos.id, video.id));
    }
    await transaction
      .update(videoIngestionStates)
      .set({ catalogVersion, captionsVersion })
      .where(eq(videoIngestionStates.videoId, video.id));
    return storeMentions(transaction, video, mentions);
  });
  run.counts.extractedVideoCount++;
  run.counts.newMentionCount += changes.insertedCount;
  run.counts.updatedMentionCount += changes.updatedCount;
  run.counts.deletedMentionCount += changes.deletedCount;
}

async function extractBatch(
  run: IngestionRun,
  inputs: ExtractionInputs,
  videoIds: string[],
): Promise<void> {
  await run.db
    .update(videoIngestionStates)
    .set({ extractionAttemptedAt: run.clock.now() })
    .where(inArray(videoIngestionStates.videoId, videoIds));
  const rows = await run.db
    .select({ video: videos, state: videoIngestionStates })
    .from(videos)
    .innerJoin(videoIngestionStates, eq(videoIngestionStates.videoId, videos.id))
    .where(inArray(videos.id, videoIds));
  await pMap(
    rows,
    (row) => isolateFailure(run, `video ${row.video.id}`, () => extractVideo(run, inputs, row)),
    { concurrency: INGESTION_CONCURRENCY },
  );
}

/** Extracts the videos that are new, or whose text, captions or catalog changed. */
export async function extractPendingVideos(run: IngestionRun): Promise<void> {
  const captionPaths = await scanCaptionFiles(run);
  const catalog = await loadExtractionCatalog(run.db);
  const catalogVersion = getCatalogVersion(catalog);
  const { videoIds, totalCount } = await listPendingVideos(run.db, catalogVersion, run.clock.now());
  if (totalCount === 0) return;

  const index = buildCatalogIndex(catalog.products, catalog.aliases);
  for (const batchIds of chunk(videoIds, BATCH_SIZE)) {
    await extractBatch(run, { index, catalogVersion, captionPaths }, batchIds);
    run.onProgress?.(`Extracting videos: ${run.counts.extractedVideoCount} of ${videoIds.length}`);
  }
  run.counts.pendingVideoCount = totalCount - run.counts.extractedVideoCount;
}
