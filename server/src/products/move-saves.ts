import { and, eq, gt, inArray, isNotNull, sql } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { notifications } from "../db/schema/notifications.js";
import { removedSaves, savedProducts } from "../db/schema/saves.js";
import { hasSameBasis } from "../prices/price-basis.js";
import type { PricedProduct } from "../prices/product-prices.js";

type SaveTable = typeof savedProducts | typeof removedSaves;

interface Merge {
  source: PricedProduct;
  target: PricedProduct;
  /** The target, with the offers of both products. */
  merged: PricedProduct;
}

/** Keeps the change from the price of `product` to that of `merged` from counting as a drop. */
async function resetAlertPrices(
  transaction: Queryable,
  table: SaveTable,
  product: PricedProduct,
  merged: PricedProduct,
): Promise<void> {
  const isOfProduct = eq(table.productId, product.id);
  const price = merged.lowestPrice;
  if (!hasSameBasis(merged, product)) {
    await transaction
      .update(table)
      .set({ priceAtSave: price, lastAlertedPrice: null })
      .where(isOfProduct);
    return;
  }

  const hasChanged = price !== product.lowestPrice || merged.priceStatus !== product.priceStatus;
  if (hasChanged && merged.priceStatus === "current") {
    const isDrop = gt(sql`least(${table.priceAtSave}, ${table.lastAlertedPrice})`, price);
    await transaction
      .update(table)
      .set({ lastAlertedPrice: price })
      .where(and(isOfProduct, isDrop));
  }
}

/** Sent alerts move, so that the 24-hour limit holds. A pending one is queued again if still due. */
async function moveAlerts(
  transaction: Queryable,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const isOfSource = and(eq(notifications.type, "price_drop"), eq(notifications.refId, sourceId));
  await transaction
    .delete(notifications)
    .where(and(isOfSource, isNotNull(notifications.nextAttemptAt)));
  await transaction.update(notifications).set({ refId: targetId }).where(isOfSource);
}

/** Moves users' saves without causing an alert. A user who saved both products keeps the target's. */
export async function moveSaves(
  transaction: Queryable,
  { source, target, merged }: Merge,
): Promise<void> {
  for (const table of [savedProducts, removedSaves]) {
    await resetAlertPrices(transaction, table, source, merged);
    await resetAlertPrices(transaction, table, target, merged);

    const isOfSource = eq(table.productId, source.id);
    const targetUserIds = transaction
      .select({ userId: table.userId })
      .from(table)
      .where(eq(table.productId, target.id));
    await transaction.delete(table).where(and(isOfSource, inArray(table.userId, targetUserIds)));
    await transaction.update(table).set({ productId: target.id }).where(isOfSource);
  }
  await moveAlerts(transaction, source.id, target.id);
}
