import { eq, sql } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { mentionCorrections, type Correction } from "../db/schema/corrections.js";

/** Adds the fields of `correction` to the mention's earlier corrections. */
export async function storeCorrection(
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

export async function getCorrection(db: Queryable, mentionId: string): Promise<Correction> {
  const [row] = await db
    .select()
    .from(mentionCorrections)
    .where(eq(mentionCorrections.mentionId, mentionId));
  return row?.correction ?? {};
}
