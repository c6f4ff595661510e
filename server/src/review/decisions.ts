import { and, eq, isNull } from "drizzle-orm";
import { refreshCatalog } from "../catalog/refresh-catalog.js";
import type { Context } from "../context.js";
import type { Queryable } from "../db/client.js";
import type { Correction } from "../db/schema/corrections.js";
import { mentionReports, mentions, type reviewStatusEnum } from "../db/schema/mentions.js";
import { videos } from "../db/schema/videos.js";
import { idSchema } from "../http/schemas.js";
import { storeCorrection } from "./corrections.js";

export interface Decision {
  reviewStatus: (typeof reviewStatusEnum.enumValues)[number];
  correction?: Correction;
}

/** Returns the number of reports that the decision resolved. */
async function applyDecision(
  transaction: Queryable,
  mentionId: string,
  { reviewStatus, correction = {} }: Decision,
  now: Date,
): Promise<number> {
  if (!idSchema.safeParse(mentionId).success) {
    throw new Error(`mentionId must be a UUID, got "${mentionId}"`);
  }
  const [mention] = await transaction
    .update(mentions)
    .set({ reviewStatus, ...correction })
    .from(videos)
    .where(and(eq(mentions.id, mentionId), eq(videos.id, mentions.videoId)))
    .returning({ hasPaidPromotion: videos.hasPaidPromotion });
  if (!mention) throw new Error(`mention ${mentionId} does not exist`);
  if (mention.hasPaidPromotion && correction.sponsorship === null) {
    throw new Error(`mention ${mentionId} stays sponsored: its video declares paid promotion`);
  }
  if (Object.keys(correction).length > 0) await storeCorrection(transaction, mentionId, correction);

  const resolvedReports = await transaction
    .update(mentionReports)
    .set({ resolvedAt: now })
    .where(and(eq(mentionReports.mentionId, mentionId), isNull(mentionReports.resolvedAt)));
  return resolvedReports.rowCount ?? 0;
}

/** Applies `decision` to all of `mentionIds` or to none. Returns the number of resolved reports. */
export async function decideMentions(
  { db, clock }: Context,
  mentionIds: string[],
  decision: Decision,
): Promise<number> {
  let resolvedReportCount = 0;
  await db.transaction(async (transaction) => {
    for (const mentionId of mentionIds) {
      resolvedReportCount += await applyDecision(transaction, mentionId, decision, clock.now());
    }
  });
  await refreshCatalog(db, clock.now());
  return resolvedReportCount;
}
