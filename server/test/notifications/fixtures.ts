import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { notifications } from "../../src/db/schema/notifications.js";
import { products } from "../../src/db/schema/products.js";
import { deliverNotifications } from "../../src/notifications/deliver-notifications.js";
import { registerDevice } from "../../src/notifications/devices.js";
import { queuePostAlerts } from "../../src/notifications/post-alerts.js";
import { queuePriceAlerts } from "../../src/notifications/price-alerts.js";
import { MS_PER_MINUTE } from "../../src/time.js";
import { createSession } from "../support/api.js";
import { clock, context, db } from "../support/context.js";
import { createProduct, createSave, createUser } from "../support/factories.js";
import { createLoggingPushSender } from "../support/logging-push-sender.js";

export const UNAVAILABLE = { status: "unavailable", reason: "APNs replied 429 (TooManyRequests)" };

export const MESSAGE = {
  id: "0b9f6c1e-7a52-4d0c-9d0e-3f1a2b4c5d6e",
  title: "Price drop: now $18.00",
  body: "Acme Dew Serum is down from $20.00.",
  data: { type: "price_drop", refId: "product-1" },
};

export async function createDevice(user, token = randomUUID()) {
  const device = { token, platform: "ios", apnsEnvironment: "production" };
  await registerDevice(db, await createSession(user), device, clock.now());
}

/** Creates a user with the device "phone", who has saved a product that now costs `price`. */
export async function createTrackedProduct({
  priceAtSave = "20.00",
  price = "18.00",
  ...values
} = {}) {
  const user = await createUser();
  const product = await createProduct({ name: "Dew Serum", lowestPrice: price, ...values });
  await createDevice(user, "phone");
  await createSave({ user, product, priceAtSave });
  return { user, product };
}

export async function setPrice(product, lowestPrice) {
  const price = { lowestPrice, priceStatus: "current", priceCheckedAt: clock.now() };
  await db.update(products).set(price).where(eq(products.id, product.id));
}

/** Queues and delivers as the worker does, and returns the pushes that were attempted. */
export async function runAlertCycle(getResult) {
  const pushSender = createLoggingPushSender(getResult);
  await queuePriceAlerts(db, clock.now());
  await queuePostAlerts(db, clock.now());
  await deliverNotifications(context, pushSender);
  return pushSender.pushes;
}

export function runNextAlertCycle(getResult) {
  clock.advance(MS_PER_MINUTE);
  return runAlertCycle(getResult);
}

export async function listNotificationStatuses() {
  const rows = await db.select().from(notifications);
  return rows.map(({ status }) => status);
}
