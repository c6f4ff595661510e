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
  tx: Queryable,
  { id: videoId, creatorId, publishedAt }: Video,
  newMentions: ExtractedMention[],
): Promise<number> {
  const rows = newMentions.map((mention) => ({ ...mention, videoId, creatorId, publishedAt }));
  if (rows.length > 0) await tx.insert(mentions).values(rows);
  return rows.length;
}

async function updateMentions(
  tx: Queryable,
  storedMentions: StoredMention[],
  extractedMentions: ExtractedMention[],
): Promise<number> {
  let updatedCount = 0;
  for (const stored of storedMentions) {
    const extracted = extractedMentions.find(({ productId }) => productId === stored.productId);
    if (!extracted) continue;
    const values = stored.reviewStatus
      ? await applyCorrection(tx, stored.id, extracted)
      : extracted;
    if (!hasChanges(stored, values)) continue;
    await tx.update(mentions).set(values).where(eq(mentions.id, stored.id));
    updatedCount++;
  }
  return updatedCount;
}

async function deleteUnreviewedMentions(
  tx: Queryable,
  obsoleteMentions: StoredMention[],
): Promise<number> {
  const ids = obsoleteMentions.filter(({ reviewStatus }) => !reviewStatus).map(({ id }) => id);
  if (ids.length > 0) await tx.delete(mentions).where(inArray(mentions.id, ids));
  return ids.length;
}

/**
 * Makes a video's stored mentions match `extractedMentions`, inside the transaction `tx`. It writes
 * only the differences, so ids are stable, and it keeps the operator's decisions and corrections.
 */
export async function storeMentions(
  tx: Queryable,
  video: Video,
  extractedMentions: ExtractedMention[],
): Promise<MentionChanges> {
  // The row locks keep a concurrent `mentions approve` from being overwritten or deleted.
  const storedMentions = await tx
    .select()
    .from(mentions)
    .where(eq(mentions.videoId, video.id))
    .for("update");
  const newMentions = differenceBy(extractedMentions, storedMentions, getProductId);
  const obsoleteMentions = differenceBy(storedMentions, extractedMentions, getProductId);
  return {
    insertedCount: await insertMentions(tx, video, newMentions),
    updatedCount: await updateMentions(tx, storedMentions, extractedMentions),
    deletedCount: await deleteUnreviewedMentions(tx, obsoleteMentions),
  };
}
