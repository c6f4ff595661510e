import type { Context } from "../context.js";
import { describeError, isDatabaseUnavailableError } from "../db/errors.js";
import { meterQuota } from "./quota.js";
import { QuotaExceededError, type VideoPlatform } from "./video-platform.js";

/** Leaves most of the pool's 10 connections to the worker's other jobs. */
export const INGESTION_CONCURRENCY = 4;

const RUN_COUNT_PER_DAY = 24;

const INITIAL_COUNTS = {
  polledCreatorCount: 0,
  newVideoCount: 0,
  deferredVideoCount: 0,
  updatedVideoCount: 0,
  removedVideoCount: 0,
  extractedVideoCount: 0,
  pendingVideoCount: 0,
  newMentionCount: 0,
  updatedMentionCount: 0,
  deletedMentionCount: 0,
  quotaUnitCount: 0,
};

export interface IngestionOptions {
  platform: VideoPlatform;
  captionsDirectory?: string;
  onProgress?: (message: string) => void;
}

/** The dependencies and the running totals that the steps of one ingestion share. */
export interface IngestionRun extends Context, IngestionOptions {
  counts: typeof INITIAL_COUNTS;
  failures: Set<string>;
}

export function createIngestionRun(context: Context, options: IngestionOptions): IngestionRun {
  const counts = { ...INITIAL_COUNTS };
  const platform = meterQuota(context, options.platform, () => counts.quotaUnitCount++);
  return { ...context, ...options, platform, counts, failures: new Set() };
}

/** Returns the units that one hourly run may spend of `quotaShare`, a fraction of the daily quota. */
export function getQuotaBudget(run: IngestionRun, quotaShare: number): number {
  return Math.ceil((run.platform.dailyQuota * quotaShare) / RUN_COUNT_PER_DAY);
}

/**
 * Records that the work on `subject` failed, so that the run can continue with other work.
 * Rethrows `error` when the database is unavailable, because all other work would fail too.
 */
export function recordFailure(run: IngestionRun, subject: string, error: unknown): void {
  if (isDatabaseUnavailableError(error)) throw error;
  // An exceeded quota fails every remaining request. Without a subject, it is listed once.
  const isQuotaError = error instanceof QuotaExceededError;
  const failure = isQuotaError ? error.message : `${subject}: ${describeError(error)}`;
  if (!run.failures.has(failure)) run.logger.warn({ error, subject }, "ingestion step failed");
  run.failures.add(failure);
}

/** Runs `operation`, and records its failure instead of throwing it. */
export async function isolateFailure(
  run: IngestionRun,
  subject: string,
  operation: () => Promise<void>,
): Promise<void> {
  try {
    await operation();
  } catch (error) {
    recordFailure(run, subject, error);
  }
}
