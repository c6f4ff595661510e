import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { addValue, normalizeColumnName, RowError } from "../../src/feeds/feed-row.js";
import { parseItem } from "../../src/feeds/parse-item.js";
import { SERUM } from "./fixtures.js";

const now = new Date("2027-02-03T12:00:00Z");

/** Returns the item, or the RowError that skips it. */
function parseValues(values, currency) {
  const row = { rowNumber: 2, values: new Map() };
  for (const [name, value] of Object.entries({ ...SERUM, ...values })) {
    addValue(row, normalizeColumnName(name), value);
  }
  try {
    return parseItem(row, { now, currency });
  } catch (error) {
    if (error instanceof RowError) return error;
    throw error;
  }
}

describe("names and sizes", () => {
  it.each([
    ["ACME Dew Serum 30ml", "Dew Serum", "30 ml"],
    ["Acme - Dew Serum, 1.7 fl. oz.", "Dew Serum", "1.7 fl oz"],
    ["Dew Serum (1.7 oz / 50 mL)", "Dew Serum", "50 ml"],
    ["Dew Serum by Acme", "Dew Serum", null],
    ["Dew Serum 2 x 50ml", "Dew Serum", "2 x 50 ml"],
    ["Dew Balm 3,5 g", "Dew Balm", "3.5 g"],
    ["Dew Wash 1L", "Dew Wash", "1000 ml"],
    ["Dew Wash 1,000 ml", "Dew Wash", "1000 ml"],
    ["Mini Dew Serum", "Dew Serum", "Mini"],
    ["Dew Serum - Travel Size", "Dew Serum", "Travel size"],
    ["<b>Dew</b> &amp; Glow\0Serum", "Dew & Glow Serum", null],
  ])("reads %j as %j in size %j", (title, name, size) => {
    expect(parseValues({ title })).toMatchObject({ name, size });
  });

  it.each([
    "Niacinamide 10% Serum",
    "Retinal 0.1 Night Serum",
    "Daily Veil SPF 50",
    "12G Desert Palette",
    "No 7 L'Eau Fraîche",
    "Mini Dusk Palette",
    "Time Travel Cream",
    "Acmeglow Drops",
    "Acme x Jo Lip Oil",
  ])("keeps the name %j", (title) => {
    expect(parseValues({ title })).toMatchObject({ name: title, size: null });
  });

  it("removes the short form of the brand", () => {
    expect(parseValues({ brand: "Acme Cosmetics", title: "Acme Dew Serum" }).name).toBe(
      "Dew Serum",
    );
  });

  it.each(["Lip Tint - Ruby Red", "Lip Tint in Ruby Red", "Lip Tint (Ruby Red) 4 ml"])(
    "removes the shade from %j",
    (title) => {
      expect(parseValues({ title, color: "Ruby Red" }).name).toBe("Lip Tint");
    },
  );

  it.each([
    ["1 oz/ 30 mL", "30 ml"],
    ["One Size", null],
    ["60 pads", "60 pads"],
    ["50 ml refill", "50 ml refill"],
  ])("reads the size column %j as %j", (size, expected) => {
    expect(parseValues({ size }).size).toBe(expected);
  });
});

describe("prices", () => {
  it.each([
    ["1,106.18 USD", "1106.18", "USD"],
    ["1.106,18 €", "1106.18", "EUR"],
    ["GBP7.5", "7.50", "GBP"],
    ["$34", "34.00", "USD"],
    ["18.9900 usd", "18.99", "USD"],
    ["1,200 JPY", "1200.00", "JPY"],
  ])("reads %j as %s %s", (text, price, currency) => {
    expect(parseValues({ price: text })).toMatchObject({ price, currency });
  });

  it("reads any amount exactly in English, German and French notation", () => {
    const locales = fc.constantFrom("en", "de", "fr");
    fc.assert(
      fc.property(fc.integer({ min: 1 }), locales, (cents, locale) => {
        const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
        expect(parseValues({ price: `${text} EUR` }).price).toBe((cents / 100).toFixed(2));
      }),
    );
  });

  it.each(["34.00", "$34.00"])("reads %j in the operator's currency", (price) => {
    expect(parseValues({ price }, "CAD").currency).toBe("CAD");
  });

  it.each([
    ["15.00 USD", "", "15.00"],
    ["0.00", "", "20.00"],
    ["25.00 USD", "", "20.00"],
    ["15.00 USD", "2027-02-01/2027-02-03", "15.00"],
    ["15.00 USD", "2027-02-01/2027-02-02", "20.00"],
    ["15.00 USD", "2027-02-03T07:00-0500/2027-02-04T07:00-0500", "15.00"],
    ["15.00 USD", "2027-02-03T07:01-0500/2027-02-04T07:00-0500", "20.00"],
  ])("prices a sale of %j during %j at %s", (sale, period, expected) => {
    expect(parseValues({ sale_price: sale, sale_price_effective_date: period }).price).toBe(
      expected,
    );
  });

  it.each([
    ["in stock", true],
    ["", true],
    ["OUT_OF_STOCK", false],
    ["preorder", false],
  ])("reads availability %j as in stock: %s", (availability, expected) => {
    expect(parseValues({ availability }).isInStock).toBe(expected);
  });
});

describe("other fields", () => {
  it("keeps the http(s) images, the main one first", () => {
    const item = parseValues({
      additional_image_link: "https://img.example/w_1,h_1/b.jpg, ftp://img.example/c.jpg",
      image_link: "https://img.example/a.jpg",
    });

    expect(item.imageUrls).toEqual([
      "https://img.example/a.jpg",
      "https://img.example/w_1,h_1/b.jpg",
    ]);
  });

  it.each([
    ["012345678905", "00012345678905"],
    ["0000000000000", null],
    ["3.6E+12", null],
  ])("reads the GTIN %j as %j", (gtin, expected) => {
    expect(parseValues({ gtin }).gtin).toBe(expected);
  });
});

describe("invalid rows", () => {
  it.each([
    [{ price: "free" }, 'price must be one amount such as 18.00 USD, got "free"'],
    [{ price: "$10 - $20" }, 'price must be one amount such as 18.00 USD, got "$10 - $20"'],
    [{ price: "-5 USD" }, 'price must be one amount such as 18.00 USD, got "-5 USD"'],
    [{ price: ".99 USD" }, 'price must be one amount such as 18.00 USD, got ".99 USD"'],
    [{ price: "from 9 USD" }, 'price must be one amount such as 18.00 USD, got "from 9 USD"'],
    [{ price: "0.00 USD" }, 'price must be positive, got "0.00 USD"'],
    [{ price: "1.234 EUR" }, 'price is ambiguous; write it with two decimals, got "1.234 EUR"'],
    [{ price: "20.00" }, 'price names no currency; pass --currency, got "20.00"'],
    [{ sale_price: "9 EUR" }, 'sale_price must be in USD, got "9 EUR"'],
    [{ availability: "soon" }, 'availability must be in_stock or out_of_stock, got "soon"'],
    [{ brand: "" }, 'brand is required, got ""'],
  ])("skips %j", (values, message) => {
    expect(parseValues(values).message).toBe(message);
  });

  it.each([
    [{ link: "javascript:alert(1)" }, "invalid_link"],
    [{ title: "Cr\uFFFDme" }, "invalid_text"],
    [{ price: "99999999999 USD" }, "invalid_price"],
    [{ sale_price: "9 USD", sale_price_effective_date: "01/02/2027" }, "invalid_sale_dates"],
  ])("skips %j as %s", (values, reason) => {
    expect(parseValues(values).reason).toBe(reason);
  });

  it("either parses or skips a row, whatever one of its cells holds", () => {
    const columns = fc.constantFrom(
      ...Object.keys(SERUM),
      "size",
      "color",
      "sale_price",
      "currency",
    );
    const texts = fc.oneof(fc.string({ unit: "binary" }), fc.stringMatching(/^[\d., $gmlx(-]*$/));
    fc.assert(
      fc.property(columns, texts, (column, text) => {
        const result = parseValues({ [column]: text });
        expect(result instanceof RowError || result.name !== "").toBe(true);
      }),
      { numRuns: 2000 },
    );
  });
});
