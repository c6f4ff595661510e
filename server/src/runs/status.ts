import { and, desc, eq, gte, isNotNull, isNull, lt, or } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { feeds } from "../db/schema/offers.js";
import { runs } from "../db/schema/runs.js";
import { creatorIngestionStates } from "../db/schema/videos.js";
import { getQuotaUsage, type QuotaUsage } from "../ingestion/quota.js";
import { countOpenReports } from "../review/review-queue.js";
import { MS_PER_HOUR, subtractMilliseconds } from "../time.js";
import type { RunType } from "./record-run.js";

const LISTED_RUN_COUNT = 3;

/** Ingestion runs hourly. Prices are checked every 6 hours, and are promised at least daily. */
const OVERDUE_AFTER_HOURS: Record<RunType, number> = { ingestion: 3, price_check: 24 };

export type Run = typeof runs.$inferSelect;

/** Has no `url`, which is a secret. */
type StaleFeed = Pick<typeof feeds.$inferSelect, "retailer" | "checkedAt" | "lastError">;

export interface Status {
  /** Newest first. */
  ingestionRuns: Run[];
  priceCheckRuns: Run[];
  quota: QuotaUsage;
  staleFeeds: StaleFeed[];
  openReportCount: number;
  /** Empty when ingestion and prices are up to date. */
  overdueReasons: string[];
}

function getOverdueCutoff(type: RunType, now: Date): Date {
  return subtractMilliseconds(now, OVERDUE_AFTER_HOURS[type] * MS_PER_HOUR);
}

function listLatestRuns(db: Queryable, type: RunType): Promise<Run[]> {
  return db
    .select()
    .from(runs)
    .where(eq(runs.type, type))
    .orderBy(desc(runs.startedAt))
    .limit(LISTED_RUN_COUNT);
}

function listStaleFeeds(db: Queryable, now: Date): Promise<StaleFeed[]> {
  return db
    .select({ retailer: feeds.retailer, checkedAt: feeds.checkedAt, lastError: feeds.lastError })
    .from(feeds)
    .where(or(isNull(feeds.checkedAt), lt(feeds.checkedAt, getOverdueCutoff("price_check", now))))
    .orderBy(feeds.retailer);
}

async function hasRecentCompletedRun(db: Queryable, type: RunType, now: Date): Promise<boolean> {
  const isRecent = gte(runs.finishedAt, getOverdueCutoff(type, now));
  return (await db.$count(runs, and(eq(runs.type, type), isNull(runs.error), isRecent))) > 0;
}

/** A run also completes when every request fails, for example with a revoked API key. */
async function areAllPollsFailing(db: Queryable, now: Date): Promise<boolean> {
  const { pollAttemptedAt, pollSucceededAt } = creatorIngestionStates;
  const isRecentSuccess = gte(pollSucceededAt, getOverdueCutoff("ingestion", now));
  const attemptedCount = await db.$count(creatorIngestionStates, isNotNull(pollAttemptedAt));
  return attemptedCount > 0 && (await db.$count(creatorIngestionStates, isRecentSuccess)) === 0;
}

async function listOverdueReasons(
  db: Queryable,
  staleFeeds: StaleFeed[],
  now: Date,
): Promise<string[]> {
  const ingestionPeriod = `in the last ${OVERDUE_AFTER_HOURS.ingestion} hours`;
  const pricePeriod = `in the last ${OVERDUE_AFTER_HOURS.price_check} hours`;
  const reasons: string[] = [];
  if (!(await hasRecentCompletedRun(db, "ingestion", now))) {
    reasons.push(`no ingestion completed ${ingestionPeriod}`);
  } else if (await areAllPollsFailing(db, now)) {
    reasons.push(`no creator was polled successfully ${ingestionPeriod}`);
  }
  if (!(await hasRecentCompletedRun(db, "price_check", now))) {
    reasons.push(`no price check completed ${pricePeriod}`);
  }
  // A feed without an error is new, or is covered by the missing price check.
  for (const { retailer } of staleFeeds.filter((feed) => feed.lastError !== null)) {
    reasons.push(`the feed of ${retailer} was not read ${pricePeriod}`);
  }
  return reasons;
}

export async function getStatus(db: Queryable, now: Date): Promise<Status> {
  const staleFeeds = await listStaleFeeds(db, now);
  return {
    ingestionRuns: await listLatestRuns(db, "ingestion"),
    priceCheckRuns: await listLatestRuns(db, "price_check"),
    quota: await getQuotaUsage(db, now),
    staleFeeds,
    openReportCount: await countOpenReports(db),
    overdueReasons: await listOverdueReasons(db, staleFeeds, now),
  };
}
