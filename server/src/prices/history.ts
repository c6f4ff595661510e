import { and, gt, isNull, or } from "drizzle-orm";
import type { DailyPrice } from "../catalog/schemas.js";
import type { Queryable } from "../db/client.js";
import { pricePoints } from "../db/schema/offers.js";
import { isAnyOf } from "../db/bulk-rows.js";
import { computeDailyPrices, getWindowStart } from "./daily-prices.js";

const HISTORY_DAY_COUNT = 90;

export type PricePoint = typeof pricePoints.$inferSelect;

/** Lists the price points of `productIds` that were in effect at any time after `start`. */
export function listPricePoints(
  db: Queryable,
  productIds: string[],
  start: Date,
): Promise<PricePoint[]> {
  const isRecent = or(isNull(pricePoints.endedAt), gt(pricePoints.endedAt, start));
  return db
    .select()
    .from(pricePoints)
    .where(and(isAnyOf(pricePoints.productId, productIds), isRecent));
}

export async function getPriceHistory(
  db: Queryable,
  productId: string,
  now: Date,
): Promise<DailyPrice[]> {
  const points = await listPricePoints(db, [productId], getWindowStart(now, HISTORY_DAY_COUNT));
  return computeDailyPrices(points, now, HISTORY_DAY_COUNT);
}
