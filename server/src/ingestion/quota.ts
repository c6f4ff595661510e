import { eq, sql, type SQL } from "drizzle-orm";
import type { Context } from "../context.js";
import type { Queryable } from "../db/client.js";
import { quotaUsages } from "../db/schema/runs.js";
import { QuotaExceededError, type VideoPlatform } from "./video-platform.js";

const QUOTA_TIME_ZONE = "America/Los_Angeles";

export interface QuotaUsage {
  unitCount: number;
  isExceeded: boolean;
}

function getQuotaDay(now: Date): SQL {
  return sql`(${now.toISOString()}::timestamptz at time zone ${QUOTA_TIME_ZONE})::date`;
}

export async function getQuotaUsage(db: Queryable, now: Date): Promise<QuotaUsage> {
  const [usage] = await db
    .select({ unitCount: quotaUsages.unitCount, isExceeded: quotaUsages.isExceeded })
    .from(quotaUsages)
    .where(eq(quotaUsages.day, getQuotaDay(now)));
  return usage ?? { unitCount: 0, isExceeded: false };
}

/** Counts one unit and returns its day. Throws when that day's quota is exceeded. */
async function consumeQuotaUnit(db: Queryable, now: Date): Promise<string> {
  const [usage] = await db
    .insert(quotaUsages)
    .values({ day: getQuotaDay(now), unitCount: 1 })
    .onConflictDoUpdate({
      target: quotaUsages.day,
      set: { unitCount: sql`${quotaUsages.unitCount} + 1` },
      setWhere: eq(quotaUsages.isExceeded, false),
    })
    .returning({ day: quotaUsages.day });
  if (!usage) throw new QuotaExceededError();
  return usage.day;
}

/**
 * Wraps `platform` so that each call is counted in the database. After the platform reports an
 * exceeded quota, no process calls it until the quota resets.
 */
export function meterQuota(
  { db, clock }: Context,
  platform: VideoPlatform,
  onUnitConsumed?: () => void,
): VideoPlatform {
  async function meterCall<Result>(call: () => Promise<Result>): Promise<Result> {
    const day = await consumeQuotaUnit(db, clock.now());
    onUnitConsumed?.();
    try {
      return await call();
    } catch (error) {
      if (error instanceof QuotaExceededError) {
        await db.update(quotaUsages).set({ isExceeded: true }).where(eq(quotaUsages.day, day));
      }
      throw error;
    }
  }

  return {
    dailyQuota: platform.dailyQuota,
    findChannelByHandle: (handle) => meterCall(() => platform.findChannelByHandle(handle)),
    getChannels: (channelIds) => meterCall(() => platform.getChannels(channelIds)),
    listUploads: (playlistId, token) => meterCall(() => platform.listUploads(playlistId, token)),
    getVideos: (videoIds) => meterCall(() => platform.getVideos(videoIds)),
  };
}
