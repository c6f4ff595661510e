import { and, eq, gt, gte, inArray, isNull, notExists, or, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Queryable } from "../db/client.js";
import { notifications } from "../db/schema/notifications.js";
import { brands, products } from "../db/schema/products.js";
import { savedProducts } from "../db/schema/saves.js";
import { users } from "../db/schema/users.js";
import { MAX_OFFER_AGE_MS } from "../prices/freshness.js";
import { MS_PER_DAY, subtractMilliseconds } from "../time.js";
import { hasDevice } from "./devices.js";
import { createPriceDropMessage } from "./messages.js";
import { queueNotifications } from "./outbox.js";
import type { PushMessage } from "./push-sender.js";

// Strings, so that PostgreSQL compares exact decimals.
const MIN_DROP_FRACTION = "0.05";
const MIN_DROP_AMOUNT = "1.00";
const MIN_ALERT_INTERVAL_MS = MS_PER_DAY;

// least() ignores a null lastAlertedPrice.
const previousPrice = sql<string>`least(${savedProducts.priceAtSave}, ${savedProducts.lastAlertedPrice})`;
const dropAmount = sql`${previousPrice} - ${products.lowestPrice}`;
const productRefId = sql`${savedProducts.productId}::text`;

const isNotificationOfSave = and(
  eq(notifications.type, "price_drop"),
  eq(notifications.userId, savedProducts.userId),
  eq(notifications.refId, productRefId),
);

function hasCurrentPrice(now: Date): SQL | undefined {
  return and(
    eq(products.priceStatus, "current"),
    gte(products.priceCheckedAt, subtractMilliseconds(now, MAX_OFFER_AGE_MS)),
  );
}

/** A final failure also counts; otherwise every cycle would queue the same drop again. */
function hasNoRecentAlert(db: Queryable, now: Date): SQL {
  const earlier = alias(notifications, "earlier");
  const isRecentAlertOfSave = and(
    eq(earlier.type, "price_drop"),
    eq(earlier.userId, savedProducts.userId),
    eq(earlier.refId, productRefId),
    isNull(earlier.nextAttemptAt),
    gt(earlier.sentAt, subtractMilliseconds(now, MIN_ALERT_INTERVAL_MS)),
  );
  return notExists(db.select().from(earlier).where(isRecentAlertOfSave));
}

/** The alert rule, for a query that joins `savedProducts`, `products` and `users`. */
function isPriceAlertDue(db: Queryable, now: Date): SQL | undefined {
  return and(
    hasCurrentPrice(now),
    gt(dropAmount, 0),
    or(
      gte(dropAmount, MIN_DROP_AMOUNT),
      gte(dropAmount, sql`${previousPrice} * ${MIN_DROP_FRACTION}`),
    ),
    eq(users.notifyPriceDrops, true),
    hasDevice(db),
    hasNoRecentAlert(db, now),
  );
}

async function fillMissingPricesAtSave(db: Queryable, now: Date): Promise<void> {
  await db
    .update(savedProducts)
    .set({ priceAtSave: products.lowestPrice })
    .from(products)
    .where(
      and(
        eq(products.id, savedProducts.productId),
        isNull(savedProducts.priceAtSave),
        hasCurrentPrice(now),
      ),
    );
}

/** Queues an alert for each save whose price has dropped. Returns the number of new alerts. */
export async function queuePriceAlerts(db: Queryable, now: Date): Promise<number> {
  await fillMissingPricesAtSave(db, now);
  const alerts = db
    .select({ userId: savedProducts.userId, refId: productRefId.as("ref_id") })
    .from(savedProducts)
    .innerJoin(products, eq(products.id, savedProducts.productId))
    .innerJoin(users, eq(users.id, savedProducts.userId))
    .where(isPriceAlertDue(db, now));
  return queueNotifications(db, "price_drop", alerts, now);
}

/** Returns a message for each of `notificationIds` that is still due, and stores its price. */
export async function preparePriceAlerts(
  db: Queryable,
  notificationIds: string[],
  now: Date,
): Promise<PushMessage[]> {
  const drops = await db
    .update(notifications)
    .set({ price: products.lowestPrice })
    .from(savedProducts)
    .innerJoin(products, eq(products.id, savedProducts.productId))
    .innerJoin(brands, eq(brands.id, products.brandId))
    .innerJoin(users, eq(users.id, savedProducts.userId))
    .where(
      and(
        inArray(notifications.id, notificationIds),
        isNotificationOfSave,
        isPriceAlertDue(db, now),
      ),
    )
    .returning({
      id: notifications.id,
      refId: notifications.refId,
      brand: brands.name,
      name: products.name,
      // Neither column is null while the price is current.
      currency: sql<string>`${products.currency}`,
      price: sql<string>`${products.lowestPrice}`,
      previousPrice,
    });
  return drops.map(createPriceDropMessage);
}

/** Makes the price in each accepted push the one that later drops are measured from. */
export async function storeAlertedPrices(db: Queryable, notificationIds: string[]): Promise<void> {
  await db
    .update(savedProducts)
    .set({ lastAlertedPrice: notifications.price })
    .from(notifications)
    .where(and(inArray(notifications.id, notificationIds), isNotificationOfSave));
}
