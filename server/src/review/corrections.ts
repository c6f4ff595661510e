import { eq, sql } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { mentionCorrections, type Correction } from "../db/schema/corrections.js";
import type { ExtractedMention } from "../extraction/types.js";

/** Adds the fields of `correction` to the mention's earlier corrections. */
export async function saveCorrection(
  db: Queryable,
  mentionId: string,
  correction: Correction,
): Promise<void> {
  await db
    .insert(mentionCorrections)
    .values({ mentionId, correction })
    .onConflictDoUpdate({
      target: mentionCorrections.mentionId,
      set: { correction: sql`${mentionCorrections.correction} || excluded.correction` },
    });
}

/** Returns `extracted` with the operator's corrections to the mention `mentionId`. */
export async function applyCorrection(
  db: Queryable,
  mentionId: string,
  extracted: ExtractedMention,
): Promise<ExtractedMention> {
  const [row] = await db
    .select()
    .from(mentionCorrections)
    .where(eq(mentionCorrections.mentionId, mentionId));
  const corrected = { ...extracted, ...row?.correction };
  // No correction hides a paid promotion that the creator declared afterwards.
  if (extracted.sponsorship?.reason === "paid_promotion") {
    corrected.sponsorship ??= extracted.sponsorship;
  }
  return corrected;
}
