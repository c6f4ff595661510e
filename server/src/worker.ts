import { billingConfigSchema } from "./billing/config.js";
import { createReceiptVerifier } from "./billing/create-receipt-verifier.js";
import { loadConfig } from "./config.js";
import { databaseConfigSchema, withDatabase } from "./db/client.js";
import { ingestionConfigSchema } from "./ingestion/config.js";
import { createYouTubeClient } from "./ingestion/youtube-client.js";
import { createJobs, startJobs } from "./jobs.js";
import { createLogger, logConfigSchema } from "./logger.js";
import { pushConfigSchema } from "./notifications/config.js";
import { createPushSender } from "./notifications/create-push-sender.js";
import { runMain, waitForShutdownSignal } from "./process.js";
import { systemClock } from "./time.js";

runMain(async () => {
  const config = loadConfig({
    database: databaseConfigSchema,
    log: logConfigSchema,
    ingestion: ingestionConfigSchema,
    push: pushConfigSchema,
    billing: billingConfigSchema,
  });
  const logger = createLogger(config.log);
  // graphile-worker 0.17 does not await the query that marks a job as completed. Without this
  // listener, a job that ends during a database outage terminates the process.
  process.on("unhandledRejection", (error) => logger.error({ error }, "unhandled rejection"));

  await withDatabase(config.database.url, logger, async (db) => {
    const context = { db, logger, clock: systemClock };
    const pushSender = createPushSender(context, config.push);
    const jobs = createJobs(context, {
      platform: createYouTubeClient(config.ingestion.youtube),
      captionsDirectory: config.ingestion.captionsDirectory,
      pushSender,
      receiptVerifier: createReceiptVerifier(context, config.billing),
    });
    const shutdownSignal = waitForShutdownSignal();
    const runner = await startJobs(context, jobs);
    logger.info("worker started");

    const signal = await Promise.race([shutdownSignal, runner.promise]);
    if (!signal) throw new Error("job runner stopped without a shutdown signal");
    logger.info({ signal }, "worker stopping");
    await runner.stop();
    pushSender.close();
  });
});
