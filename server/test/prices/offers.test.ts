import { describe, expect, it } from "vitest";
import { refreshProductPrices } from "../../src/prices/product-prices.js";
import { MS_PER_HOUR } from "../../src/time.js";
import { getOffers, getProduct, importPrice, importRows } from "../feeds/imports.js";
import { clock, db } from "../support/context.js";

const SHOP_B = { retailer: "Shop B" };

describe("shades", () => {
  it("lists the cheapest shade in stock, with its name", async () => {
    await importRows([
      { color: "Sand", price: "20.00 USD" },
      { color: "Rose", price: "15.00 USD", availability: "out_of_stock" },
      { color: "Plum", price: "18.00 USD" },
    ]);

    expect(await getOffers()).toMatchObject([{ price: "18.00", shade: "Plum" }]);
  });

  it("names no shade when all cost the same", async () => {
    await importRows([{ color: "Sand" }, { color: "Rose" }]);

    expect(await getOffers()).toMatchObject([{ shade: null }]);
  });

  it("takes the shade from the title when the feed has no color", async () => {
    await importRows([
      { title: "Lip Tint - Sand", item_group_id: "7" },
      { title: "Lip Tint - Wild Rose", item_group_id: "7", price: "18.00 USD" },
    ]);

    expect(await getOffers("Lip Tint")).toMatchObject([{ shade: "Wild Rose" }]);
  });
});

describe("sizes and currencies", () => {
  it.each([
    [["30 ml", "100 ml", "50 ml"], "50 ml"],
    [["10 ml", "50 ml"], "50 ml"],
    [["30 ml", "Value size 100 ml"], "30 ml"],
    [["10 ml", ""], null],
  ])("chooses the reference size among %j: %j", async (sizes, expected) => {
    await importRows(sizes.map((size) => ({ size })));

    expect((await getProduct()).referenceSize).toBe(expected);
  });

  it("lists another size after the lowest offer, with its label", async () => {
    await importRows([{ size: "10 ml", price: "5.00 USD" }, { size: "50 ml" }]);

    expect(await getOffers()).toMatchObject([
      { price: "20.00", size: null, isLowest: true },
      { price: "5.00", size: "10 ml", isLowest: false },
    ]);
  });

  it.each([
    [{ size: "" }, "18.00"],
    [{ size: "1.7 fl oz" }, "18.00"],
    [{ size: "40 ml" }, "20.00"],
    [{ title: "Dew Serum Mini" }, "20.00"],
    [{ price: "18.00 EUR" }, "20.00"],
    [{ availability: "out_of_stock" }, "20.00"],
  ])("beside 50 ml at 20.00, an offer of 18.00 with %j gives %s", async (values, expected) => {
    await importRows([{ size: "50 ml" }]);
    await importRows([{ price: "18.00 USD", ...values }], SHOP_B);

    expect(await getOffers()).toHaveLength(2);
    expect((await getProduct()).lowestPrice).toBe(expected);
  });

  it("waits for a full size to fix the reference size", async () => {
    await importRows([{ title: "Dew Serum Mini 10 ml", price: "8.00 USD" }]);
    await importRows([{ size: "50 ml" }], SHOP_B);

    expect(await getProduct()).toMatchObject({ referenceSize: "50 ml", lowestPrice: "20.00" });
  });

  it("keeps the price current when a feed starts to state the size", async () => {
    await importRows([{}]);
    await importRows([{ size: "50 ml" }]);

    expect(await getProduct()).toMatchObject({ referenceSize: "50 ml", priceStatus: "current" });
  });
});

describe("last known price", () => {
  it.each([
    [72 * MS_PER_HOUR, "current"],
    [72 * MS_PER_HOUR + 1, "outdated"],
  ])("at an age of %i ms is %s", async (ageMs, priceStatus) => {
    await importPrice("20.00");
    clock.advance(ageMs);

    await refreshProductPrices(db, clock.now());

    expect(await getProduct()).toMatchObject({ lowestPrice: "20.00", priceStatus });
  });

  it("yields to a more expensive current offer", async () => {
    await importPrice("15.00");
    clock.advance(73 * MS_PER_HOUR);
    await importPrice("20.00", "Shop B");

    expect(await getOffers()).toMatchObject([
      { price: "20.00", isLowest: true, isOutdated: false },
      { price: "15.00", isLowest: false, isOutdated: true },
    ]);
  });

  it("is sold out when every offer is", async () => {
    await importRows([{ availability: "out_of_stock" }]);

    expect(await getProduct()).toMatchObject({ lowestPrice: "20.00", priceStatus: "sold_out" });
  });

  it("is outdated after the last offer is withdrawn", async () => {
    await importPrice("20.00");
    await importRows([{ title: "Balm" }]);

    expect(await getProduct()).toMatchObject({ lowestPrice: "20.00", priceStatus: "outdated" });
  });
});

describe("implausible prices", () => {
  async function importPrices(prices, intervalHours) {
    for (const price of prices) {
      clock.advance(intervalHours * MS_PER_HOUR);
      await importPrice(price);
    }
    return (await getProduct()).lowestPrice;
  }

  it("accepts exactly 30% of the lowest price", async () => {
    expect(await importPrices(["20.00", "6.00"], 6)).toBe("6.00");
  });

  it("holds a lower price for less than 24 hours", async () => {
    expect(await importPrices(["20.00", "5.99", "5.99"], 23)).toBe("20.00");
  });

  it("accepts a price that has lasted 24 hours", async () => {
    expect(await importPrices(["20.00", "5.99", "5.99", "5.99"], 12)).toBe("5.99");
  });

  it("restarts the 24 hours after an interruption", async () => {
    expect(await importPrices(["20.00", "5.99", "20.00", "5.99"], 12)).toBe("20.00");
  });

  it("restarts the 24 hours for another implausible price", async () => {
    expect(await importPrices(["20.00", "5.99", "0.01"], 24)).toBe("20.00");
  });

  it("holds a new retailer's offer", async () => {
    await importPrice("20.00");

    expect((await importPrice("0.01", "Shop B")).heldCount).toBe(1);
    expect(await getOffers()).toMatchObject([{ retailer: "Shop A" }]);
  });

  it("holds one shade and updates the offer from the others", async () => {
    await importPrice("20.00");
    await importRows([
      { color: "Rose", price: "0.01 USD" },
      { color: "Sand", price: "18.00 USD" },
    ]);

    expect(await getOffers()).toMatchObject([{ price: "18.00" }]);
  });

  it("holds another size against its own previous price", async () => {
    await importRows([{ size: "50 ml" }, { size: "10 ml", price: "5.00 USD" }]);
    await importRows([{ size: "50 ml" }, { size: "10 ml", price: "0.01 USD" }]);

    expect(await getOffers()).toMatchObject([{ price: "20.00" }, { price: "5.00" }]);
  });
});
