import { eq } from "drizzle-orm";
import { sumBy } from "es-toolkit";
import { refreshCatalog } from "../catalog/refresh-catalog.js";
import type { Context } from "../context.js";
import { describeError } from "../db/errors.js";
import { feeds } from "../db/schema/offers.js";
import type { RunSummary } from "../db/schema/runs.js";
import { queuePriceAlerts } from "../notifications/price-alerts.js";
import { refreshProductPrices } from "../prices/product-prices.js";
import { recordRun } from "../runs/record-run.js";
import { listFeeds, type Feed } from "./feed-registry.js";
import { importFeed } from "./import-feed.js";
import { countSkippedRows, formatImportSummary, type ImportSummary } from "./import-summary.js";

type ProgressListener = (message: string) => void;

async function checkFeed(
  context: Context,
  feed: Feed,
  onProgress?: ProgressListener,
): Promise<ImportSummary> {
  const { retailer, isAffiliate, url: location } = feed;
  const currency = feed.currency ?? undefined;
  onProgress?.(`${retailer}: reading the feed`);
  const options = { location, retailer, isAffiliate, currency, onProgress };
  const summary = await importFeed(context, options);
  for (const line of formatImportSummary(summary)) onProgress?.(`${retailer}: ${line}`);
  if (summary.currencies.length === 0) throw new Error("the feed has no offer of a beauty product");

  context.logger.info({ retailer, summary }, "feed imported");
  const success = { checkedAt: context.clock.now(), lastError: null };
  await context.db.update(feeds).set(success).where(eq(feeds.retailer, retailer));
  return summary;
}

/** Imports every registered feed and queues price alerts. A failing feed stops no other. */
export function checkPrices(context: Context, onProgress?: ProgressListener): Promise<RunSummary> {
  const { db, logger, clock } = context;
  return recordRun(context, "price_check", async () => {
    const summaries: ImportSummary[] = [];
    const failures: string[] = [];
    for (const feed of await listFeeds(db)) {
      try {
        summaries.push(await checkFeed(context, feed, onProgress));
      } catch (error) {
        logger.error({ error, retailer: feed.retailer }, "feed import failed");
        const lastError = describeError(error);
        failures.push(`${feed.retailer}: ${lastError}`);
        await db.update(feeds).set({ lastError }).where(eq(feeds.retailer, feed.retailer));
      }
    }

    await refreshProductPrices(db, clock.now());
    await refreshCatalog(db, clock.now());
    const counts = {
      feedCount: summaries.length,
      newProductCount: sumBy(summaries, (summary) => summary.createdCount),
      offerCount: sumBy(summaries, (summary) => summary.offerCount),
      withdrawnOfferCount: sumBy(summaries, (summary) => summary.withdrawnCount),
      heldPriceCount: sumBy(summaries, (summary) => summary.heldCount),
      skippedRowCount: sumBy(summaries, countSkippedRows),
      queuedAlertCount: await queuePriceAlerts(db, clock.now()),
    };
    return { counts, failures };
  });
}
