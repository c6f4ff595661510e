import { refreshCatalog } from "../catalog/refresh-catalog.js";
import type { Context } from "../context.js";
import type { RunSummary } from "../db/schema/runs.js";
import { queuePostAlerts } from "../notifications/post-alerts.js";
import { recordRun } from "../runs/record-run.js";
import { extractPendingVideos } from "./extract-videos.js";
import { withIngestionLock } from "./ingestion-lock.js";
import { createIngestionRun, type IngestionOptions } from "./ingestion-run.js";
import { pollCreators } from "./poll-creators.js";
import { refreshVideos } from "./refresh-videos.js";

/** Each step finds its work in the database, so the next run completes an interrupted one. */
async function runIngestionSteps(context: Context, options: IngestionOptions): Promise<RunSummary> {
  const run = createIngestionRun(context, options);
  await refreshVideos(run);
  await pollCreators(run);
  await extractPendingVideos(run);
  run.onProgress?.("Ranking products");
  await refreshCatalog(run.db, run.clock.now());
  const queuedAlertCount = await queuePostAlerts(run.db, run.clock.now());
  return { counts: { ...run.counts, queuedAlertCount }, failures: [...run.failures] };
}

/** Fetches and extracts videos, ranks products and queues post alerts. It does not deliver them. */
export function ingestVideos(context: Context, options: IngestionOptions): Promise<RunSummary> {
  return withIngestionLock(
    context.db,
    () => recordRun(context, "ingestion", () => runIngestionSteps(context, options)),
    () => options.onProgress?.("Waiting for another ingestion to finish"),
  );
}
