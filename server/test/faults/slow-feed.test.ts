import { EventEmitter, once } from "node:events";
import { expect, it, onTestFinished, vi } from "vitest";
import { importFeed } from "../../src/feeds/import-feed.js";
import { readFeed } from "../../src/feeds/read-feed.js";
import { MS_PER_MINUTE } from "../../src/time.js";
import { toCsv } from "../feeds/fixtures.js";
import { getProduct, importPrice } from "../feeds/imports.js";
import { clock, context } from "../support/context.js";
import { startLocalServer } from "../support/local-server.js";
import { countBlockedProcesses, POLL_OPTIONS } from "./support.js";

/** Starts a server that leaves its first response to the test. */
async function startSlowServer() {
  const events = new EventEmitter();
  const url = await startLocalServer((_request, response) => events.emit("response", response));
  return { url, pendingResponse: once(events, "response").then(([response]) => response) };
}

function useFakeTimeouts() {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => vi.useRealTimers());
}

it("keeps the later price when a slow import overlaps another of the same retailer", async () => {
  const { url, pendingResponse } = await startSlowServer();
  const slowImport = importFeed(context, { location: url, retailer: "Shop A", isAffiliate: false });
  const response = await pendingResponse;
  clock.advance(MS_PER_MINUTE);
  let hasLaterImportEnded = false;
  const laterImport = importPrice("20.00", "Shop A").then(() => (hasLaterImportEnded = true));
  await vi.waitUntil(() => hasLaterImportEnded || countBlockedProcesses(), POLL_OPTIONS);

  response.end(toCsv([{ price: "18.00 USD" }]));
  await Promise.all([slowImport, laterImport]);

  expect((await getProduct()).lowestPrice).toBe("20.00");
});

it("abandons a feed that sends no response for 2 minutes", async () => {
  const { url, pendingResponse } = await startSlowServer();
  useFakeTimeouts();
  const firstRow = readFeed(url).next();
  await pendingResponse;

  vi.advanceTimersByTime(2 * MS_PER_MINUTE);

  await expect(firstRow).rejects.toThrow("failed: TimeoutError");
});

it("abandons a feed whose body has not ended after 30 minutes", async () => {
  const { url, pendingResponse } = await startSlowServer();
  useFakeTimeouts();
  const rows = readFeed(url);
  const firstRow = rows.next();
  // The reader yields no row before it has the 64 kB from which it detects the format.
  (await pendingResponse).write(`${toCsv([{ description: "a".repeat(70_000) }])}Night Cream,Acme`);
  await firstRow;
  const secondRow = rows.next();

  vi.advanceTimersByTime(30 * MS_PER_MINUTE);

  await expect(secondRow).rejects.toThrow("reading the feed exceeded 30 minutes");
});
