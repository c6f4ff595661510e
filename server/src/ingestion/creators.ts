import assert from "node:assert";
import { eq, getTableColumns } from "drizzle-orm";
import { refreshCatalog } from "../catalog/refresh-catalog.js";
import type { Context } from "../context.js";
import type { Queryable } from "../db/client.js";
import { creatorIngestionStates, creators, videos } from "../db/schema/videos.js";
import { parseChannelReference } from "./channel-reference.js";
import { meterQuota } from "./quota.js";
import type { PlatformChannel, VideoPlatform } from "./video-platform.js";

export type Creator = typeof creators.$inferSelect;

interface ListedCreator extends Creator {
  handle: string | null;
  pollSucceededAt: Date | null;
  videoCount: number;
}

async function fetchChannel(platform: VideoPlatform, reference: string): Promise<PlatformChannel> {
  const parsedReference = parseChannelReference(reference);
  const channels =
    "handle" in parsedReference
      ? await platform.findChannelByHandle(parsedReference.handle)
      : await platform.getChannels([parsedReference.channelId]);
  const [channel] = channels.values();
  if (!channel) throw new Error(`YouTube has no channel "${reference}"`);
  if (channel instanceof Error) throw channel;
  return channel;
}

/** Adds the channel that `reference` names. Adding it again only updates its details. */
export async function addCreator(
  context: Context,
  platform: VideoPlatform,
  reference: string,
): Promise<Creator> {
  const channel = await fetchChannel(meterQuota(context, platform), reference);
  const { id: channelId, handle, uploadsPlaylistId, ...profile } = channel;
  return context.db.transaction(async (transaction) => {
    const [creator] = await transaction
      .insert(creators)
      .values({ channelId, ...profile })
      .onConflictDoUpdate({ target: creators.channelId, set: profile })
      .returning();
    assert(creator, "upsert into creators returned no row");
    await transaction
      .insert(creatorIngestionStates)
      .values({ creatorId: creator.id, handle, uploadsPlaylistId, addedAt: context.clock.now() })
      .onConflictDoUpdate({ target: creatorIngestionStates.creatorId, set: { handle } });
    return creator;
  });
}

export function listCreators(db: Queryable): Promise<ListedCreator[]> {
  return db
    .select({
      ...getTableColumns(creators),
      handle: creatorIngestionStates.handle,
      pollSucceededAt: creatorIngestionStates.pollSucceededAt,
      videoCount: db.$count(videos, eq(videos.creatorId, creators.id)),
    })
    .from(creators)
    .leftJoin(creatorIngestionStates, eq(creatorIngestionStates.creatorId, creators.id))
    .orderBy(creators.name, creators.channelId);
}

async function findCreator(db: Queryable, reference: string): Promise<Creator> {
  const parsedReference = parseChannelReference(reference);
  const [creator, otherCreator] = await db
    .select(getTableColumns(creators))
    .from(creators)
    .leftJoin(creatorIngestionStates, eq(creatorIngestionStates.creatorId, creators.id))
    .where(
      "handle" in parsedReference
        ? eq(creatorIngestionStates.handle, parsedReference.handle)
        : eq(creators.channelId, parsedReference.channelId),
    );
  if (!creator) throw new Error(`no creator matches "${reference}"; see "creators list"`);
  // A deleted channel keeps its stored handle, which YouTube can give to another channel.
  if (otherCreator) throw new Error(`several creators match "${reference}"; use the channel id`);
  return creator;
}

/** Deletes a creator with their videos, mentions and follows. It needs no platform request. */
export async function removeCreator({ db, clock }: Context, reference: string): Promise<Creator> {
  const creator = await findCreator(db, reference);
  await db.delete(creators).where(eq(creators.id, creator.id));
  await refreshCatalog(db, clock.now());
  return creator;
}
