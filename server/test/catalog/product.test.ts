import { describe, expect, it } from "vitest";
import { productRedirects } from "../../src/db/schema/products.js";
import { db, getDaysAgo } from "../support/context.js";
import { createCreator, createProduct } from "../support/factories.js";
import {
  api,
  createMany,
  createMentionedProduct,
  getAllPages,
  getRefreshed,
  UNKNOWN_ID,
} from "./support.js";

async function getProductWithMentions(mentionValues) {
  const product = await createMentionedProduct({}, mentionValues);
  return getRefreshed(`/products/${product.id}`);
}

describe("GET /products/:id", () => {
  it("counts every mention, and scores those of the last 30 days", async () => {
    const product = await getProductWithMentions([{}, { publishedAt: getDaysAgo(90) }]);

    expect(product).toMatchObject({ creatorCount: 2, mentionCount: 2, loveScore: 4 });
  });

  it("breaks the score down into its terms", async () => {
    const creator = await createCreator();
    const publishedAt = getDaysAgo(30);

    const product = await getProductWithMentions([
      { publishedAt, creator },
      { publishedAt, creator },
      { publishedAt, sponsored: true },
    ]);

    expect(product.scoreBreakdown).toEqual({
      terms: [
        { type: "organic_creators", count: 1, weight: 3 },
        { type: "organic_mentions", count: 2, weight: 1 },
        { type: "sponsored_mentions", count: 1, weight: 0.5 },
      ],
      recencyFactor: 0.5,
    });
  });

  it("has no score without a recent mention", async () => {
    const product = await getProductWithMentions([{ publishedAt: getDaysAgo(31) }]);

    expect(product).toMatchObject({ loveScore: 0, scoreBreakdown: null, mentionCount: 1 });
  });

  it("neither lists nor counts a hidden mention", async () => {
    const product = await getProductWithMentions([{ confidence: 0.69 }]);

    expect(product).toMatchObject({ mentions: [], mentionCount: 0, lastMentionAt: null });
  });

  it("flags only the sponsored mention, with its reason", async () => {
    const product = await getProductWithMentions([
      { sponsored: true },
      { publishedAt: getDaysAgo(1) },
    ]);

    expect(product.mentions).toMatchObject([
      { sponsored: true, sponsorship: { reason: "paid_promotion" } },
      { sponsored: false, sponsorship: null },
    ]);
  });

  it("counts the videos in which each creator mentions the product", async () => {
    const creator = await createCreator();

    const product = await getProductWithMentions([
      { creator },
      { creator },
      { publishedAt: getDaysAgo(1) },
    ]);

    expect(product.mentions.map((mention) => mention.creatorVideoCount)).toEqual([2, 2, 1]);
  });

  it("holds at most 10 mentions and 5 avatars", async () => {
    const creators = await createMany(11, (index) => createCreator({ avatarUrl: `${index}.jpg` }));

    const product = await getProductWithMentions(creators.map((creator) => ({ creator })));

    expect([product.mentions.length, product.creatorAvatarUrls.length]).toEqual([10, 5]);
  });

  it("serves the product that an id was merged into", async () => {
    const target = await createProduct({ name: "Cloud Cream" });
    await db.insert(productRedirects).values({ mergedProductId: UNKNOWN_ID, productId: target.id });

    const product = await getRefreshed(`/products/${UNKNOWN_ID}`);

    expect(product).toMatchObject({ id: target.id, name: "Cloud Cream" });
  });

  it("replies not_found to an unknown id", async () => {
    const response = await api.get(`/products/${UNKNOWN_ID}`);

    expect([response.status, response.body.code]).toEqual([404, "not_found"]);
  });
});

describe("GET /products/:id/mentions", () => {
  it.each([
    ["all", ["Paid", "Unpaid"]],
    ["sponsored", ["Paid"]],
    ["organic", ["Unpaid"]],
  ])("lists %s mentions, newest first", async (filter, expectedQuotes) => {
    const product = await createMentionedProduct({}, [
      { quote: "Unpaid", publishedAt: getDaysAgo(400) },
      { quote: "Paid", sponsored: true },
    ]);

    const page = await getRefreshed(`/products/${product.id}/mentions?filter=${filter}`);

    expect(page.items.map((mention) => mention.quote)).toEqual(expectedQuotes);
  });

  it("pages through mentions of the same date once each", async () => {
    const product = await createMentionedProduct({}, Array(25).fill({}));

    const pages = await getAllPages(() => api.get(`/products/${product.id}/mentions`));

    expect(pages.map((page) => page.items.length)).toEqual([20, 5]);
    expect(new Set(pages.flatMap((page) => page.items.map((item) => item.id))).size).toBe(25);
  });

  it("replies not_found to an unknown id", async () => {
    const response = await api.get(`/products/${UNKNOWN_ID}/mentions`);

    expect([response.status, response.body.code]).toEqual([404, "not_found"]);
  });
});
