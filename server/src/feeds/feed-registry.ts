import { eq } from "drizzle-orm";
import { chunk, uniq } from "es-toolkit";
import type { Queryable } from "../db/client.js";
import { feeds, offers, priceHolds } from "../db/schema/offers.js";
import { loadProductOffers, storeProductPrices } from "../prices/product-prices.js";
import { lockCatalog } from "../products/catalog-lock.js";
import { parseFeedSettings, type FeedSettings } from "./feed-settings.js";
import { parseHttpUrl } from "./http-url.js";

const UPDATE_BATCH_SIZE = 1000;

export type Feed = typeof feeds.$inferSelect;

/** Registers the feed that price checks read for a retailer, in place of any earlier one. */
export async function addFeed(db: Queryable, feed: FeedSettings & { url: string }): Promise<void> {
  const { retailer, isAffiliate, currency = null } = parseFeedSettings(feed);
  const url = parseHttpUrl(feed.url)?.href;
  // The value is not quoted, because it may hold an API key.
  if (!url) throw new Error("url must be an http(s) URL; use `feeds import` for a file");
  await db
    .insert(feeds)
    .values({ retailer, url, isAffiliate, currency })
    .onConflictDoUpdate({
      target: feeds.retailer,
      set: { url, isAffiliate, currency, lastError: null },
    });
}

export function listFeeds(db: Queryable): Promise<Feed[]> {
  return db.select().from(feeds).orderBy(feeds.retailer);
}

/** Deletes a retailer's feed and withdraws its offers. Returns the number of those offers. */
export function removeFeed(db: Queryable, retailer: string, now: Date): Promise<number> {
  return db.transaction(async (transaction) => {
    await lockCatalog(transaction);
    const { rowCount: feedCount } = await transaction
      .delete(feeds)
      .where(eq(feeds.retailer, retailer));
    const withdrawnOffers = await transaction
      .delete(offers)
      .where(eq(offers.retailer, retailer))
      .returning({ productId: offers.productId });
    if (feedCount === 0 && withdrawnOffers.length === 0) {
      throw new Error(`retailer "${retailer}" has no feed and no offers`);
    }

    await transaction.delete(priceHolds).where(eq(priceHolds.retailer, retailer));
    const productIds = uniq(withdrawnOffers.map((offer) => offer.productId));
    for (const batch of chunk(productIds, UPDATE_BATCH_SIZE)) {
      await storeProductPrices(transaction, await loadProductOffers(transaction, batch), now);
    }
    return withdrawnOffers.length;
  });
}
