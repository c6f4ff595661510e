import { describe, expect, it } from "vitest";
import { refreshCatalog } from "../../src/catalog/refresh-catalog.js";
import { MS_PER_DAY, MS_PER_HOUR } from "../../src/time.js";
import { clock, db, getDaysAgo } from "../support/context.js";
import { createCreator, createProduct } from "../support/factories.js";
import { api, createMentionedProduct, getNames, getRefreshed } from "./support.js";

async function listTrending(queryString = "") {
  const page = await getRefreshed(`/products?${queryString}`);
  return page.items;
}

describe("order", () => {
  it("ranks 4 organic creators above 5 sponsored mentions by one creator", async () => {
    const creator = await createCreator();
    await createMentionedProduct({ name: "B" }, Array(5).fill({ creator, sponsored: true }));
    await createMentionedProduct({ name: "A" }, Array(4).fill({}));

    expect(await listTrending()).toMatchObject([
      { name: "A", loveScore: 16 },
      { name: "B", loveScore: 2.5 },
    ]);
  });

  it("ranks a smaller recent sum above a larger old one", async () => {
    await createMentionedProduct({ name: "Old" }, Array(3).fill({ publishedAt: getDaysAgo(29) }));
    await createMentionedProduct({ name: "Recent" }, Array(2).fill({}));

    expect(getNames(await listTrending())).toEqual(["Recent", "Old"]);
  });

  it("breaks a tie by creator count", async () => {
    await createMentionedProduct({ id: "ffffffff-0000-4000-8000-000000000000" });
    await createMentionedProduct({}, Array(8).fill({ sponsored: true }));

    expect(await listTrending()).toMatchObject([
      { loveScore: 4, creatorCount: 8 },
      { loveScore: 4, creatorCount: 1 },
    ]);
  });

  it("sorts by the newest mention", async () => {
    await createMentionedProduct({ name: "Loved" }, Array(3).fill({ publishedAt: getDaysAgo(1) }));
    await createMentionedProduct({ name: "Newest" });

    expect(getNames(await listTrending("sort=newest_mention"))).toEqual(["Newest", "Loved"]);
  });

  it("sorts by price drop, then products without a drop by love score", async () => {
    await createMentionedProduct({ name: "Liked" });
    await createMentionedProduct({ name: "5% off", priceDropPercent: 5 }, [{}, {}]);
    await createMentionedProduct({ name: "Loved" }, [{}, {}, {}]);
    await createMentionedProduct({ name: "20% off", priceDropPercent: 20 });

    const names = getNames(await listTrending("sort=price_drop"));

    expect(names).toEqual(["20% off", "5% off", "Loved", "Liked"]);
  });
});

describe("inclusion", () => {
  it.each(["most_loved", "newest_mention", "price_drop"])(
    "lists only products mentioned in the last 30 days under %s",
    async (sort) => {
      await createProduct({ name: "Never" });
      await createMentionedProduct({ name: "Day 30" }, [{ publishedAt: getDaysAgo(30) }]);
      await createMentionedProduct({ name: "Day 31" }, [{ publishedAt: getDaysAgo(31) }]);

      expect(getNames(await listTrending(`sort=${sort}`))).toEqual(["Day 30"]);
    },
  );

  it("filters by category", async () => {
    await createMentionedProduct({ name: "Shampoo", category: "hair" });
    await createMentionedProduct({ name: "Lipstick", category: "makeup" });

    expect(getNames(await listTrending("category=hair"))).toEqual(["Shampoo"]);
  });

  it.each([
    [{ confidence: 0.7 }, 1],
    [{ confidence: 0.69 }, 0],
    [{ confidence: 0.4, reviewStatus: "approved" }, 1],
    [{ confidence: 1, reviewStatus: "rejected" }, 0],
  ])("lists a product whose only mention has %o %i times", async (mention, expectedCount) => {
    await createMentionedProduct({}, [mention]);

    expect(await listTrending()).toHaveLength(expectedCount);
  });
});

describe("cards", () => {
  it("counts only the mentions of the last 30 days", async () => {
    const creator = await createCreator();
    await createMentionedProduct({}, [{ creator }, { creator }, { publishedAt: getDaysAgo(31) }]);

    expect(await listTrending()).toMatchObject([
      { creatorCount: 1, mentionCount: 2, loveScore: 5 },
    ]);
  });

  it("has the Sponsored badge for a sponsored mention of any date", async () => {
    await createMentionedProduct({}, [{}, { sponsored: true, publishedAt: getDaysAgo(200) }]);

    expect(await listTrending()).toMatchObject([
      { hasSponsoredMention: true, sponsoredMentionCount: 0 },
    ]);
  });

  it("has no Sponsored badge for a hidden sponsored mention", async () => {
    await createMentionedProduct({}, [{}, { sponsored: true, confidence: 0.5 }]);

    expect(await listTrending()).toMatchObject([{ hasSponsoredMention: false }]);
  });

  it("shows the avatars of the counted creators, newest mention first", async () => {
    await createMentionedProduct({}, [
      { creator: await createCreator({ avatarUrl: "old.jpg" }), publishedAt: getDaysAgo(31) },
      { creator: await createCreator({ avatarUrl: "second.jpg" }), publishedAt: getDaysAgo(2) },
      { creator: await createCreator({ avatarUrl: null }), publishedAt: getDaysAgo(1) },
      { creator: await createCreator({ avatarUrl: "first.jpg" }) },
    ]);

    expect(await listTrending()).toMatchObject([
      { creatorAvatarUrls: ["first.jpg", "second.jpg"] },
    ]);
  });
});

describe("while the worker is down", () => {
  async function listTrendingAfter(durationMs) {
    await refreshCatalog(db, clock.now());
    clock.advance(durationMs);
    const response = await api.get("/products");
    return response.body.items;
  }

  it("keeps a price current for 72 hours", async () => {
    await createMentionedProduct();

    expect(await listTrendingAfter(72 * MS_PER_HOUR)).toMatchObject([{ priceStatus: "current" }]);
  });

  it("serves an older price as outdated and without a drop", async () => {
    await createMentionedProduct({ priceDropPercent: 10 });

    expect(await listTrendingAfter(72 * MS_PER_HOUR + 1)).toMatchObject([
      { lowestPrice: "20.00", priceStatus: "outdated", priceDropPercent: 0 },
    ]);
  });

  it("omits a product whose last mention left the window", async () => {
    await createMentionedProduct();

    expect(await listTrendingAfter(31 * MS_PER_DAY)).toEqual([]);
  });
});
