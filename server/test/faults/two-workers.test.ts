import { expect, it, vi } from "vitest";
import { mentions } from "../../src/db/schema/mentions.js";
import { notifications } from "../../src/db/schema/notifications.js";
import { pricePoints } from "../../src/db/schema/offers.js";
import { runs } from "../../src/db/schema/runs.js";
import { listProductNames } from "../feeds/imports.js";
import { listMentions } from "../ingestion/support.js";
import { db } from "../support/context.js";
import { startWorker } from "../support/entry-points.js";
import { blockWrites, countBlockedProcesses, POLL_OPTIONS, queueJob } from "./support.js";
import { prepareDelivery, prepareIngestion, preparePriceCheck } from "./workloads.js";

/** Blocks writes to `table` until two workers are inside the job, and then lets both finish. */
async function runJobInTwoWorkers(jobName, table, environment) {
  const unblockWrites = await blockWrites(table);
  const workers = await Promise.all([
    startWorker({ ...environment, PGAPPNAME: "first" }),
    startWorker({ ...environment, PGAPPNAME: "second" }),
  ]);
  await vi.waitUntil(async () => {
    // Queued repeatedly, because the worker that is already blocked can take a run and skip it.
    await queueJob(jobName);
    return (await countBlockedProcesses()) === 2;
  }, POLL_OPTIONS);
  unblockWrites();
  await Promise.all(workers.map((worker) => worker.stop()));
}

async function listRunFailures() {
  const rows = await db.select().from(runs);
  return rows.flatMap(({ summary, error }) => summary?.failures ?? [error]);
}

it("stores each mention once", async () => {
  const environment = await prepareIngestion(3);

  await runJobInTwoWorkers("ingest_videos", mentions, environment);

  expect(await listRunFailures()).toEqual([]);
  expect((await listMentions()).map(({ videoId }) => videoId)).toEqual(["day-1", "day-2", "day-3"]);
});

it("creates a feed's new product and queues its alert once", async () => {
  await preparePriceCheck();

  await runJobInTwoWorkers("check_prices", pricePoints);

  expect(await listRunFailures()).toEqual([]);
  expect(await listProductNames()).toEqual(["Dew Serum", "Night Cream"]);
  expect(await db.$count(notifications)).toBe(1);
});

it("sends each alert once", async () => {
  const { environment, listPushes } = await prepareDelivery(3);

  await runJobInTwoWorkers("deliver_notifications", notifications, environment);

  const tokens = listPushes().map(({ token }) => token);
  expect(tokens.toSorted()).toEqual(["device-0", "device-1", "device-2"]);
});
