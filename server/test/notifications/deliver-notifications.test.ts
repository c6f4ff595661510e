import { setImmediate } from "node:timers/promises";
import { describe, expect, it, vi } from "vitest";
import { devices } from "../../src/db/schema/notifications.js";
import { products } from "../../src/db/schema/products.js";
import { savedProducts } from "../../src/db/schema/saves.js";
import { users } from "../../src/db/schema/users.js";
import { deliverNotifications } from "../../src/notifications/deliver-notifications.js";
import { queuePriceAlerts } from "../../src/notifications/price-alerts.js";
import { MS_PER_DAY, MS_PER_MINUTE } from "../../src/time.js";
import { clock, context, db, getDaysAgo } from "../support/context.js";
import { createLoggingPushSender } from "../support/logging-push-sender.js";
import {
  createDevice,
  createTrackedProduct,
  listNotificationStatuses,
  runAlertCycle,
  runNextAlertCycle,
  setPrice,
  UNAVAILABLE,
} from "./fixtures.js";

const ACCEPTED = { status: "accepted" };

async function getLastAlertedPrice() {
  const [save] = await db.select().from(savedProducts);
  return save.lastAlertedPrice;
}

async function createPriceDrops(count) {
  const { user, product } = await createTrackedProduct();
  const copies = Array.from({ length: count - 1 }, (_, index) => {
    return { ...product, id: undefined, name: `Serum ${index}` };
  });
  const rows = await db.insert(products).values(copies).returning();
  const save = { userId: user.id, priceAtSave: "20.00", savedAt: clock.now() };
  await db.insert(savedProducts).values(rows.map(({ id }) => ({ ...save, productId: id })));
}

/** Starts a delivery whose send never returns, as in a worker that is killed. */
async function startStalledDelivery() {
  const pushSender = createLoggingPushSender(() => new Promise(() => {}));
  await queuePriceAlerts(db, clock.now());
  deliverNotifications(context, pushSender);
  return vi.waitUntil(() => pushSender.pushes[0], { timeout: 30_000 });
}

describe("an accepted push", () => {
  it("stores the price that it stated, not a newer one", async () => {
    const { product } = await createTrackedProduct({ price: "18.00" });

    await runAlertCycle(async () => {
      await setPrice(product, "16.00");
      return ACCEPTED;
    });

    expect(await getLastAlertedPrice()).toBe("18.00");
  });

  it("goes to each of the user's devices", async () => {
    const { user } = await createTrackedProduct();
    await createDevice(user, "tablet");

    const pushes = await runAlertCycle();

    expect(pushes.map(({ token }) => token).sort()).toEqual(["phone", "tablet"]);
  });

  it("counts as sent when one of two devices fails", async () => {
    const { user } = await createTrackedProduct();
    await createDevice(user, "tablet");

    await runAlertCycle(({ token }) => (token === "phone" ? ACCEPTED : UNAVAILABLE));

    expect(await listNotificationStatuses()).toEqual(["sent"]);
  });
});

describe("a failed push", () => {
  it("is marked failed and leaves lastAlertedPrice unset", async () => {
    await createTrackedProduct();

    await runAlertCycle(() => UNAVAILABLE);

    expect(await listNotificationStatuses()).toEqual(["failed"]);
    expect(await getLastAlertedPrice()).toBeNull();
  });

  it("is retried once, in the next cycle", async () => {
    await createTrackedProduct();

    expect(await runAlertCycle(() => UNAVAILABLE)).toHaveLength(1);
    expect(await runNextAlertCycle(() => UNAVAILABLE)).toHaveLength(1);
    expect(await runNextAlertCycle(() => UNAVAILABLE)).toHaveLength(0);
  });

  it("is retried when the sender throws", async () => {
    await createTrackedProduct();
    await runAlertCycle(() => Promise.reject(new Error("connection reset")));

    await runNextAlertCycle();

    expect(await listNotificationStatuses()).toEqual(["sent"]);
  });

  it("is not retried before retryAfterMs", async () => {
    await createTrackedProduct();
    await runAlertCycle(() => ({ ...UNAVAILABLE, retryAfterMs: 2 * MS_PER_MINUTE }));

    expect(await runNextAlertCycle()).toHaveLength(0);
    expect(await runNextAlertCycle()).toHaveLength(1);
  });

  it("is not retried after a rejection", async () => {
    await createTrackedProduct();
    await runAlertCycle(() => ({ status: "rejected", reason: "BadDeviceToken" }));

    expect(await runNextAlertCycle()).toEqual([]);
  });

  it("is queued anew 24 hours after its retry, if the drop still holds", async () => {
    await createTrackedProduct();
    await runAlertCycle(() => UNAVAILABLE);
    await runNextAlertCycle(() => UNAVAILABLE);
    clock.advance(MS_PER_DAY);

    expect(await runAlertCycle()).toHaveLength(1);
  });

  it("states the current price in its retry", async () => {
    const { product } = await createTrackedProduct({ price: "18.00" });
    await runAlertCycle(() => UNAVAILABLE);
    await setPrice(product, "17.00");

    expect(await runNextAlertCycle()).toMatchObject([{ title: "Price drop: now $17.00" }]);
  });

  it.each([
    ["the toggle is off", () => db.update(users).set({ notifyPriceDrops: false })],
    ["the price has recovered", () => db.update(products).set({ lowestPrice: "20.00" })],
    ["the product has sold out", () => db.update(products).set({ priceStatus: "sold_out" })],
    ["the save is removed", () => db.delete(savedProducts)],
    ["the account is deleted", () => db.delete(users)],
  ])("is discarded when %s", async (_condition, applyChange) => {
    await createTrackedProduct();
    await runAlertCycle(() => UNAVAILABLE);
    await applyChange();

    expect(await runNextAlertCycle()).toEqual([]);
    expect(await listNotificationStatuses()).toEqual([]);
  });
});

describe("an unregistered token", () => {
  it("is deleted", async () => {
    await createTrackedProduct();

    await runAlertCycle(() => ({ status: "unregistered", unregisteredAt: clock.now() }));

    expect(await db.$count(devices)).toBe(0);
  });

  it("is kept when the device has registered since", async () => {
    await createTrackedProduct();

    await runAlertCycle(() => ({ status: "unregistered", unregisteredAt: getDaysAgo(1) }));

    expect(await db.$count(devices)).toBe(1);
  });

  it("does not delay the alert to the user's next device", async () => {
    const { user } = await createTrackedProduct();
    await runAlertCycle(() => ({ status: "unregistered", unregisteredAt: clock.now() }));
    await runNextAlertCycle();
    await createDevice(user, "new-phone");

    expect(await runNextAlertCycle()).toMatchObject([{ token: "new-phone" }]);
  });
});

describe("workers", () => {
  it("send each of 1,200 alerts once when two run together", async () => {
    await createPriceDrops(1200);

    const pushes = (await Promise.all([runAlertCycle(), runAlertCycle()])).flat();

    expect(pushes).toHaveLength(1200);
    expect(new Set(pushes.map(({ data }) => data.refId)).size).toBe(1200);
  });

  it("send at most 50 alerts at a time", async () => {
    await createPriceDrops(120);
    let activeCount = 0;
    let maxActiveCount = 0;

    await runAlertCycle(async () => {
      maxActiveCount = Math.max(maxActiveCount, ++activeCount);
      await setImmediate();
      activeCount -= 1;
      return ACCEPTED;
    });

    expect(maxActiveCount).toBe(50);
  });

  it("skip an alert that another worker is sending", async () => {
    await createTrackedProduct();
    await startStalledDelivery();

    expect(await runNextAlertCycle()).toEqual([]);
  });

  it("resend a killed worker's alert with the same collapse id", async () => {
    await createTrackedProduct();
    const interruptedPush = await startStalledDelivery();
    clock.advance(5 * MS_PER_MINUTE);

    expect(await runAlertCycle()).toEqual([interruptedPush]);
  });
});
