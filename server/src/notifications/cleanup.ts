import { lt } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { notifications } from "../db/schema/notifications.js";
import { MS_PER_DAY, subtractMilliseconds } from "../time.js";

/** Must exceed the 72 hours in which a sent post alert keeps its video from being queued again. */
const RETENTION_MS = 30 * MS_PER_DAY;

export async function deleteOldNotifications(db: Queryable, now: Date): Promise<void> {
  const cutoff = subtractMilliseconds(now, RETENTION_MS);
  await db.delete(notifications).where(lt(notifications.sentAt, cutoff));
}
