import fc from "fast-check";
import { expect, it } from "vitest";
import { parseCaptions } from "../../src/extraction/captions.js";
import { buildCatalogIndex } from "../../src/extraction/catalog-index.js";
import { extractFrom, listVisibleIds, PRODUCTS } from "./fixtures.js";

const productArbitrary = fc.constantFrom(...PRODUCTS);
const fragmentArbitrary = fc.oneof(
  productArbitrary.map(({ brand, name }) => `${brand} ${name}`),
  fc.constantFrom(
    "\n",
    ".",
    "*",
    "=",
    "#ad",
    "gifted by",
    "not",
    "https://shop.example/a",
    "Pomlo",
  ),
  fc.lorem({ maxCount: 30 }),
  fc.string({ unit: "grapheme" }),
);
const textArbitrary = fc
  .array(fragmentArbitrary, { maxLength: 20 })
  .map((parts) => parts.join(" "));
const videoArbitrary = fc.record({
  title: textArbitrary,
  description: textArbitrary,
  captions: fc.array(fc.record({ startSec: fc.nat(600), text: textArbitrary }), { maxLength: 4 }),
});

function assertForEachMention(assertMention) {
  fc.assert(
    fc.property(videoArbitrary, (video) => {
      for (const mention of extractFrom(video).mentions) assertMention(mention, video);
    }),
  );
}

it("reports each product at most once", () => {
  fc.assert(
    fc.property(videoArbitrary, (video) => {
      const productIds = extractFrom(video).mentions.map((mention) => mention.productId);

      expect(productIds).toEqual([...new Set(productIds)]);
    }),
  );
});

it("keeps confidence between 0 and 1", () => {
  assertForEachMention(({ confidence }) => {
    expect(confidence).toBeGreaterThanOrEqual(0);
    expect(confidence).toBeLessThanOrEqual(1);
  });
});

it("gives every mention a one-line quote of at most 280 characters", () => {
  assertForEachMention(({ quote }) => expect(quote).toMatch(/^.{1,280}$/));
});

it("keeps links out of quotes and evidence", () => {
  assertForEachMention(({ quote, sponsorship }) => {
    expect(`${quote} ${sponsorship?.evidence}`).not.toContain("shop.example");
  });
});

it("takes every timestamp from a cue when there are no chapters", () => {
  assertForEachMention(({ timestampSec }, { captions }) => {
    expect([null, ...captions.map((cue) => cue.startSec)]).toContain(timestampSec);
  });
});

it("finds exactly the products of a list of full names", () => {
  fc.assert(
    fc.property(
      fc.shuffledSubarray(PRODUCTS),
      fc.constantFrom("\n", ", ", "\n- "),
      (products, separator) => {
        const description = products.map(({ brand, name }) => `${brand} ${name}`).join(separator);

        expect(listVisibleIds({ description })).toEqual(products.map(({ id }) => id).sort());
      },
    ),
  );
});

it("does not depend on the order of the catalog", () => {
  const catalogArbitrary = fc.shuffledSubarray(PRODUCTS, { minLength: PRODUCTS.length });
  fc.assert(
    fc.property(catalogArbitrary, videoArbitrary, (products, video) => {
      expect(extractFrom(video, buildCatalogIndex(products, []))).toEqual(extractFrom(video));
    }),
  );
});

it("accepts any text as a brand or a product name", () => {
  const nameArbitrary = fc.string({ unit: "grapheme" });
  fc.assert(
    fc.property(nameArbitrary, nameArbitrary, (brand, name) => {
      const index = buildCatalogIndex(
        [...PRODUCTS, { id: "other", brand, name, category: "hair" }],
        [],
      );

      expect(
        listVisibleIds({ description: `Pomlo Jelly Lip Oil\n${brand} ${name}` }, index),
      ).toContain("lip-oil");
    }),
  );
});

it("recovers each line of rolling captions once", async () => {
  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(fc.lorem(), { maxLength: 9 }), async (lines) => {
      const cues = lines.map(
        (line, index) =>
          `00:0${index}.000 --> 00:0${index}.900\n${lines[index - 1] ?? " "}\n${line}`,
      );

      const captions = await parseCaptions(["WEBVTT", ...cues].join("\n\n"), "vtt");

      expect(captions).toEqual(lines.map((text, startSec) => ({ startSec, text })));
    }),
  );
});
