import { expect, it, vi } from "vitest";
import { mentions } from "../../src/db/schema/mentions.js";
import { notifications } from "../../src/db/schema/notifications.js";
import { pricePoints } from "../../src/db/schema/offers.js";
import { MS_PER_MINUTE } from "../../src/time.js";
import { getOffers, listProductNames } from "../feeds/imports.js";
import { listMentions } from "../ingestion/support.js";
import { listNotificationStatuses, runAlertCycle } from "../notifications/fixtures.js";
import { clock, db } from "../support/context.js";
import { startWorker } from "../support/entry-points.js";
import { blockWrites, POLL_OPTIONS, queueJob, waitUntilBlocked } from "./support.js";
import { prepareDelivery, prepareIngestion, preparePriceCheck } from "./workloads.js";

async function killWorkerAtWrite(jobName, table, environment) {
  const unblockWrites = await blockWrites(table);
  const worker = await startWorker(environment);
  await queueJob(jobName);
  await waitUntilBlocked();
  await worker.stop("SIGKILL");
  unblockWrites();
}

async function runJobInNewWorker(jobName, environment) {
  const worker = await startWorker(environment);
  await queueJob(jobName);
  await worker.waitForLine(`"job":"${jobName}","result"`);
}

it("stores each mention once after a kill during extraction", async () => {
  const environment = await prepareIngestion(3);
  await killWorkerAtWrite("ingest_videos", mentions, environment);

  await runJobInNewWorker("ingest_videos", environment);

  expect((await listMentions()).map(({ videoId }) => videoId)).toEqual(["day-1", "day-2", "day-3"]);
});

it("leaves the catalog unchanged after a kill during a feed import", async () => {
  await preparePriceCheck();

  await killWorkerAtWrite("check_prices", pricePoints);

  expect(await listProductNames()).toEqual(["Dew Serum"]);
  expect(await getOffers()).toMatchObject([{ price: "20.00" }]);
});

it("imports the feed and queues its alert once after a kill during the import", async () => {
  await preparePriceCheck();
  await killWorkerAtWrite("check_prices", pricePoints);

  await runJobInNewWorker("check_prices");

  expect(await listProductNames()).toEqual(["Dew Serum", "Night Cream"]);
  expect(await getOffers()).toMatchObject([{ price: "18.00" }]);
  expect(await db.$count(notifications)).toBe(1);
});

it("sends every alert, with its first collapse id, after a kill during delivery", async () => {
  const withholdReply = () => {};
  const { environment, listPushes } = await prepareDelivery(3, [withholdReply]);
  const worker = await startWorker(environment);
  await queueJob("deliver_notifications");
  await vi.waitUntil(() => listPushes().length > 0, POLL_OPTIONS);
  await worker.stop("SIGKILL");
  clock.advance(10 * MS_PER_MINUTE);

  const pushes = await runAlertCycle();

  expect(pushes.map(({ token, id }) => ({ token, id }))).toEqual(
    expect.arrayContaining(listPushes()),
  );
  expect(await listNotificationStatuses()).toEqual(["sent", "sent", "sent"]);
});
