import { and, eq } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Queryable } from "../db/client.js";
import { mentionReports, mentions } from "../db/schema/mentions.js";

type Mention = typeof mentions.$inferSelect;

/** An operator's decision outranks any extraction, and an approval outranks a rejection. */
function getRank({ reviewStatus, isVisible }: Mention): number {
  if (reviewStatus) return reviewStatus === "approved" ? 3 : 2;
  return isVisible ? 1 : 0;
}

function isPreferred(mention: Mention, other: Mention): boolean {
  if (getRank(mention) !== getRank(other)) return getRank(mention) > getRank(other);
  return (mention.timestampSec ?? Infinity) < (other.timestampSec ?? Infinity);
}

async function removeDuplicate(
  transaction: Queryable,
  duplicate: Mention,
  kept: Mention,
): Promise<void> {
  await transaction
    .update(mentionReports)
    .set({ mentionId: kept.id })
    .where(eq(mentionReports.mentionId, duplicate.id));
  await transaction.delete(mentions).where(eq(mentions.id, duplicate.id));
  const sponsorship = kept.sponsorship ?? (duplicate.isVisible ? duplicate.sponsorship : null);
  await transaction.update(mentions).set({ sponsorship }).where(eq(mentions.id, kept.id));
}

/** Moves a product's mentions. A video that mentions both products keeps one mention. */
export async function moveMentions(
  transaction: Queryable,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const targetMentions = alias(mentions, "target_mentions");
  const pairs = await transaction
    .select({ source: mentions, target: targetMentions })
    .from(mentions)
    .innerJoin(targetMentions, eq(targetMentions.videoId, mentions.videoId))
    .where(and(eq(mentions.productId, sourceId), eq(targetMentions.productId, targetId)))
    .for("update");
  for (const { source, target } of pairs) {
    if (isPreferred(source, target)) await removeDuplicate(transaction, target, source);
    else await removeDuplicate(transaction, source, target);
  }
  await transaction
    .update(mentions)
    .set({ productId: targetId })
    .where(eq(mentions.productId, sourceId));
}
