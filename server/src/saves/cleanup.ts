import { lt } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { removedSaves } from "../db/schema/saves.js";
import { MS_PER_HOUR, subtractMilliseconds } from "../time.js";

const REMOVAL_RETENTION_MS = MS_PER_HOUR;

export async function deleteExpiredRemovals(db: Queryable, now: Date): Promise<void> {
  const cutoff = subtractMilliseconds(now, REMOVAL_RETENTION_MS);
  await db.delete(removedSaves).where(lt(removedSaves.removedAt, cutoff));
}
