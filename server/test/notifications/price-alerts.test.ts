import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { devices } from "../../src/db/schema/notifications.js";
import { savedProducts } from "../../src/db/schema/saves.js";
import { users } from "../../src/db/schema/users.js";
import { queuePriceAlerts } from "../../src/notifications/price-alerts.js";
import { MS_PER_DAY, MS_PER_HOUR } from "../../src/time.js";
import { clock, db, getDaysAgo } from "../support/context.js";
import { createProduct, createSave, createUser } from "../support/factories.js";
import {
  createDevice,
  createTrackedProduct,
  listNotificationStatuses,
  runAlertCycle,
  setPrice,
} from "./fixtures.js";

describe("thresholds", () => {
  it("sends one push when 20.00 drops to 18.00", async () => {
    const { product } = await createTrackedProduct({ priceAtSave: "20.00", price: "18.00" });

    expect(await runAlertCycle()).toEqual([
      {
        id: expect.any(String),
        token: "phone",
        title: "Price drop: now $18.00",
        body: "Acme Dew Serum is down from $20.00.",
        data: { type: "price_drop", refId: product.id },
      },
    ]);
  });

  it.each([
    ["exactly 5%", "8.20", "7.79", 1],
    ["just under 5%", "8.20", "7.80", 0],
    ["exactly 1.00", "64.10", "63.10", 1],
    ["just under 1.00", "64.10", "63.11", 0],
    ["nothing", "20.00", "20.00", 0],
    ["a negative amount", "20.00", "25.00", 0],
  ])("for a drop of %s (%s to %s), sends %i", async (_drop, priceAtSave, price, pushCount) => {
    await createTrackedProduct({ priceAtSave, price });

    expect(await runAlertCycle()).toHaveLength(pushCount);
  });

  it("agrees with integer arithmetic on cents", async () => {
    const user = await createUser();
    await createDevice(user);
    const toDecimal = (cents) => (cents / 100).toFixed(2);
    const prices = [fc.integer({ min: 200, max: 4000 }), fc.integer({ min: -10, max: 110 })];

    await fc.assert(
      fc.asyncProperty(...prices, async (savedCents, dropCents) => {
        const product = await createProduct({ lowestPrice: toDecimal(savedCents - dropCents) });
        await createSave({ user, product, priceAtSave: toDecimal(savedCents) });
        const isDue = dropCents >= 100 || dropCents * 20 >= savedCents;

        expect(await queuePriceAlerts(db, clock.now())).toBe(isDue ? 1 : 0);
      }),
      { numRuns: 60 },
    );
  });

  it("does not repeat an alert for the same price", async () => {
    await createTrackedProduct();
    await runAlertCycle();
    clock.advance(2 * MS_PER_DAY);

    expect(await runAlertCycle()).toEqual([]);
  });

  it("measures a later drop from the last alerted price", async () => {
    const { product } = await createTrackedProduct({ priceAtSave: "20.00", price: "18.00" });
    await runAlertCycle();
    clock.advance(2 * MS_PER_DAY);
    await setPrice(product, "17.90");

    expect(await runAlertCycle()).toEqual([]);
  });
});

describe("the 24-hour limit", () => {
  it.each(["17.90", "16.00"])("suppresses a further drop to %s", async (price) => {
    const { product } = await createTrackedProduct();
    await runAlertCycle();
    clock.advance(MS_PER_DAY - 1);
    await setPrice(product, price);

    expect(await runAlertCycle()).toEqual([]);
  });

  it("sends a suppressed drop after 24 hours", async () => {
    const { product } = await createTrackedProduct();
    await runAlertCycle();
    await setPrice(product, "16.00");
    await runAlertCycle();
    clock.advance(MS_PER_DAY);

    expect(await runAlertCycle()).toMatchObject([
      { title: "Price drop: now $16.00", body: "Acme Dew Serum is down from $18.00." },
    ]);
  });

  it("does not send a suppressed drop that has ended", async () => {
    const { product } = await createTrackedProduct();
    await runAlertCycle();
    await setPrice(product, "16.00");
    await runAlertCycle();
    clock.advance(MS_PER_DAY);
    await setPrice(product, "18.00");

    expect(await runAlertCycle()).toEqual([]);
  });

  it("survives unsave and save", async () => {
    const { user, product } = await createTrackedProduct();
    await runAlertCycle();
    await db.delete(savedProducts);
    await createSave({ user, product, priceAtSave: "18.00" });
    await setPrice(product, "16.00");

    expect(await runAlertCycle()).toEqual([]);
  });

  it("does not apply to the user's other products", async () => {
    const { user } = await createTrackedProduct();
    await runAlertCycle();
    const product = await createProduct({ lowestPrice: "30.00" });
    await createSave({ user, product, priceAtSave: "40.00" });

    expect(await runAlertCycle()).toMatchObject([{ data: { refId: product.id } }]);
  });

  it("does not apply to the product's other users", async () => {
    const { product } = await createTrackedProduct();
    await runAlertCycle();
    const user = await createUser();
    await createDevice(user, "other-phone");
    await createSave({ user, product, priceAtSave: "20.00" });

    expect(await runAlertCycle()).toMatchObject([{ token: "other-phone" }]);
  });
});

describe("prices that cause no alert", () => {
  it.each(["outdated", "sold_out"])("ignores a price with the status %s", async (priceStatus) => {
    await createTrackedProduct({ priceStatus });

    expect(await runAlertCycle()).toEqual([]);
  });

  it("ignores a price that was checked over 72 hours ago", async () => {
    await createTrackedProduct();
    clock.advance(73 * MS_PER_HOUR);

    expect(await runAlertCycle()).toEqual([]);
  });

  it("fills a null priceAtSave with the first price, and sends nothing", async () => {
    await createTrackedProduct({ priceAtSave: null, price: "18.00" });

    expect(await runAlertCycle()).toEqual([]);
    expect(await db.select().from(savedProducts)).toMatchObject([{ priceAtSave: "18.00" }]);
  });
});

describe("recipients", () => {
  it("alerts a lapsed subscriber", async () => {
    await createTrackedProduct();
    await db.update(users).set({ proExpiresAt: getDaysAgo(1) });

    expect(await runAlertCycle()).toHaveLength(1);
  });

  it("sends nothing when the toggle is off", async () => {
    await createTrackedProduct();
    await db.update(users).set({ notifyPriceDrops: false });

    expect(await runAlertCycle()).toEqual([]);
  });

  it("queues nothing for a user without a device", async () => {
    await createTrackedProduct();
    await db.delete(devices);

    expect(await queuePriceAlerts(db, clock.now())).toBe(0);
  });

  it("sends a drop that still holds once a device registers", async () => {
    const { user } = await createTrackedProduct();
    await db.delete(devices);
    await runAlertCycle();
    await createDevice(user, "new-phone");

    expect(await runAlertCycle()).toMatchObject([{ token: "new-phone" }]);
  });

  it("queues one notification when several workers queue at once", async () => {
    await createTrackedProduct();

    await Promise.all(Array.from({ length: 5 }, () => queuePriceAlerts(db, clock.now())));

    expect(await listNotificationStatuses()).toEqual(["queued"]);
  });
});
