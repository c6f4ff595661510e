import Big from "big.js";
import { groupBy, uniq } from "es-toolkit";
import { v7 as createUuid } from "uuid";
import type { priceHolds } from "../db/schema/offers.js";
import { MS_PER_DAY } from "../time.js";
import { compareByStockAndPrice, type OfferRow } from "./lowest-price.js";
import { getOfferKey, isComparable } from "./price-basis.js";
import type { PricedProduct } from "./product-prices.js";

const MIN_PLAUSIBLE_PRICE_RATIO = "0.3";
const HOLD_DURATION_MS = MS_PER_DAY;

type PriceHold = typeof priceHolds.$inferSelect;

/** One shade and size of a product, as a feed offers it. */
export interface Variant extends Pick<
  OfferRow,
  "url" | "price" | "currency" | "size" | "shade" | "isInStock"
> {
  isFullSize: boolean;
}

/** One retailer's check of one product, with what its previous check stored. */
interface PriceCheck {
  product: PricedProduct;
  retailer: string;
  isAffiliate: boolean;
  variants: Variant[];
  previousOffers: OfferRow[];
  previousHolds: PriceHold[];
  now: Date;
}

interface OfferPlan {
  checkedOffers: OfferRow[];
  /** Previous offers whose size the feed no longer lists. */
  missingOffers: OfferRow[];
  holds: PriceHold[];
}

export function isHoldActive(hold: PriceHold, now: Date): boolean {
  return now.getTime() - hold.firstSeenAt.getTime() < HOLD_DURATION_MS;
}

/** Another size or currency can be compared with its own previous price only. */
function isImplausible(variant: Variant, product: PricedProduct, previous?: OfferRow): boolean {
  const lowestPrice = isComparable(product, variant) ? product.lowestPrice : null;
  const thresholds = [lowestPrice, previous?.price].flatMap((price) => {
    return price ? Big(price).times(MIN_PLAUSIBLE_PRICE_RATIO) : [];
  });
  return thresholds.length > 0 && thresholds.every((threshold) => threshold.gt(variant.price));
}

function buildHold(
  { product, retailer, previousHolds, now }: PriceCheck,
  offerKey: string,
  price: string,
): PriceHold {
  const previous = previousHolds.find((hold) => hold.offerKey === offerKey && hold.price === price);
  return previous ?? { productId: product.id, retailer, offerKey, price, firstSeenAt: now };
}

/** Builds the offer of the cheapest shade in stock, or of the cheapest one when all are sold out. */
function buildOffer(check: PriceCheck, shades: Variant[], previous?: OfferRow): OfferRow | null {
  const [cheapest] = shades.toSorted(compareByStockAndPrice);
  if (!cheapest) return null;
  const { url, price, currency, size, isInStock } = cheapest;
  return {
    id: previous?.id ?? createUuid(),
    productId: check.product.id,
    retailer: check.retailer,
    isAffiliate: check.isAffiliate,
    url,
    price,
    currency,
    size,
    shade: shades.some((shade) => shade.price !== price) ? cheapest.shade : null,
    isInStock,
    checkedAt: check.now,
  };
}

/** Decides a retailer's offers of one product. An offer whose price is held stays as it was. */
export function planOffers(check: PriceCheck): OfferPlan {
  const { product, previousOffers, now } = check;
  const previousByKey = new Map(
    previousOffers.map((offer) => [getOfferKey(product, offer), offer]),
  );
  const missingOffers = new Set(previousOffers);
  const checkedOffers: OfferRow[] = [];
  const holds: PriceHold[] = [];

  const shadesByKey = groupBy(check.variants, (variant) => getOfferKey(product, variant));
  for (const [offerKey, shades] of Object.entries(shadesByKey)) {
    const previous = previousByKey.get(offerKey);
    if (previous) missingOffers.delete(previous);

    const implausibleShades = shades.filter((shade) => isImplausible(shade, product, previous));
    const implausiblePrices = uniq(implausibleShades.map((shade) => shade.price));
    const offerHolds = implausiblePrices.map((price) => buildHold(check, offerKey, price));
    const heldPrices = offerHolds
      .filter((hold) => isHoldActive(hold, now))
      .map((hold) => hold.price);
    holds.push(...offerHolds);

    const acceptedShades = shades.filter((shade) => !heldPrices.includes(shade.price));
    const offer = buildOffer(check, acceptedShades, previous);
    if (offer) checkedOffers.push(offer);
  }
  return { checkedOffers, missingOffers: [...missingOffers], holds };
}
