import fc from "fast-check";
import { expect, it } from "vitest";
import { storeMentions } from "../../src/ingestion/store-mentions.js";
import { db } from "../support/context.js";
import { createProduct, createVideo } from "../support/factories.js";
import { listMentions } from "./support.js";

const DISCLOSURE = { reason: "video_disclosure", source: "title", evidence: "#ad" };

async function createExtractionArbitrary() {
  const products = [await createProduct(), await createProduct(), await createProduct()];
  const fields = {
    productId: fc.constantFrom(...products.map((product) => product.id)),
    confidence: fc.double({ min: 0, max: 1, noNaN: true }),
    timestampSec: fc.option(fc.nat(3600)),
    quote: fc.string({ unit: "grapheme" }),
    sponsorship: fc.constantFrom(null, DISCLOSURE),
  };
  const mention = fc.record(fields, { noNullPrototype: true });
  return fc.uniqueArray(mention, { selector: ({ productId }) => productId });
}

it("leaves exactly the last extraction's mentions, whatever was stored before", async () => {
  const video = await createVideo();

  await fc.assert(
    fc.asyncProperty(await createExtractionArbitrary(), async (extracted) => {
      await storeMentions(db, video, extracted);

      const stored = await listMentions();
      expect(stored).toHaveLength(extracted.length);
      for (const mention of extracted) {
        expect(stored).toContainEqual(expect.objectContaining(mention));
      }
    }),
    { numRuns: 50 },
  );
});

it("writes nothing when any extraction is stored a second time", async () => {
  const video = await createVideo();

  await fc.assert(
    fc.asyncProperty(await createExtractionArbitrary(), async (extracted) => {
      await storeMentions(db, video, extracted);

      const changes = await storeMentions(db, video, extracted);

      expect(changes).toEqual({ insertedCount: 0, updatedCount: 0, deletedCount: 0 });
    }),
    { numRuns: 50 },
  );
});
