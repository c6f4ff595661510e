import { and, eq, inArray, isNull } from "drizzle-orm";
import { uniqBy } from "es-toolkit";
import type { Queryable } from "../db/client.js";
import { offers, pricePoints } from "../db/schema/offers.js";
import { compareByStockAndPrice } from "../prices/lowest-price.js";
import { getOfferKey, hasSameBasis, type PriceBasis } from "../prices/price-basis.js";
import { storeProductPrices, type PricedProduct } from "../prices/product-prices.js";
import { insertRows } from "../db/bulk-rows.js";

/** The source supplies the currency and the reference size that the target lacks. */
function mergePriceBases(source: PriceBasis, target: PriceBasis): PriceBasis {
  const currency = target.currency ?? source.currency;
  const sourceSize = source.currency === currency ? source.referenceSize : null;
  return { currency, referenceSize: target.referenceSize ?? sourceSize };
}

async function movePricePoints(
  transaction: Queryable,
  sourceId: string,
  targetId: string,
  now: Date,
): Promise<void> {
  const isOfSource = eq(pricePoints.productId, sourceId);
  await transaction
    .update(pricePoints)
    .set({ endedAt: now })
    .where(and(isOfSource, isNull(pricePoints.endedAt)));
  await transaction.update(pricePoints).set({ productId: targetId }).where(isOfSource);
}

/**
 * Moves a product's offers, and its history when that is in the target's currency and size.
 * A retailer that offers both products in one size keeps the better offer.
 */
export async function moveOffers(
  transaction: Queryable,
  source: PricedProduct,
  target: PricedProduct,
  now: Date,
): Promise<void> {
  const basis = mergePriceBases(source, target);
  if (hasSameBasis(basis, source)) await movePricePoints(transaction, source.id, target.id, now);

  const allOffers = await transaction
    .delete(offers)
    .where(inArray(offers.productId, [source.id, target.id]))
    .returning();
  const mergedOffers = uniqBy(
    allOffers.sort(compareByStockAndPrice),
    (offer) => `${offer.retailer} ${getOfferKey(basis, offer)}`,
  ).map((offer) => ({ ...offer, productId: target.id }));
  await insertRows(transaction, offers, mergedOffers);
  await storeProductPrices(transaction, [{ product: target, basis, offers: mergedOffers }], now);
}
