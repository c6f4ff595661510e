import { eq } from "drizzle-orm";
import type { Offer } from "../catalog/schemas.js";
import type { Queryable } from "../db/client.js";
import { offers } from "../db/schema/offers.js";
import { products } from "../db/schema/products.js";
import { isOutdated } from "./freshness.js";
import { compareByStockAndPrice, isCurrentOffer } from "./lowest-price.js";
import { isReferenceSize } from "./price-basis.js";

const MAX_OFFER_COUNT = 30;

/** Lists a product's current offers from the cheapest, then those that carry a label. */
export async function listOffers(db: Queryable, productId: string, now: Date): Promise<Offer[]> {
  const rows = await db
    .select({
      offer: offers,
      basis: { currency: products.currency, referenceSize: products.referenceSize },
    })
    .from(offers)
    .innerJoin(products, eq(products.id, offers.productId))
    .where(eq(offers.productId, productId))
    .orderBy(offers.retailer, offers.currency, offers.size);

  return rows
    .map((row) => ({ ...row, isCurrent: isCurrentOffer(row.basis, row.offer, now) }))
    .sort((left, right) => {
      const currentFirst = Number(right.isCurrent) - Number(left.isCurrent);
      return currentFirst || compareByStockAndPrice(left.offer, right.offer);
    })
    .slice(0, MAX_OFFER_COUNT)
    .map(({ offer, basis, isCurrent }, index) => ({
      ...offer,
      size: isReferenceSize(basis, offer.size) ? null : offer.size,
      isOutdated: isOutdated(offer.checkedAt, now),
      isLowest: isCurrent && index === 0,
    }));
}
