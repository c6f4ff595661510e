import Big from "big.js";
import type { DailyPrice } from "../catalog/schemas.js";
import type { pricePoints } from "../db/schema/offers.js";
import { MS_PER_DAY } from "../time.js";

export const PRICE_DROP_DAY_COUNT = 30;

type PricePeriod = Pick<typeof pricePoints.$inferSelect, "price" | "at" | "endedAt">;

/** Returns the start of a window of `dayCount` UTC days whose last day contains `now`. */
export function getWindowStart(now: Date, dayCount: number): Date {
  return new Date((Math.floor(now.getTime() / MS_PER_DAY) - dayCount + 1) * MS_PER_DAY);
}

/** Returns the lowest price of each day in the window, or null for a day without a price. */
function findLowestPrices(periods: PricePeriod[], now: Date, dayCount: number): (Big | null)[] {
  const startMs = getWindowStart(now, dayCount).getTime();
  const getDayOffset = (date: Date): number => (date.getTime() - startMs) / MS_PER_DAY;
  const lowestPrices = new Array<Big | null>(dayCount).fill(null);

  for (const period of periods) {
    const price = Big(period.price);
    const startIndex = Math.max(0, Math.floor(getDayOffset(period.at)));
    const endOffset = period.endedAt ? Math.min(dayCount, getDayOffset(period.endedAt)) : dayCount;
    for (let dayIndex = startIndex; dayIndex < endOffset; dayIndex++) {
      const lowestPrice = lowestPrices[dayIndex];
      if (!lowestPrice || price.lt(lowestPrice)) lowestPrices[dayIndex] = price;
    }
  }
  return lowestPrices;
}

/** Returns the lowest price of each of the last `dayCount` UTC days that had one, oldest first. */
export function computeDailyPrices(
  periods: PricePeriod[],
  now: Date,
  dayCount: number,
): DailyPrice[] {
  const startMs = getWindowStart(now, dayCount).getTime();
  return findLowestPrices(periods, now, dayCount).flatMap((price, dayIndex) => {
    if (!price) return [];
    const date = new Date(startMs + dayIndex * MS_PER_DAY).toISOString().slice(0, 10);
    return { date, price: price.toFixed(2) };
  });
}

/** Returns the percentage by which `price` is below the highest daily lowest price of 30 days. */
export function computePriceDropPercent(price: string, periods: PricePeriod[], now: Date): number {
  let highestPrice = Big(price);
  for (const dailyPrice of findLowestPrices(periods, now, PRICE_DROP_DAY_COUNT)) {
    if (dailyPrice?.gt(highestPrice)) highestPrice = dailyPrice;
  }
  return highestPrice.minus(price).times(100).div(highestPrice).round(2).toNumber();
}
