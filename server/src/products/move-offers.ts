import { and, eq, inArray, isNull } from "drizzle-orm";
import { uniqBy } from "es-toolkit";
import type { Queryable } from "../db/client.js";
import { offers, pricePoints } from "../db/schema/offers.js";
import { compareByStockAndPrice } from "../prices/lowest-price.js";
import { getOfferKey, hasSameBasis } from "../prices/price-basis.js";
import { saveProductPrices, type PricedProduct } from "../prices/product-prices.js";
import { insertRows } from "./bulk-rows.js";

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
  const { currency, referenceSize } = target.currency === null ? source : target;
  const basis = { currency, referenceSize };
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
  await saveProductPrices(transaction, [{ product: target, basis, offers: mergedOffers }], now);
}
