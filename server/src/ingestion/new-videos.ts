import { inArray } from "drizzle-orm";
import { chunk, difference, union } from "es-toolkit";
import { videoIngestionStates, videos } from "../db/schema/videos.js";
import {
  updateIngestionState,
  updateLastVideoAt,
  type CreatorIngestionState,
} from "./creator-state.js";
import { recordFailure, type IngestionRun } from "./ingestion-run.js";
import { listRecentUploadIds } from "./uploads.js";
import { MAX_BATCH_SIZE, type PlatformVideo } from "./video-platform.js";

async function listNewVideoIds(run: IngestionRun, state: CreatorIngestionState): Promise<string[]> {
  const uploadIds = await listRecentUploadIds(run.platform, state, run.clock.now());
  const videoIds = union(uploadIds, state.deferredVideoIds);
  const storedVideos = await run.db
    .select({ id: videos.id })
    .from(videos)
    .where(inArray(videos.id, videoIds));
  const storedIds = storedVideos.map(({ id }) => id);
  return difference(videoIds, storedIds);
}

async function insertVideos(
  run: IngestionRun,
  { creatorId, addedAt }: CreatorIngestionState,
  newVideos: PlatformVideo[],
): Promise<void> {
  if (newVideos.length === 0) return;
  // `isBackfill` depends on dates only, so it is the same whichever run stores the video.
  const videoRows = newVideos.map(({ id, details }) => {
    return { id, creatorId, ...details, isBackfill: details.publishedAt < addedAt };
  });
  const stateRows = newVideos.map(({ id }) => ({ videoId: id, refreshedAt: run.clock.now() }));
  await run.db.transaction(async (transaction) => {
    await transaction.insert(videos).values(videoRows).onConflictDoNothing();
    await transaction.insert(videoIngestionStates).values(stateRows).onConflictDoNothing();
    await updateLastVideoAt(transaction, creatorId);
  });
  run.counts.newVideoCount += newVideos.length;
}

/** Stores the finished public videos among `videoIds`, and returns the ids to request again. */
async function storeVideoBatch(
  run: IngestionRun,
  state: CreatorIngestionState,
  videoIds: string[],
): Promise<string[]> {
  const batch = await run.platform.getVideos(videoIds);
  const finishedVideos: PlatformVideo[] = [];
  const deferredVideoIds: string[] = [];
  for (const videoId of videoIds) {
    const video = batch.get(videoId);
    if (video instanceof Error) recordFailure(run, `video ${videoId}`, video);
    if (video instanceof Error || video?.isLiveOrUpcoming) deferredVideoIds.push(videoId);
    else if (video?.isPublic) finishedVideos.push(video);
  }
  await insertVideos(run, state, finishedVideos);
  return deferredVideoIds;
}

/** Stores one creator's new videos. The poll counts as successful only after the last batch. */
export async function storeNewVideos(
  run: IngestionRun,
  state: CreatorIngestionState,
): Promise<void> {
  const deferredVideoIds: string[] = [];
  for (const videoIds of chunk(await listNewVideoIds(run, state), MAX_BATCH_SIZE)) {
    deferredVideoIds.push(...(await storeVideoBatch(run, state, videoIds)));
  }
  const pollSucceededAt = run.clock.now();
  await updateIngestionState(run.db, state.creatorId, { pollSucceededAt, deferredVideoIds });
  run.counts.deferredVideoCount += deferredVideoIds.length;
}
