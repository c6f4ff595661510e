import { inArray } from "drizzle-orm";
import { range } from "es-toolkit";
import type { Context } from "../../src/context.js";
import { offers, priceHolds, pricePoints } from "../../src/db/schema/offers.js";
import { checkPrices } from "../../src/feeds/check-prices.js";
import { addFeed } from "../../src/feeds/feed-registry.js";
import { importFeed } from "../../src/feeds/import-feed.js";
import { MAX_OFFER_AGE_MS } from "../../src/prices/freshness.js";
import { MS_PER_DAY } from "../../src/time.js";
import { demoRetailers, type DemoRetailer } from "../demo-data.js";
import { assertRunSucceeded, createPastContext } from "./seed-support.js";

const HISTORY_DAY_COUNT = 90;
/** With a longer interval, offers would become outdated and leave gaps in the history. */
const IMPORT_INTERVAL_DAYS = MAX_OFFER_AGE_MS / MS_PER_DAY;

function getFeedUrl(standInUrl: string, retailer: DemoRetailer): string {
  return `${standInUrl}/feeds/${retailer.slug}.csv`;
}

function listRetailersWithFeed(daysAgo: number): DemoRetailer[] {
  return demoRetailers.filter(({ feedEndedDaysAgo = 0 }) => daysAgo >= feedEndedDaysAgo);
}

/** Builds the price history by importing each past feed at the time it was current. */
async function importPastFeeds(context: Context, standInUrl: string): Promise<void> {
  for (const daysAgo of range(HISTORY_DAY_COUNT, 0, -IMPORT_INTERVAL_DAYS)) {
    const pastContext = createPastContext(context, daysAgo);
    for (const retailer of listRetailersWithFeed(daysAgo)) {
      await importFeed(pastContext, {
        location: `${getFeedUrl(standInUrl, retailer)}?daysAgo=${daysAgo}`,
        retailer: retailer.name,
        isAffiliate: retailer.isAffiliate,
      });
    }
  }
}

/** Replaces the demo retailers' offers and history. Products keep their ids, and so their saves. */
export async function seedPrices(context: Context, standInUrl: string): Promise<void> {
  const retailerNames = demoRetailers.map(({ name }) => name);
  for (const table of [offers, pricePoints, priceHolds]) {
    await context.db.delete(table).where(inArray(table.retailer, retailerNames));
  }
  await importPastFeeds(context, standInUrl);

  for (const retailer of listRetailersWithFeed(0)) {
    const url = getFeedUrl(standInUrl, retailer);
    await addFeed(context.db, { url, retailer: retailer.name, isAffiliate: retailer.isAffiliate });
  }
  assertRunSucceeded(await checkPrices(context));
}
