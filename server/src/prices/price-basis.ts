/** A size label that is one measurement, e.g. "50 ml" or "1.7 fl oz", but not "2 x 50 ml". */
const MEASURED_SIZE_PATTERN = /^(?<amount>[\d.]+) (?<unit>ml|g|fl oz|oz)$/;

/** In milliliters or grams. Retailers write "oz" for both 29.57 ml and 28.35 g. */
const METRIC_AMOUNT_BY_UNIT: Record<string, number> = { ml: 1, g: 1, "fl oz": 29.57, oz: 29 };

/** Covers rounded conversions: one bottle is sold as "3.4 oz", "100 ml" and "101 ml". */
const SIZE_TOLERANCE = 0.05;

/** The currency and size in which a product's prices are compared. */
export interface PriceBasis {
  currency: string | null;
  referenceSize: string | null;
}

interface SizedOffer {
  currency: string | null;
  size: string | null;
}

export function getMetricAmount(size: string | null): number | null {
  const { amount, unit = "" } = MEASURED_SIZE_PATTERN.exec(size ?? "")?.groups ?? {};
  const factor = METRIC_AMOUNT_BY_UNIT[unit];
  return factor === undefined ? null : Number(amount) * factor;
}

export function isReferenceSize({ referenceSize }: PriceBasis, size: string | null): boolean {
  if (size === null || size.toLowerCase() === referenceSize?.toLowerCase()) return true;
  const amount = getMetricAmount(size);
  const referenceAmount = getMetricAmount(referenceSize);
  if (amount === null || referenceAmount === null) return false;
  return Math.abs(amount - referenceAmount) <= referenceAmount * SIZE_TOLERANCE;
}

export function isComparable(basis: PriceBasis, offer: SizedOffer): boolean {
  return offer.currency === basis.currency && isReferenceSize(basis, offer.size);
}

export function hasSameBasis(basis: PriceBasis, other: PriceBasis): boolean {
  return isComparable(basis, { currency: other.currency, size: other.referenceSize });
}

/** A retailer has one offer of a product per key, e.g. "USD" (the reference size) or "USD 10 ml". */
export function getOfferKey(basis: PriceBasis, { currency, size }: SizedOffer): string {
  return isReferenceSize(basis, size) ? `${currency}` : `${currency} ${size}`;
}
