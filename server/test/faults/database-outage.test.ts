import { sql } from "drizzle-orm";
import { range, uniq } from "es-toolkit";
import { describe, expect, it, onTestFinished } from "vitest";
import { connectDatabase } from "../../src/db/client.js";
import { isDatabaseUnavailableError } from "../../src/db/errors.js";
import { mentions } from "../../src/db/schema/mentions.js";
import { savedProducts } from "../../src/db/schema/saves.js";
import { users } from "../../src/db/schema/users.js";
import { createAuthHeaders } from "../support/api.js";
import { context, db } from "../support/context.js";
import { startApi, startWorker } from "../support/entry-points.js";
import { createProduct, createProUser } from "../support/factories.js";
import { startDatabaseProxy } from "./database-proxy.js";
import {
  blockWrites,
  countBlockedProcesses,
  POLL_OPTIONS,
  queueJob,
  waitUntilBlocked,
} from "./support.js";
import { prepareIngestion } from "./workloads.js";

const FAULTS = ["disconnect", "stall"];

describe("a transaction", () => {
  async function connectThroughProxy() {
    const proxy = await startDatabaseProxy();
    const timeouts = { connectionTimeoutMs: 1500, queryTimeoutMs: 1500 };
    const proxiedDb = await connectDatabase(proxy.url, context.logger, timeouts);
    onTestFinished(() => proxiedDb.$client.end());
    return { proxy, proxiedDb };
  }

  function runFailingTransaction(database) {
    return database
      .transaction((transaction) => transaction.execute(sql`select 1`))
      .catch((error) => error);
  }

  it.each(FAULTS)("frees its connection when BEGIN fails after a %s", async (fault) => {
    const { proxy, proxiedDb } = await connectThroughProxy();
    proxy[fault]();

    await runFailingTransaction(proxiedDb);

    expect(proxiedDb.$client.totalCount).toBe(0);
  });

  it.each(FAULTS)("reports an outage when it cannot connect after a %s", async (fault) => {
    const { proxy, proxiedDb } = await connectThroughProxy();
    const idleConnection = await proxiedDb.$client.connect();
    idleConnection.release(true);
    proxy[fault]();

    expect(await runFailingTransaction(proxiedDb)).toSatisfy(isDatabaseUnavailableError);
  });

  it("is not committed by the next transaction after its ROLLBACK times out", async () => {
    const { proxy, proxiedDb } = await connectThroughProxy();
    const abortedTransaction = proxiedDb.transaction(async (transaction) => {
      await transaction.insert(users).values({ email: "ada@example.com" });
      proxy.stall();
      transaction.rollback();
    });
    await expect(abortedTransaction).rejects.toSatisfy(isDatabaseUnavailableError);
    proxy.resume();

    expect(await proxiedDb.transaction((transaction) => transaction.$count(users))).toBe(0);
  });

  it("loses its locks when its client stops sending", async () => {
    const { proxy, proxiedDb } = await connectThroughProxy();
    const user = { email: "ada@example.com" };

    const abandonedTransaction = proxiedDb.transaction(async (transaction) => {
      await transaction.insert(users).values(user);
      proxy.stall();
      // Waits for the transaction's lock on the unique address.
      await db.insert(users).values(user);
    });

    await expect(abandonedTransaction).rejects.toSatisfy(isDatabaseUnavailableError);
    expect(await db.$count(users)).toBe(1);
  });
});

describe("the API", () => {
  async function startApiThroughProxy() {
    const proxy = await startDatabaseProxy();
    const { api } = await startApi({ DATABASE_URL: proxy.url, TRENDING_CACHE_TTL_MS: "0" });
    const headers = await createAuthHeaders(await createProUser());
    const { id } = await createProduct();
    const saveProduct = () => api.put(`/me/saved/${id}`).set(headers);

    /** Sends more reads and writes than the pool has connections. Returns the distinct statuses. */
    async function sendMixedRequests() {
      const requests = range(5).flatMap(() => [
        api.get("/health"),
        api.get("/products"),
        api.get(`/share/products/${id}`),
        api.post("/auth/passkey/sign-in/start"),
        saveProduct(),
      ]);
      return uniq((await Promise.all(requests)).map(({ status }) => status));
    }
    return { proxy, saveProduct, sendMixedRequests };
  }

  it.each(FAULTS)("replies 503 during a %s, and 200 afterwards", async (fault) => {
    const { proxy, sendMixedRequests } = await startApiThroughProxy();
    expect(await sendMixedRequests()).toEqual([200]);

    proxy[fault]();
    expect(await sendMixedRequests()).toEqual([503]);

    proxy.resume();
    await expect.poll(sendMixedRequests, POLL_OPTIONS).toEqual([200]);
  });

  it("replies 503 to a write whose connection closes inside its transaction", async () => {
    const { proxy, saveProduct } = await startApiThroughProxy();
    await blockWrites(savedProducts);

    const [response] = await Promise.all([
      saveProduct(),
      waitUntilBlocked().then(proxy.disconnect),
    ]);

    expect(response.status).toBe(503);
  });

  it("cancels a query that exceeds its timeout", async () => {
    const { saveProduct } = await startApiThroughProxy();
    await blockWrites(savedProducts);

    await saveProduct().expect(503);

    await expect.poll(countBlockedProcesses, POLL_OPTIONS).toBe(0);
  });
});

describe("the worker", () => {
  it("completes an ingestion that a disconnect interrupted, without a restart", async () => {
    const proxy = await startDatabaseProxy();
    const environment = await prepareIngestion(3);
    const unblockWrites = await blockWrites(mentions);
    const worker = await startWorker({ ...environment, DATABASE_URL: proxy.url });
    await queueJob("ingest_videos");
    await waitUntilBlocked();
    proxy.disconnect();
    await worker.waitForLine('"job":"ingest_videos","error"');
    unblockWrites();

    proxy.resume();
    await queueJob("ingest_videos");

    await worker.waitForLine('"job":"ingest_videos","result"');
    expect(await db.$count(mentions)).toBe(3);
  });
});
