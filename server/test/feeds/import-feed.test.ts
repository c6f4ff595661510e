import { describe, expect, it } from "vitest";
import { formatImportSummary } from "../../src/feeds/import-summary.js";
import { toCsv } from "./fixtures.js";
import { getOffers, getProduct, importContent, importRows, listProductNames } from "./imports.js";

const SHOP_B = { retailer: "Shop B" };

describe("formats", () => {
  it("imports a Merchant row as a product with an offer", async () => {
    await importRows([{ title: "Acme Dew Serum 30 ml" }], { isAffiliate: true });

    expect(await getProduct()).toMatchObject({
      category: "skincare",
      referenceSize: "30 ml",
      lowestPrice: "20.00",
    });
    expect(await getOffers()).toMatchObject([
      { retailer: "Shop A", url: "https://shop.example/dew-serum", isAffiliate: true },
    ]);
  });

  it("imports a row without a link as a product without an offer", async () => {
    await importContent("brand,name,category,price\nAcme,Dew Serum,skincare,20.00\n");

    expect(await getOffers()).toEqual([]);
  });

  it("imports Awin's columns", async () => {
    await importContent(`aw_deep_link,product_name,brand_name,merchant_category,search_price,currency,in_stock
https://network.example/click,Dew Serum,Acme,Skincare,17.50,GBP,0`);

    expect(await getOffers()).toMatchObject([
      { price: "17.50", currency: "GBP", isInStock: false },
    ]);
  });

  it("imports CJ's columns", async () => {
    await importContent(`TITLE|BRAND|PRODUCT_TYPE|LINK|PRICE|SALE_PRICE|AVAILABILITY
Dew Serum|Acme|Hautpflege|https://network.example/click|19.00 EUR|19.00 EUR|in stock`);

    expect(await getOffers()).toMatchObject([{ price: "19.00", currency: "EUR", isInStock: true }]);
  });
});

describe("matching", () => {
  it("merges two retailers' rows by GTIN", async () => {
    await importRows([{ gtin: "012345678905" }]);
    await importRows([{ title: "The Dew Face Serum", gtin: "0012345678905" }], SHOP_B);

    expect(await listProductNames()).toEqual(["Dew Serum"]);
  });

  it("merges two retailers' rows by brand and name", async () => {
    await importRows([{ brand: "L’Acmé & Co", title: "Dew Serum" }]);
    await importRows([{ brand: "LACME AND CO.", title: "DEW SERUM™ 30ML" }], SHOP_B);

    expect(await listProductNames()).toEqual(["Dew Serum"]);
  });

  it.each([
    ["Retinol 1.0% Serum", "Retinol 10% Serum"],
    ["Repair Cream", "Repair+ Cream"],
    ["Sheet Mask - Rose", "Sheet Mask - Aloe"],
    ["Dusk Palette", "Mini Dusk Palette"],
  ])("keeps %j and %j distinct", async (...titles) => {
    await importRows(titles.map((title) => ({ title })));

    expect(await listProductNames()).toHaveLength(2);
  });

  it.each([
    ["Lip Tint - Wild Rose", "Lip Tint - Plum"],
    ["Lip Tint (Shade 1)", "Lip Tint (Shade 2)"],
    ["Lip Tint 120 Ivory", "Lip Tint 340 Sand"],
    ["Lip Tint in Rose", "Lip Tint in Plum"],
  ])("names the item group of %j and %j without the shades", async (...titles) => {
    await importRows(titles.map((title) => ({ title, item_group_id: "7" })));

    expect(await listProductNames()).toEqual(["Lip Tint"]);
  });

  it("recognizes an item group that is down to one shade", async () => {
    const rows = ["Rose", "Plum"].map((shade) => ({
      title: `Lip Tint - ${shade}`,
      item_group_id: "7",
    }));
    await importRows(rows);
    await importRows(rows.slice(1));

    expect(await listProductNames()).toEqual(["Lip Tint"]);
  });

  it("ignores a GTIN that the feed gives to many products", async () => {
    await importRows(["Balm", "Mist", "Toner"].map((title) => ({ title, gtin: "1234567890128" })));

    expect(await listProductNames()).toEqual(["Balm", "Mist", "Toner"]);
  });

  it("merges a product's rows from anywhere in a long feed", async () => {
    const rows = Array.from({ length: 4500 }, (_, index) => ({ title: `Serum ${index % 1500}` }));

    expect(await importRows(rows)).toMatchObject({
      createdCount: 1500,
      updatedCount: 0,
      offerCount: 1500,
    });
  });

  it("creates one product when two imports run at once", async () => {
    await Promise.all([importRows([{}]), importRows([{}]), importRows([{}], SHOP_B)]);

    expect(await listProductNames()).toEqual(["Dew Serum"]);
    expect(await getOffers()).toHaveLength(2);
  });
});

describe("later imports", () => {
  it("changes nothing when the feed is the same", async () => {
    await importRows([{}]);
    const before = [await getProduct(), await getOffers()];

    await importRows([{}]);

    expect([await getProduct(), await getOffers()]).toEqual(before);
  });

  it("updates the images", async () => {
    await importRows([{ image_link: "https://img.example/old.jpg" }]);
    await importRows([{ image_link: "https://img.example/new.jpg" }]);

    expect((await getProduct()).imageUrls).toEqual(["https://img.example/new.jpg"]);
  });

  it("keeps the first retailer's images", async () => {
    await importRows([{ image_link: "https://img.example/a.jpg" }]);
    await importRows([{ image_link: "https://img.example/b.jpg" }], SHOP_B);

    expect((await getProduct()).imageUrls).toEqual(["https://img.example/a.jpg"]);
  });

  it("withdraws only that retailer's missing offer", async () => {
    await importRows([{}]);
    await importRows([{}], SHOP_B);
    await importRows([{ title: "Balm" }]);

    expect(await getOffers()).toMatchObject([SHOP_B]);
  });

  it("keeps the offer of a row that became invalid", async () => {
    await importRows([{}]);
    await importRows([{ price: "n/a" }, { title: "Balm" }]);

    expect(await getOffers()).toMatchObject([{ price: "20.00" }]);
  });

  it("withdraws nothing for a table without links", async () => {
    await importRows([{}]);
    await importRows([{ title: "Balm", link: "" }]);

    expect(await getOffers()).toHaveLength(1);
  });
});

describe("failures", () => {
  it("summarizes skipped rows by reason and imports the others", async () => {
    await importRows([{}]);
    const summary = await importRows([
      {},
      { title: "Mist", price: "free" },
      { title: "Boots", google_product_category: "187" },
      { title: "Balm" },
    ]);

    expect(formatImportSummary(summary)).toEqual([
      "Rows: 4 read, 2 skipped",
      "Products: 1 created, 1 updated",
      "Offers: 2 checked in USD, 0 withdrawn, 0 held",
      "Skipped, invalid price: 1",
      '  row 3: price must be one amount such as 18.00 USD, got "free"',
      "Skipped, not beauty: 1",
      '  row 4: category must be skincare, makeup, hair or fragrance, got "187"',
    ]);
  });

  it("changes nothing when a long feed is truncated", async () => {
    await importRows([{}]);
    const rows = Array.from({ length: 2500 }, (_, index) => ({ title: `Balm ${index}` }));

    await expect(importContent(`${toCsv(rows)}Mist,Ac`)).rejects.toThrow("truncated");

    expect(await listProductNames()).toEqual(["Dew Serum"]);
    expect(await getOffers()).toHaveLength(1);
  });

  it("refuses a feed without rows", async () => {
    await expect(importRows([])).rejects.toThrow("the feed has no rows");
  });

  it("refuses a feed whose rows are all invalid", async () => {
    await expect(importRows([{ price: "20.00" }])).rejects.toThrow(
      "row 2: price names no currency",
    );
  });

  it("refuses an unknown currency option", async () => {
    await expect(importRows([{}], { currency: "dollar" })).rejects.toThrow('got "dollar"');
  });
});
