import Big from "big.js";
import type { offers } from "../db/schema/offers.js";
import type { products } from "../db/schema/products.js";
import { isOutdated } from "./freshness.js";
import { isComparable, type PriceBasis } from "./price-basis.js";

export type OfferRow = typeof offers.$inferSelect;

export type LowestPrice = Pick<
  typeof products.$inferSelect,
  "lowestPrice" | "priceStatus" | "priceCheckedAt"
>;

type StockAndPrice = Pick<OfferRow, "isInStock" | "price">;

/** Orders offers in stock before sold-out ones, then the cheapest first. */
export function compareByStockAndPrice(left: StockAndPrice, right: StockAndPrice): number {
  return Number(right.isInStock) - Number(left.isInStock) || Big(left.price).cmp(right.price);
}

/** Whether `offer` counts toward the lowest price, the history and alerts. */
export function isCurrentOffer(basis: PriceBasis, offer: OfferRow, now: Date): boolean {
  return isComparable(basis, offer) && offer.isInStock && !isOutdated(offer.checkedAt, now);
}

/** Returns the cheapest current offer's price or, without one, the last known price. */
export function computeLowestPrice(
  product: PriceBasis & LowestPrice,
  productOffers: OfferRow[],
  now: Date,
): LowestPrice {
  const candidates = productOffers
    .filter((offer) => isComparable(product, offer))
    .sort(compareByStockAndPrice);

  const current = candidates.find((offer) => isCurrentOffer(product, offer, now));
  if (current) {
    return {
      lowestPrice: current.price,
      priceStatus: "current",
      priceCheckedAt: current.checkedAt,
    };
  }

  const [lastKnown] = candidates;
  if (lastKnown) {
    const priceStatus = lastKnown.isInStock ? "outdated" : "sold_out";
    return { lowestPrice: lastKnown.price, priceStatus, priceCheckedAt: lastKnown.checkedAt };
  }

  const { lowestPrice, priceCheckedAt } = product;
  return { lowestPrice, priceStatus: lowestPrice === null ? null : "outdated", priceCheckedAt };
}
