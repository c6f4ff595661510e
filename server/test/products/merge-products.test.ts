import { beforeEach, describe, expect, it } from "vitest";
import { resolveProductId } from "../../src/catalog/product-redirects.js";
import { mentionReports, mentions } from "../../src/db/schema/mentions.js";
import { removedSaves, savedProducts } from "../../src/db/schema/saves.js";
import { buildCatalogIndex } from "../../src/extraction/catalog-index.js";
import { extractMentions } from "../../src/extraction/extract-mentions.js";
import { getPriceHistory } from "../../src/prices/history.js";
import { loadExtractionCatalog } from "../../src/products/extraction-catalog.js";
import { mergeProducts } from "../../src/products/merge-products.js";
import { MS_PER_DAY } from "../../src/time.js";
import {
  getOffers,
  getProduct,
  importPrice,
  importRows,
  listProductNames,
  trackProduct,
} from "../feeds/imports.js";
import { runAlertCycle } from "../notifications/fixtures.js";
import { clock, db } from "../support/context.js";
import {
  createMention,
  createProduct,
  createSave,
  createUser,
  createVideo,
} from "../support/factories.js";

let source;
let target;

function importSource(values = {}) {
  return importRows([{ title: "Dewy Drops", price: "16.00 USD", ...values }], {
    retailer: "Shop B",
  });
}

function runMerge(from = source, into = target) {
  return mergeProducts(db, from.id, into.id, clock.now());
}

beforeEach(async () => {
  await importPrice("20.00");
  await importSource();
  target = await getProduct("Dew Serum");
  source = await getProduct("Dewy Drops");
});

describe("catalog", () => {
  it("moves the offers", async () => {
    await runMerge();

    expect(await getOffers()).toMatchObject([{ price: "16.00" }, { price: "20.00" }]);
  });

  it("keeps the cheaper of one retailer's two offers", async () => {
    await importRows([{}, { title: "Dewy Drops", price: "19.00 USD" }]);

    await runMerge();

    expect(await getOffers()).toMatchObject([{ price: "16.00" }, { price: "19.00" }]);
  });

  it("moves the history", async () => {
    clock.advance(MS_PER_DAY);

    await runMerge();

    const [firstDay] = await getPriceHistory(db, target.id, clock.now());
    expect(firstDay).toEqual({ date: "2027-01-09", price: "16.00" });
  });

  it("survives a later import", async () => {
    await runMerge();

    await importSource();

    expect(await listProductNames()).toEqual(["Dew Serum"]);
  });

  it("lets extraction find the surviving product by the merged name", async () => {
    await runMerge();
    const { products, aliases } = await loadExtractionCatalog(db);
    const video = {
      title: "",
      description: "Acme Dewy Drops",
      captions: [],
      hasPaidPromotion: false,
    };

    const result = extractMentions(buildCatalogIndex(products, aliases), video);

    expect(result.mentions).toMatchObject([{ productId: target.id }]);
  });

  it("redirects an id through two merges", async () => {
    const survivor = await createProduct();

    await runMerge();
    await runMerge(target, survivor);

    expect(await resolveProductId(db, source.id)).toBe(survivor.id);
  });

  it("gives a target without offers the source's price", async () => {
    await importRows([{ title: "Balm", link: "" }]);

    await runMerge(source, await getProduct("Balm"));

    expect(await getProduct("Balm")).toMatchObject({ lowestPrice: "16.00", currency: "USD" });
  });

  it("gives a target without a stated size the source's size", async () => {
    await importSource({ title: "Dew Drops 30 ml" });

    await runMerge(await getProduct("Dew Drops"));

    expect(await getProduct()).toMatchObject({ lowestPrice: "16.00", referenceSize: "30 ml" });
  });

  it("refuses to merge a product into itself", async () => {
    await expect(runMerge(source, source)).rejects.toThrow("into itself");
  });

  it("refuses an id that is not a UUID", async () => {
    await expect(runMerge({ id: "serum" })).rejects.toThrow(
      'product id must be a UUID, got "serum"',
    );
  });
});

describe("mentions", () => {
  it("moves a mention with its review decision", async () => {
    const { id } = await createMention({ product: source, reviewStatus: "rejected" });

    await runMerge();

    expect(await db.select().from(mentions)).toMatchObject([
      { id, productId: target.id, reviewStatus: "rejected" },
    ]);
  });

  it("keeps the earliest of one video's mentions, sponsored if either is", async () => {
    const video = await createVideo();
    await createMention({ video, product: source, timestampSec: 10 });
    await createMention({ video, product: target, timestampSec: 90, sponsored: true });

    await runMerge();

    expect(await db.select().from(mentions)).toMatchObject([{ timestampSec: 10, sponsored: true }]);
  });

  it("keeps the reviewed one of a video's mentions", async () => {
    const video = await createVideo();
    await createMention({ video, product: source, timestampSec: 90, reviewStatus: "approved" });
    await createMention({ video, product: target, timestampSec: 10 });

    await runMerge();

    expect(await db.select().from(mentions)).toMatchObject([{ reviewStatus: "approved" }]);
  });

  it("moves the reports of a duplicate mention", async () => {
    const video = await createVideo();
    const duplicate = await createMention({ video, product: source, confidence: 0.5 });
    const kept = await createMention({ video, product: target });
    await db.insert(mentionReports).values({ mentionId: duplicate.id, reason: "wrong_time" });

    await runMerge();

    expect(await db.select().from(mentionReports)).toMatchObject([{ mentionId: kept.id }]);
  });
});

describe("saves", () => {
  it("moves a save with its price", async () => {
    await trackProduct("Dewy Drops");

    await runMerge();

    expect(await db.select().from(savedProducts)).toMatchObject([
      { productId: target.id, priceAtSave: "16.00" },
    ]);
  });

  it("leaves one save to a user who had both", async () => {
    await createSave({ user: await trackProduct("Dew Serum"), product: source });

    await runMerge();

    expect(await db.select().from(savedProducts)).toMatchObject([{ priceAtSave: "20.00" }]);
  });

  it("moves a removed save that Undo can restore", async () => {
    const times = { savedAt: clock.now(), removedAt: clock.now() };
    const user = await createUser();
    await db.insert(removedSaves).values({ userId: user.id, productId: source.id, ...times });

    await runMerge();

    expect(await db.select().from(removedSaves)).toMatchObject([{ productId: target.id }]);
  });

  it("sends no alert for the lower price that the merge brings", async () => {
    await trackProduct("Dew Serum");

    await runMerge();

    expect(await runAlertCycle()).toEqual([]);
  });

  it("still alerts for a later drop", async () => {
    await trackProduct("Dew Serum");
    await runMerge();

    await importSource({ price: "14.00 USD" });

    expect(await runAlertCycle()).toHaveLength(1);
  });

  it("keeps the 24-hour limit of an alert for the source", async () => {
    await trackProduct("Dewy Drops");
    await importSource({ price: "14.00 USD" });
    expect(await runAlertCycle()).toHaveLength(1);
    await runMerge();

    await importSource({ price: "12.00 USD" });

    expect(await runAlertCycle()).toEqual([]);
  });

  it("restarts a save in another currency at the target's price", async () => {
    await importRows([{ title: "Dagg Serum", price: "200.00 SEK" }], { retailer: "Shop C" });
    await trackProduct("Dagg Serum");

    await runMerge(await getProduct("Dagg Serum"));

    expect(await db.select().from(savedProducts)).toMatchObject([{ priceAtSave: "20.00" }]);
  });
});
