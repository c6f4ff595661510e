import { and, eq, gt, isNull, lt, or, sql } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import { chunk, groupBy, isEqual } from "es-toolkit";
import { v7 as createUuid } from "uuid";
import type { Queryable } from "../db/client.js";
import { offers, pricePoints } from "../db/schema/offers.js";
import { products } from "../db/schema/products.js";
import { insertRows, isAnyOf, preferIndexScans, toBatchRelation } from "../db/bulk-rows.js";
import { lockCatalog } from "../products/catalog-lock.js";
import { subtractMilliseconds } from "../time.js";
import { computePriceDropPercent, getWindowStart, PRICE_DROP_DAY_COUNT } from "./daily-prices.js";
import { MAX_OFFER_AGE_MS } from "./freshness.js";
import { listPricePoints, type PricePoint } from "./history.js";
import { computeLowestPrice, isCurrentOffer, type OfferRow } from "./lowest-price.js";
import type { PriceBasis } from "./price-basis.js";

const REFRESH_BATCH_SIZE = 1000;

const priceColumns = {
  id: products.id,
  currency: products.currency,
  referenceSize: products.referenceSize,
  lowestPrice: products.lowestPrice,
  priceStatus: products.priceStatus,
  priceCheckedAt: products.priceCheckedAt,
  priceDropPercent: products.priceDropPercent,
};

export type PricedProduct = Pick<typeof products.$inferSelect, keyof typeof priceColumns>;

interface ProductOffers {
  /** The product as it is stored. */
  product: PricedProduct;
  /** Replaces the stored currency and reference size. */
  basis?: PriceBasis;
  offers: OfferRow[];
}

interface PriceUpdate {
  /** Null when the product's columns are up to date. */
  changedProduct: PricedProduct | null;
  newPoints: PricePoint[];
  endedPointIds: string[];
}

function hasSamePrice(point: PricePoint, offer: OfferRow): boolean {
  return point.retailer === offer.retailer && point.price === offer.price;
}

function planPriceUpdate(entry: ProductOffers, points: PricePoint[], now: Date): PriceUpdate {
  const product = { ...entry.product, ...entry.basis };
  const currentOffers = entry.offers.filter((offer) => isCurrentOffer(product, offer, now));
  const openPoints = points.filter((point) => point.endedAt === null);
  const endedPointIds = openPoints
    .filter((point) => !currentOffers.some((offer) => hasSamePrice(point, offer)))
    .map((point) => point.id);
  const newPoints = currentOffers
    .filter((offer) => !openPoints.some((point) => hasSamePrice(point, offer)))
    .map(({ productId, retailer, price }) => {
      return { id: createUuid(), productId, retailer, price, at: now, endedAt: null };
    });

  const lowest = computeLowestPrice(product, entry.offers, now);
  const priceDropPercent =
    lowest.priceStatus === "current" && lowest.lowestPrice !== null
      ? computePriceDropPercent(lowest.lowestPrice, [...points, ...newPoints], now)
      : 0;
  const updatedProduct = { ...product, ...lowest, priceDropPercent };
  const changedProduct = isEqual(updatedProduct, entry.product) ? null : updatedProduct;
  return { changedProduct, newPoints, endedPointIds };
}

export async function loadProductOffers(
  db: Queryable,
  productIds: string[],
): Promise<ProductOffers[]> {
  const productRows = await db
    .select(priceColumns)
    .from(products)
    .where(isAnyOf(products.id, productIds));
  const offerRows = await db
    .select()
    .from(offers)
    .where(isAnyOf(offers.productId, productIds))
    .orderBy(offers.retailer);
  const offersByProductId = groupBy(offerRows, (offer) => offer.productId);
  return productRows.map((product) => ({ product, offers: offersByProductId[product.id] ?? [] }));
}

/**
 * Derives each product's price points and price columns from its offers, and stores them.
 * `transaction` must hold the catalog lock.
 */
export async function storeProductPrices(
  transaction: Queryable,
  entries: ProductOffers[],
  now: Date,
): Promise<void> {
  const productIds = entries.map(({ product }) => product.id);
  const windowStart = getWindowStart(now, PRICE_DROP_DAY_COUNT);
  const points = await listPricePoints(transaction, productIds, windowStart);
  const pointsByProductId = groupBy(points, (point) => point.productId);
  const updates = entries.map((entry) => {
    return planPriceUpdate(entry, pointsByProductId[entry.product.id] ?? [], now);
  });

  const endedPointIds = updates.flatMap((update) => update.endedPointIds);
  const newPoints = updates.flatMap((update) => update.newPoints);
  const changedProducts = updates.flatMap((update) => update.changedProduct ?? []);
  await transaction
    .update(pricePoints)
    .set({ endedAt: now })
    .where(isAnyOf(pricePoints.id, endedPointIds));
  await insertRows(transaction, pricePoints, newPoints);
  await transaction
    .update(products)
    .set({
      currency: sql`batch."currency"`,
      referenceSize: sql`batch."referenceSize"`,
      lowestPrice: sql`batch."lowestPrice"`,
      priceStatus: sql`batch."priceStatus"`,
      priceCheckedAt: sql`batch."priceCheckedAt"`,
      priceDropPercent: sql`batch."priceDropPercent"`,
    })
    .from(toBatchRelation(priceColumns, changedProducts))
    .where(eq(products.id, sql`batch."id"`));
}

/** Lists the products that have a price drop, or a current price from an offer that is now outdated. */
async function listExpiringProductIds(db: Queryable, now: Date): Promise<string[]> {
  const oldestCheckTime = subtractMilliseconds(now, MAX_OFFER_AGE_MS);
  const hasExpiredPrice = and(
    eq(products.priceStatus, "current"),
    lt(products.priceCheckedAt, oldestCheckTime),
  );
  const isPointOfOffer = and(
    eq(pricePoints.productId, offers.productId),
    eq(pricePoints.retailer, offers.retailer),
  );
  const rows = await union(
    db
      .select({ id: products.id })
      .from(products)
      .where(or(hasExpiredPrice, gt(products.priceDropPercent, 0))),
    db
      .select({ id: offers.productId })
      .from(offers)
      .innerJoin(pricePoints, isPointOfOffer)
      .where(and(isNull(pricePoints.endedAt), lt(offers.checkedAt, oldestCheckTime))),
  );
  return rows.map((row) => row.id);
}

/** Applies the passing of time: offers become outdated, and old prices leave the 30-day window. */
export async function refreshProductPrices(db: Queryable, now: Date): Promise<void> {
  for (const productIds of chunk(await listExpiringProductIds(db, now), REFRESH_BATCH_SIZE)) {
    await db.transaction(async (transaction) => {
      await lockCatalog(transaction);
      await preferIndexScans(transaction);
      await storeProductPrices(transaction, await loadProductOffers(transaction, productIds), now);
    });
  }
}
