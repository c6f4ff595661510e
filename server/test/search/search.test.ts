import fc from "fast-check";
import { beforeEach, describe, expect, it } from "vitest";
import { refreshCatalog } from "../../src/catalog/refresh-catalog.js";
import { brandAliases } from "../../src/db/schema/products.js";
import { createSearchHandlers } from "../../src/search/handlers.js";
import { createMany, createMentionedProduct, getNames } from "../catalog/support.js";
import { createTestApi } from "../support/api.js";
import { clock, context, db, getDaysAgo } from "../support/context.js";
import { createCreator } from "../support/factories.js";

const api = createTestApi(createSearchHandlers(context));

async function getResults(q) {
  const response = await api.get("/search").query({ q }).expect(200);
  return response.body;
}

async function getRefreshedResults(q) {
  await refreshCatalog(db, clock.now());
  return getResults(q);
}

describe("matching", () => {
  const CATALOG = [
    { brand: "L’Oréal Paris", name: "Anti-Aging Cream" },
    { brand: "e.l.f.", name: "Grip Primer" },
    { brand: "Fenn & Tarrow", name: "Rosehip Face Oil" },
    { brand: "Wrenna's", name: "Curl Custard" },
    { brand: "Helomi", name: "Daily Veil SPF 50" },
    { brand: "La Roche-Posay", name: "Sun Fluid SPF30+" },
    { brand: "Dr.Jart+", name: "Cœur Niacinamide Eraser" },
    { brand: "NARS", name: "The Lipstick" },
  ];

  beforeEach(async () => {
    await Promise.all(CATALOG.map((values) => createMentionedProduct(values)));
    await refreshCatalog(db, clock.now());
  });

  describe.each([
    ["Anti-Aging Cream", ["loreal", "l'oreal", "L’ORÉAL", "l oreal", "antiaging", "anti aging"]],
    ["Grip Primer", ["elf", "e.l.f.", "e l f", "gr", "g p", "primer elf", "efl", "elf primre"]],
    ["Rosehip Face Oil", ["fenn and tarrow", "fenn & tarrow", "fenn&tarrow", "faceoil"]],
    ["Curl Custard", ["wrennas", "wrenna's", "wrenna", "wrenas"]],
    ["Daily Veil SPF 50", ["spf50", "spf 50", "sfp 50"]],
    ["Sun Fluid SPF30+", ["spf30", "spf 30", "la roche posay", "larocheposay", "le roche"]],
    ["Cœur Niacinamide Eraser", ["dr jart", "dr. jart", "drjart", "coeur", "naicin"]],
    ["The Lipstick", ["the", "lip stick", "lipstik"]],
  ])("%s", (name, queries) => {
    it.each(queries)("is the only result of %j", async (query) => {
      const { products } = await getResults(query);

      expect(getNames(products)).toEqual([name]);
    });
  });

  it.each(["helomi lipstick", "cxstxrd", "zz", "&|", "':*", "!(<->)\\", "💄💄"])(
    "finds nothing for %j",
    async (query) => {
      expect(await getResults(query)).toEqual({ products: [], creators: [] });
    },
  );

  it("finds a product by prefixes of its words in any order", async () => {
    const wordsArbitrary = fc.shuffledSubarray(["Fenn", "Tarrow", "Rosehip", "Face", "Oil"], {
      minLength: 1,
    });
    const lengthArbitrary = fc.integer({ min: 2, max: 7 });

    const property = fc.asyncProperty(wordsArbitrary, lengthArbitrary, async (words, length) => {
      const { products } = await getResults(words.map((word) => word.slice(0, length)).join(" "));

      expect(getNames(products)).toContain("Rosehip Face Oil");
    });
    await fc.assert(property, { numRuns: 50 });
  });

  it("finds a product despite any one typo", async () => {
    const text = "tarrow rosehip oil";
    const typoArbitrary = fc
      .tuple(fc.nat(text.length - 1), fc.constantFrom(..."abcdefghijklmnopqrstuvwxyz09 "))
      .chain(([index, character]) =>
        fc.constantFrom(
          [...text].toSpliced(index, 1),
          [...text].toSpliced(index, 0, character),
          [...text].toSpliced(index, 1, character),
          [...text].toSpliced(index, 2, text.charAt(index + 1), text.charAt(index)),
        ),
      );

    const property = fc.asyncProperty(typoArbitrary, async (characters) => {
      const { products } = await getResults(characters.join(""));

      expect(getNames(products)).toEqual(["Rosehip Face Oil"]);
    });
    await fc.assert(property, { numRuns: 100 });
  });

  it("replies without a server error to any text", async () => {
    const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: "binary", maxLength: 50 }));

    const property = fc.asyncProperty(textArbitrary, async (q) => {
      const response = await api.get("/search").query({ q });

      expect(response.status).toBeOneOf([200, 400]);
    });
    await fc.assert(property, { numRuns: 100 });
  });
});

describe("products", () => {
  it("finds a product by an alias of its brand", async () => {
    const { brandId } = await createMentionedProduct({ brand: "Fenn & Tarrow", name: "Clay Mask" });
    await db.insert(brandAliases).values({ brandId, alias: "FTB", normalizedAlias: "ftb" });

    const { products } = await getRefreshedResults("ftb mask");

    expect(getNames(products)).toEqual(["Clay Mask"]);
  });

  it("omits a product without a visible mention", async () => {
    await createMentionedProduct({ name: "Clay Mask" }, [{ confidence: 0.5 }]);

    const { products } = await getRefreshedResults("clay");

    expect(products).toEqual([]);
  });

  it("orders by the all-time creator count", async () => {
    await createMentionedProduct({ name: "New Mask" });
    await createMentionedProduct(
      { name: "Old Mask" },
      Array(2).fill({ publishedAt: getDaysAgo(90) }),
    );

    const { products } = await getRefreshedResults("mask");

    expect(products).toMatchObject([
      { name: "Old Mask", creatorCount: 2, mentionCount: 2 },
      { name: "New Mask", creatorCount: 1, mentionCount: 1 },
    ]);
  });

  it("assumes no typo when the query has a match", async () => {
    await createMentionedProduct({ name: "Clay Mask" });
    await createMentionedProduct({ name: "Paper Musk" });

    const { products } = await getRefreshedResults("musk");

    expect(getNames(products)).toEqual(["Paper Musk"]);
  });

  it("prefers a correction to a whole word over one to a prefix", async () => {
    await createMentionedProduct({ brand: "NARS", name: "Blush" });
    await createMentionedProduct({ name: "Pore Eraser" }, [{}, {}]);

    const { products } = await getRefreshedResults("nras");

    expect(getNames(products)).toEqual(["Blush"]);
  });

  it("corrects a typo that is a word of another product", async () => {
    await createMentionedProduct({ name: "Clay Mask" });
    await createMentionedProduct({ name: "Paper Musk" });

    const { products } = await getRefreshedResults("clay musk");

    expect(getNames(products)).toEqual(["Clay Mask"]);
  });
});

describe("creators", () => {
  it.each(["lucia", "luminosa lucía", "lu", "lumniosa"])("finds a creator by %j", async (query) => {
    await createCreator({ name: "Lucía Luminosa" });

    const { creators } = await getRefreshedResults(query);

    expect(getNames(creators)).toEqual(["Lucía Luminosa"]);
  });

  it("orders by subscriber count, hidden counts last", async () => {
    await createCreator({ name: "Mina Hidden" });
    await createCreator({ name: "Mina Small", subscriberCount: 5 });
    await createCreator({ name: "Mina Large", subscriberCount: 90 });

    const { creators } = await getRefreshedResults("mina");

    expect(getNames(creators)).toEqual(["Mina Large", "Mina Small", "Mina Hidden"]);
  });
});

describe("limits", () => {
  it("replies with at most 20 products and 10 creators", async () => {
    await createMany(21, () => createMentionedProduct({ name: "Glow Serum" }));
    await createMany(11, () => createCreator({ name: "Glow Diaries" }));

    const { products, creators } = await getRefreshedResults("glow");

    expect([products.length, creators.length]).toEqual([20, 10]);
  });

  it.each(["a", " a ", "a\0b", "a".repeat(101)])("rejects the query %j", async (q) => {
    const response = await api.get("/search").query({ q });

    expect([response.status, response.body.code]).toEqual([400, "invalid_request"]);
  });
});
