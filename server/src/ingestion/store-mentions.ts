import { eq, inArray } from "drizzle-orm";
import { differenceBy, keyBy, partition } from "es-toolkit";
import type { Queryable } from "../db/client.js";
import { mentions } from "../db/schema/mentions.js";
import type { videos } from "../db/schema/videos.js";
import { PAID_PROMOTION, type ExtractedMention } from "../extraction/types.js";
import { getCorrection } from "../review/corrections.js";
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
  video: Video,
  storedMentions: StoredMention[],
  extractedByProductId: Record<string, ExtractedMention>,
): Promise<number> {
  let updatedCount = 0;
  for (const stored of storedMentions) {
    const correction = stored.reviewStatus ? await getCorrection(transaction, stored.id) : {};
    const values = { ...extractedByProductId[stored.productId], ...correction };
    // A paid promotion that is declared after the operator's review also covers that mention.
    if (video.hasPaidPromotion) values.sponsorship ??= PAID_PROMOTION;
    if (!hasChanges(stored, values)) continue;
    await transaction.update(mentions).set(values).where(eq(mentions.id, stored.id));
    updatedCount++;
  }
  return updatedCount;
}

async function deleteMentions(
  transaction: Queryable,
  obsoleteMentions: StoredMention[],
): Promise<number> {
  const ids = obsoleteMentions.map(({ id }) => id);
  if (ids.length > 0) await transaction.delete(mentions).where(inArray(mentions.id, ids));
  return ids.length;
}

/**
 * Makes a video's stored mentions match `extractedMentions`. It writes only the differences, so ids
 * are stable, and it keeps the operator's decisions and corrections.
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
  const extractedByProductId = keyBy(extractedMentions, getProductId);
  const newMentions = differenceBy(extractedMentions, storedMentions, getProductId);
  const [keptMentions, obsoleteMentions] = partition(storedMentions, (stored) => {
    return stored.productId in extractedByProductId || stored.reviewStatus !== null;
  });
  return {
    insertedCount: await insertMentions(transaction, video, newMentions),
    updatedCount: await updateMentions(transaction, video, keptMentions, extractedByProductId),
    deletedCount: await deleteMentions(transaction, obsoleteMentions),
  };
}
