import { eq, sql } from "drizzle-orm";
import { chunk } from "es-toolkit";
import pMap from "p-map";
import type { Queryable } from "../db/client.js";
import { creatorIngestionStates, creators } from "../db/schema/videos.js";
import { updateIngestionState, type CreatorIngestionState } from "./creator-state.js";
import type { Creator } from "./creators.js";
import {
  getQuotaBudget,
  INGESTION_CONCURRENCY,
  recordFailure,
  type IngestionRun,
} from "./ingestion-run.js";
import { storeNewVideos } from "./new-videos.js";
import { hasChanges } from "./row-changes.js";
import {
  MAX_BATCH_SIZE,
  QuotaExceededError,
  type BatchResult,
  type PlatformChannel,
} from "./video-platform.js";

/** A poll without news costs one unit. */
const POLL_QUOTA_SHARE = 0.7;

/** Data that cannot be refreshed is deleted, except the name that mentions show. */
const REMOVED_CHANNEL_VALUES = { avatarUrl: null, subscriberCount: null };

interface DueCreator {
  creator: Creator;
  state: CreatorIngestionState;
}

/** Returns every new creator, then the least recently polled ones that fit the quota. */
async function listDueCreators(run: IngestionRun): Promise<DueCreator[]> {
  const rows = await run.db
    .select({ creator: creators, state: creatorIngestionStates })
    .from(creators)
    .innerJoin(creatorIngestionStates, eq(creatorIngestionStates.creatorId, creators.id))
    .orderBy(sql`${creatorIngestionStates.pollAttemptedAt} nulls first`, creators.channelId);
  const maxPollCount = getQuotaBudget(run, POLL_QUOTA_SHARE);
  return rows.filter(({ state }, index) => state.pollAttemptedAt === null || index < maxPollCount);
}

/** Returns undefined when the request fails. The creators' uploads can still be polled. */
async function fetchChannels(
  run: IngestionRun,
  dueCreators: DueCreator[],
): Promise<BatchResult<PlatformChannel> | undefined> {
  try {
    return await run.platform.getChannels(dueCreators.map(({ creator }) => creator.channelId));
  } catch (error) {
    recordFailure(run, "channel refresh", error);
    return undefined;
  }
}

async function updateCreator(
  db: Queryable,
  creator: Creator,
  values: Partial<Creator>,
): Promise<void> {
  if (!hasChanges(creator, values)) return;
  await db.update(creators).set(values).where(eq(creators.id, creator.id));
}

async function updateChannel(
  { db }: IngestionRun,
  { creator, state }: DueCreator,
  channels: BatchResult<PlatformChannel>,
): Promise<void> {
  const channel = channels.get(creator.channelId);
  if (!channel) {
    await updateCreator(db, creator, REMOVED_CHANNEL_VALUES);
    throw new Error("channel is unavailable on YouTube");
  }
  if (channel instanceof Error) throw channel;

  const { handle, name, avatarUrl, subscriberCount } = channel;
  await updateCreator(db, creator, { name, avatarUrl, subscriberCount });
  if (handle !== state.handle) await updateIngestionState(db, creator.id, { handle });
}

async function pollCreator(
  run: IngestionRun,
  dueCreator: DueCreator,
  channels: BatchResult<PlatformChannel> | undefined,
): Promise<void> {
  const { creator, state } = dueCreator;
  try {
    if (channels) await updateChannel(run, dueCreator, channels);
    await storeNewVideos(run, state);
    run.counts.polledCreatorCount++;
  } catch (error) {
    recordFailure(run, `creator ${creator.name} (${creator.channelId})`, error);
    // Without a recorded attempt, this creator is among the first after the quota resets.
    if (error instanceof QuotaExceededError) return;
  }
  await updateIngestionState(run.db, creator.id, { pollAttemptedAt: run.clock.now() });
}

/** Updates the due creators' channel details and stores their new videos. */
export async function pollCreators(run: IngestionRun): Promise<void> {
  const dueCreators = await listDueCreators(run);
  let processedCount = 0;
  for (const batch of chunk(dueCreators, MAX_BATCH_SIZE)) {
    const channels = await fetchChannels(run, batch);
    await pMap(batch, (dueCreator) => pollCreator(run, dueCreator, channels), {
      concurrency: INGESTION_CONCURRENCY,
    });
    processedCount += batch.length;
    run.onProgress?.(`Polling creators: ${processedCount} of ${dueCreators.length}`);
  }
}
