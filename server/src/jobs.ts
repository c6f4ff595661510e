import {
  Logger as RunnerLogger,
  parseCronItems,
  run,
  type CronItem,
  type Runner,
  type Task,
} from "graphile-worker";
import { deleteExpiredAuthRows } from "./auth/cleanup.js";
import type { ReceiptVerifier } from "./billing/receipt-verifier.js";
import { recheckSubscriptions } from "./billing/recheck-subscriptions.js";
import { refreshCatalog } from "./catalog/refresh-catalog.js";
import type { Context } from "./context.js";
import { checkPrices } from "./feeds/check-prices.js";
import { ingestVideos } from "./ingestion/ingest-videos.js";
import type { VideoPlatform } from "./ingestion/video-platform.js";
import type { Logger } from "./logger.js";
import { deleteOldNotifications } from "./notifications/cleanup.js";
import { deliverNotifications } from "./notifications/deliver-notifications.js";
import { queuePostAlerts } from "./notifications/post-alerts.js";
import { queuePriceAlerts } from "./notifications/price-alerts.js";
import type { PushSender } from "./notifications/push-sender.js";
import { refreshProductPrices } from "./prices/product-prices.js";
import { deleteExpiredRemovals } from "./saves/cleanup.js";
import { MS_PER_HOUR } from "./time.js";

/** A worker that starts within this period after a missed run makes up for that run. */
const BACKFILL_PERIOD_MS = MS_PER_HOUR;

export interface JobDependencies {
  platform: VideoPlatform;
  captionsDirectory?: string;
  pushSender: PushSender;
  receiptVerifier: ReceiptVerifier;
}

interface Job {
  name: string;
  /** A cron expression, in UTC. */
  schedule: string;
  run: () => Promise<unknown>;
}

/** Applies what changes with time alone: the Trending window, offer ages and alert intervals. */
async function refreshDerivedData({ db, clock }: Context): Promise<void> {
  await refreshProductPrices(db, clock.now());
  await refreshCatalog(db, clock.now());
  await queuePriceAlerts(db, clock.now());
  await queuePostAlerts(db, clock.now());
}

async function deleteExpiredRows({ db, clock }: Context): Promise<void> {
  await deleteExpiredAuthRows(db, clock.now());
  await deleteExpiredRemovals(db, clock.now());
  await deleteOldNotifications(db, clock.now());
}

export function createJobs(context: Context, dependencies: JobDependencies): Job[] {
  const { platform, captionsDirectory, pushSender, receiptVerifier } = dependencies;
  return [
    {
      name: "deliver_notifications",
      schedule: "* * * * *",
      run: () => deliverNotifications(context, pushSender),
    },
    {
      name: "refresh_derived_data",
      schedule: "*/10 * * * *",
      run: () => refreshDerivedData(context),
    },
    {
      name: "ingest_videos",
      schedule: "5 * * * *",
      run: () => ingestVideos(context, { platform, captionsDirectory }),
    },
    {
      name: "check_prices",
      schedule: "25 */6 * * *",
      run: () => checkPrices(context),
    },
    {
      name: "recheck_subscriptions",
      schedule: "45 * * * *",
      run: () => recheckSubscriptions(context, receiptVerifier),
    },
    {
      name: "delete_expired_rows",
      schedule: "55 * * * *",
      run: () => deleteExpiredRows(context),
    },
  ];
}

/**
 * The job key keeps waiting runs from piling up. There is no queue name, because a killed worker
 * would keep that queue locked for four hours.
 */
function toCronItem({ name, schedule }: Job): CronItem {
  const options = { jobKey: name, maxAttempts: 1, backfillPeriod: BACKFILL_PERIOD_MS };
  return { task: name, match: schedule, options };
}

/** Skips a run while the previous one is in progress, so that a slow job delays no other. */
function createTask(job: Job, logger: Logger): Task {
  let isRunning = false;
  return async () => {
    if (isRunning) return logger.warn({ job: job.name }, "job skipped: previous run in progress");
    isRunning = true;
    try {
      logger.info({ job: job.name, result: await job.run() }, "job completed");
    } catch (error) {
      // Not rethrown: the next run is the retry, and graphile-worker would log query parameters.
      logger.error({ job: job.name, error }, "job failed");
    } finally {
      isRunning = false;
    }
  };
}

function createRunnerLogger(logger: Logger): RunnerLogger {
  const levels = { error: "error", warning: "warn", info: "debug", debug: "debug" } as const;
  return new RunnerLogger(() => (level, message) => logger[levels[level]](message));
}

/** Runs `jobs` on their schedules. Among several worker processes, one takes each run. */
export function startJobs({ db, logger }: Context, jobs: Job[]): Promise<Runner> {
  return run({
    pgPool: db.$client,
    concurrency: jobs.length,
    noHandleSignals: true,
    logger: createRunnerLogger(logger),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job, logger)])),
    parsedCronItems: parseCronItems(jobs.map(toCronItem)),
  });
}
