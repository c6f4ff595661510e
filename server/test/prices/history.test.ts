import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { computeDailyPrices } from "../../src/prices/daily-prices.js";
import { getPriceHistory } from "../../src/prices/history.js";
import { refreshProductPrices } from "../../src/prices/product-prices.js";
import { MS_PER_DAY, MS_PER_HOUR } from "../../src/time.js";
import { getProduct, importPrice, importRows } from "../feeds/imports.js";
import { clock, db } from "../support/context.js";

async function getHistory() {
  return getPriceHistory(db, (await getProduct()).id, clock.now());
}

describe("history", () => {
  it("carries a price forward between checks", async () => {
    await importPrice("20.00");
    clock.advance(2 * MS_PER_DAY);
    await importPrice("18.00");

    expect(await getHistory()).toEqual([
      { date: "2027-01-09", price: "20.00" },
      { date: "2027-01-10", price: "20.00" },
      { date: "2027-01-11", price: "18.00" },
    ]);
  });

  it("takes the lowest retailer's price on a day when only another was checked", async () => {
    await importPrice("18.00");
    clock.advance(MS_PER_DAY);
    await importPrice("20.00", "Shop B");

    expect((await getHistory()).at(-1)).toEqual({ date: "2027-01-10", price: "18.00" });
  });

  it("omits the days on which the product was sold out", async () => {
    await importPrice("20.00");
    clock.advance(MS_PER_HOUR);
    await importRows([{ availability: "out_of_stock" }]);
    clock.advance(2 * MS_PER_DAY);

    expect(await getHistory()).toEqual([{ date: "2027-01-09", price: "20.00" }]);
  });

  it("covers 90 days of an older price", async () => {
    await importPrice("20.00");
    clock.advance(200 * MS_PER_DAY);
    await importPrice("20.00");

    expect(await getHistory()).toHaveLength(90);
  });

  it("equals the minimum over each day's hours", () => {
    const period = fc.record({
      start: fc.nat(119),
      duration: fc.integer({ min: 1, max: 60 }),
      price: fc.integer({ min: 1, max: 200 }),
    });
    const toDate = (hour) => new Date(hour * MS_PER_HOUR);
    fc.assert(
      fc.property(fc.array(period), (periods) => {
        const expected = {};
        for (const { start, duration, price } of periods) {
          for (let hour = start; hour < Math.min(start + duration, 120); hour++) {
            const date = toDate(hour).toISOString().slice(0, 10);
            expected[date] = Math.min(expected[date] ?? Infinity, price);
          }
        }
        const points = periods.map(({ start, duration, price }) => {
          return { at: toDate(start), endedAt: toDate(start + duration), price: String(price) };
        });

        const days = computeDailyPrices(points, toDate(119), 5);

        expect(Object.fromEntries(days.map((day) => [day.date, Number(day.price)]))).toEqual(
          expected,
        );
      }),
    );
  });
});

describe("price drop", () => {
  async function importDailyPrices(prices) {
    for (const price of prices) {
      clock.advance(MS_PER_DAY);
      await importPrice(price);
    }
  }

  it("is the percentage below the highest daily lowest price", async () => {
    await importDailyPrices(["20.00", "18.00", "15.00"]);

    expect((await getProduct()).priceDropPercent).toBe(25);
  });

  it("ignores a high price that was never a day's lowest", async () => {
    await importDailyPrices(["20.00", "40.00", "20.00"]);

    expect((await getProduct()).priceDropPercent).toBe(0);
  });

  it("ends when the high price leaves the last 30 days", async () => {
    await importDailyPrices(["20.00", "15.00"]);
    clock.advance(28 * MS_PER_DAY);
    await importPrice("15.00");
    expect((await getProduct()).priceDropPercent).toBe(25);

    clock.advance(MS_PER_DAY);
    await refreshProductPrices(db, clock.now());

    expect((await getProduct()).priceDropPercent).toBe(0);
  });

  it("is zero without a current offer", async () => {
    await importDailyPrices(["20.00", "15.00"]);
    await importRows([{ price: "15.00 USD", availability: "out_of_stock" }]);

    expect((await getProduct()).priceDropPercent).toBe(0);
  });
});
