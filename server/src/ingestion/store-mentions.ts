import { eq, inArray } from "drizzle-orm";
import { differenceBy } from "es-toolkit";
import type { Queryable } from "../db/client.js";
import { mentions } from "../db/schema/mentions.js";
import type { videos } from "../db/schema/videos.js";
import type { ExtractedMention } from "../extraction/types.js";
import { applyCorrection } from "../review/corrections.js";
import { hasChanges } from "./row-changes.js";

type Video = typeof videos.$inferSelect;
type StoredMention = typeof mentions.$inferSelect;

interface MentionChanges {
  insertedCount: number;
  updatedCount: number;
  deletedCount: number;
}

function getProductId(mention: { productId: string }): string {
  return mention.productId;
}

async function insertMentions(
  transaction: Queryable,
  { id: videoId, creatorId, publishedAt }: Video,
  newMentions: ExtractedMention[],
): Promise<number> {
  const rows = newMentions.map((mention) => ({ ...mention, videoId, creatorId, publishedAt }));
  if (rows.length > 0) await transaction.insert(mentions).values(rows);
  return rows.length;
}

async function updateMentions(
  transaction: Queryable,
  storedMentions: StoredMention[],
  extractedMentions: ExtractedMention[],
): Promise<number> {
  let updatedCount = 0;
  for (const stored of storedMentions) {
    const extracted = extractedMentions.find(({ productId }) => productId === stored.productId);
    if (!extracted) continue;
    const values = stored.reviewStatus
      ? await applyCorrection(transaction, stored.id, extracted)
      : extracted;
    if (!hasChanges(stored, values)) continue;
    await transaction.update(mentions).set(values).where(eq(mentions.id, stored.id));
    updatedCount++;
  }
  return updatedCount;
}

async function deleteUnreviewedMentions(
  transaction: Queryable,
  obsoleteMentions: StoredMention[],
): Promise<number> {
  const ids = obsoleteMentions.filter(({ reviewStatus }) => !reviewStatus).map(({ id }) => id);
  if (ids.length > 0) await transaction.delete(mentions).where(inArray(mentions.id, ids));
  return ids.length;
}

/**
 * Makes a video's stored mentions match `extractedMentions`, inside `transaction`. It writes
 * only the differences, so ids are stable, and it keeps the operator's decisions and corrections.
 */
export async function storeMentions(
  transaction: Queryable,
  video: Video,
  extractedMentions: ExtractedMention[],
): Promise<MentionChanges> {
  // The row locks keep a concurrent `mentions approve` from being overwritten or deleted.
  const storedMentions = await transaction
    .select()
    .from(mentions)
    .where(eq(mentions.videoId, video.id))
    .for("update");
  const newMentions = differenceBy(extractedMentions, storedMentions, getProductId);
  const obsoleteMentions = differenceBy(storedMentions, extractedMentions, getProductId);
  return {
    insertedCount: await insertMentions(transaction, video, newMentions),
    updatedCount: await updateMentions(transaction, storedMentions, extractedMentions),
    deletedCount: await deleteUnreviewedMentions(transaction, obsoleteMentions),
  };
}
