import { and, eq, max, sql } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { creatorIngestionStates, creators, videos } from "../db/schema/videos.js";

export type CreatorIngestionState = typeof creatorIngestionStates.$inferSelect;

export async function updateIngestionState(
  db: Queryable,
  creatorId: string,
  values: Partial<CreatorIngestionState>,
): Promise<void> {
  await db
    .update(creatorIngestionStates)
    .set(values)
    .where(eq(creatorIngestionStates.creatorId, creatorId));
}

/** Sets the creator's `lastVideoAt` to the date of their newest available video. */
export async function updateLastVideoAt(transaction: Queryable, creatorId: string): Promise<void> {
  // With the lock taken first, the update sees what a concurrent transaction committed.
  await transaction.select().from(creators).where(eq(creators.id, creatorId)).for("no key update");
  const newestDate = transaction
    .select({ publishedAt: max(videos.publishedAt) })
    .from(videos)
    .where(and(eq(videos.creatorId, creatorId), eq(videos.isAvailable, true)));
  await transaction
    .update(creators)
    .set({ lastVideoAt: sql`${newestDate}` })
    .where(eq(creators.id, creatorId));
}
