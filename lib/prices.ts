import type { DailyPrice, ProductDetail } from "./api/generated";

interface PriceRange {
  low: number;
  high: number;
}

export function getPriceRange(history: DailyPrice[]): PriceRange {
  const prices = history.map(({ price }) => Number(price));
  return { low: Math.min(...prices), high: Math.max(...prices) };
}

/** True when the price can be paid now, is the lowest in the history, and has been higher. */
export function isAtHistoricLow(product: ProductDetail): boolean {
  if (product.priceStatus !== "current") return false;
  const { low, high } = getPriceRange(product.priceHistory);
  return low < high && Number(product.lowestPrice) <= low;
}
