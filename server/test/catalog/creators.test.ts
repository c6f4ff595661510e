import { describe, expect, it } from "vitest";
import { refreshCatalog } from "../../src/catalog/refresh-catalog.js";
import { clock, db, getDaysAgo } from "../support/context.js";
import { createCreator, createMention } from "../support/factories.js";
import {
  api,
  createMany,
  createMentionedProduct,
  getAllPages,
  getNames,
  getRefreshed,
  UNKNOWN_ID,
} from "./support.js";

describe("GET /creators/:id", () => {
  it("counts the creator's visible mentions", async () => {
    const creator = await createCreator();
    await createMention({ creator, publishedAt: getDaysAgo(400) });
    await createMention({ creator, sponsored: true });
    await createMention({ creator, confidence: 0.5 });

    const detail = await getRefreshed(`/creators/${creator.id}`);

    expect(detail).toMatchObject({ mentionCount: 2, sponsoredMentionCount: 1 });
  });

  it("lists each product once, by its newest mention", async () => {
    const creator = await createCreator();
    await createMentionedProduct({ name: "Once" }, [{ creator, publishedAt: getDaysAgo(2) }]);
    await createMentionedProduct({ name: "Twice" }, [
      { creator, publishedAt: getDaysAgo(3) },
      { creator, publishedAt: getDaysAgo(1) },
    ]);

    const detail = await getRefreshed(`/creators/${creator.id}`);

    expect(detail.products).toMatchObject([
      { name: "Twice", mentionCount: 2, lastMentionAt: "2027-01-08T12:00:00.000Z" },
      { name: "Once", mentionCount: 1, lastMentionAt: "2027-01-07T12:00:00.000Z" },
    ]);
  });

  it.each([true, false])(
    "sets the Sponsored badge to %s from their own mention",
    async (sponsored) => {
      const creator = await createCreator();
      await createMentionedProduct({}, [{ creator, sponsored }, { sponsored: !sponsored }]);

      const detail = await getRefreshed(`/creators/${creator.id}`);

      expect(detail.products).toMatchObject([{ hasSponsoredMention: sponsored }]);
    },
  );

  it("pages through the products", async () => {
    const creator = await createCreator();
    await createMany(23, () => createMention({ creator }));
    await refreshCatalog(db, clock.now());

    const pages = await getAllPages(() => api.get(`/creators/${creator.id}`));

    expect(pages.map((page) => page.products.length)).toEqual([20, 3]);
  });

  it("serves a creator without mentions", async () => {
    const creator = await createCreator();

    const detail = await getRefreshed(`/creators/${creator.id}`);

    expect(detail).toMatchObject({ mentionCount: 0, products: [], nextCursor: null });
  });

  it("replies not_found to an unknown id", async () => {
    const response = await api.get(`/creators/${UNKNOWN_ID}`);

    expect([response.status, response.body.code]).toEqual([404, "not_found"]);
  });
});

describe("GET /creators", () => {
  it("orders by subscriber count, hidden counts last", async () => {
    await createMention({ creator: await createCreator({ name: "Small", subscriberCount: 5 }) });
    await createMention({ creator: await createCreator({ name: "Hidden" }) });
    await createMention({ creator: await createCreator({ name: "Large", subscriberCount: 90 }) });

    const page = await getRefreshed("/creators");

    expect(getNames(page.items)).toEqual(["Large", "Small", "Hidden"]);
  });

  it("omits a creator without a visible mention", async () => {
    await createMention({ confidence: 0.5 });

    expect(await getRefreshed("/creators")).toEqual({ items: [], nextCursor: null });
  });

  it("pages through the creators", async () => {
    await createMany(21, () => createMention());
    await refreshCatalog(db, clock.now());

    const pages = await getAllPages(() => api.get("/creators"));

    expect(pages.map((page) => page.items.length)).toEqual([20, 1]);
  });
});
