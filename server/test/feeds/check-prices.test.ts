import express from "express";
import { describe, expect, it } from "vitest";
import { pricePoints } from "../../src/db/schema/offers.js";
import { runs } from "../../src/db/schema/runs.js";
import { checkPrices } from "../../src/feeds/check-prices.js";
import { addFeed, listFeeds, removeFeed } from "../../src/feeds/feed-registry.js";
import { MS_PER_HOUR } from "../../src/time.js";
import { clock, context, db } from "../support/context.js";
import { startLocalServer } from "../support/local-server.js";
import { createRecordingLogger } from "../support/recording-logger.js";
import { toCsv } from "./fixtures.js";
import { getOffers, getProduct, trackProduct } from "./imports.js";

/** Registers a feed whose server answers each request with `feed.reply`. */
async function serveFeed(reply, retailer = "Shop A") {
  const feed = { reply };
  const origin = await startLocalServer(
    express().use((request, response) => feed.reply(response, request)),
  );
  const url = `${origin.replace("//", "//user:secret@")}/apikey/secret/feed?key=secret`;
  await addFeed(db, { url, retailer, isAffiliate: false });
  return feed;
}

function replyWithRows(...rows) {
  return (response) => response.send(toCsv(rows));
}

function replyUnavailable(response) {
  response.sendStatus(503);
}

async function serveTrackedProduct(row) {
  const feed = await serveFeed(replyWithRows(row));
  await checkPrices(context);
  await trackProduct();
  return feed;
}

/** Runs the next scheduled check, and returns the number of alerts that it queued. */
async function runNextCheck(feed, reply) {
  feed.reply = reply;
  clock.advance(6 * MS_PER_HOUR);
  return (await checkPrices(context)).counts.queuedAlertCount;
}

describe("false price drops", () => {
  it("reads a thousands separator as no change", async () => {
    const feed = await serveTrackedProduct({ price: "1106.18 USD" });

    expect(await runNextCheck(feed, replyWithRows({ price: "1,106.18 USD" }))).toBe(0);
    expect((await getProduct()).lowestPrice).toBe("1106.18");
  });

  it("does not compare a smaller size", async () => {
    const fullSize = { size: "50 ml", price: "48.00 USD" };
    const feed = await serveTrackedProduct(fullSize);

    const reply = replyWithRows(fullSize, { size: "10 ml", price: "12.00 USD" });

    expect(await runNextCheck(feed, reply)).toBe(0);
    expect((await getProduct()).lowestPrice).toBe("48.00");
  });

  it("writes neither a price point nor a check time for a failed check", async () => {
    const feed = await serveTrackedProduct({});
    const before = [await getOffers(), await db.select().from(pricePoints)];

    expect(await runNextCheck(feed, replyUnavailable)).toBe(0);
    expect([await getOffers(), await db.select().from(pricePoints)]).toEqual(before);
    expect(await runNextCheck(feed, replyWithRows({}))).toBe(0);
  });

  it("ignores a passing price of 0.01 and alerts for the real drop after it", async () => {
    const feed = await serveTrackedProduct({ price: "20.00 USD" });

    expect(await runNextCheck(feed, replyWithRows({ price: "0.01 USD" }))).toBe(0);
    expect(await getOffers()).toMatchObject([{ price: "20.00" }]);
    expect(await runNextCheck(feed, replyWithRows({ price: "20.00 USD" }))).toBe(0);
    expect(await runNextCheck(feed, replyWithRows({ price: "18.00 USD" }))).toBe(1);
  });
});

describe("downloads", () => {
  it("reads the other feeds when one fails", async () => {
    await serveFeed(replyUnavailable, "Shop A");
    await serveFeed(replyWithRows({}), "Shop B");

    const { failures } = await checkPrices(context);

    expect(failures).toEqual([
      expect.stringMatching(/^Shop A: download from .* failed: HTTP 503$/),
    ]);
    expect(await getOffers()).toMatchObject([{ retailer: "Shop B" }]);
  });

  it("imports nothing when the connection closes between two rows", async () => {
    await serveFeed((response) => response.write(toCsv([{}]), () => response.destroy()));

    expect((await checkPrices(context)).failures).toHaveLength(1);
    expect(await getProduct()).toBeUndefined();
  });

  it("sends the URL's credentials with Basic authentication", async () => {
    let authorization;
    await serveFeed((response, request) => {
      authorization = request.get("authorization");
      response.send(toCsv([{}]));
    });

    await checkPrices(context);

    expect(authorization).toBe("Basic dXNlcjpzZWNyZXQ=");
  });

  it.each([
    ["an error status", replyUnavailable],
    ["a closed connection", (response) => response.destroy()],
    ["a redirect loop", (response, request) => response.redirect(request.url)],
    [
      "a reply that quotes the URL",
      (response, request) => response.send(`bad key: ${request.url}`),
    ],
  ])("keeps the URL's key out of logs, progress and history after %s", async (_case, reply) => {
    const { lines, logger } = createRecordingLogger();
    await serveFeed(reply);

    await checkPrices({ ...context, logger }, (message) => lines.push(message));

    const [{ lastError }] = await listFeeds(db);
    expect(lastError).not.toBeNull();
    expect(JSON.stringify([lines, lastError, await db.select().from(runs)])).not.toContain(
      "secret",
    );
  });

  it("clears a feed's error after a successful check", async () => {
    const feed = await serveFeed(replyUnavailable);
    await checkPrices(context);

    await runNextCheck(feed, replyWithRows({}));

    expect(await listFeeds(db)).toMatchObject([{ checkedAt: clock.now(), lastError: null }]);
  });
});

describe("registry", () => {
  const settings = { retailer: "Shop A", isAffiliate: false };

  it("replaces the URL of a retailer that is added again", async () => {
    await addFeed(db, { ...settings, url: "https://shop.example/old" });
    await addFeed(db, { ...settings, url: "https://shop.example/new" });

    expect(await listFeeds(db)).toMatchObject([{ url: "https://shop.example/new" }]);
  });

  it("refuses a location that is not an http(s) URL", async () => {
    await expect(addFeed(db, { ...settings, url: "feed.csv" })).rejects.toThrow("http(s) URL");
  });

  it("withdraws the offers of a removed feed", async () => {
    await serveTrackedProduct({});

    await removeFeed(db, "Shop A", clock.now());

    expect(await getOffers()).toEqual([]);
    expect((await getProduct()).priceStatus).toBe("outdated");
  });

  it("refuses to remove an unknown retailer", async () => {
    await expect(removeFeed(db, "Shop Z", clock.now())).rejects.toThrow('"Shop Z" has no feed');
  });
});
