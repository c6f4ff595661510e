import { orderBy } from "es-toolkit";
import fc from "fast-check";
import { expect, it } from "vitest";
import { refreshCatalog } from "../../src/catalog/refresh-catalog.js";
import { products } from "../../src/db/schema/products.js";
import { MS_PER_DAY } from "../../src/time.js";
import { clock, db, getDaysAgo } from "../support/context.js";
import { api, createMany, createMentionedProduct, getAllPages, getRefreshed } from "./support.js";

// Each field has few distinct values, so that ties span page boundaries.
const mentionArbitrary = fc.record({
  sponsored: fc.boolean(),
  publishedAt: fc.constantFrom(0, 1.5, 29).map(getDaysAgo),
});
const catalogArbitrary = fc.array(
  fc.tuple(
    fc.record({ priceDropPercent: fc.constantFrom(0, 100 / 3) }),
    fc.array(mentionArbitrary, { minLength: 1, maxLength: 3 }),
  ),
  { minLength: 21, maxLength: 50 },
);

it.each([
  ["most_loved", ["loveScore", "creatorCount", "id"]],
  ["newest_mention", ["lastMentionAt", "creatorCount", "id"]],
  ["price_drop", ["priceDropPercent", "loveScore", "creatorCount", "id"]],
])("pages through every product once under %s, ordered by %j", async (sort, sortFields) => {
  const property = fc.asyncProperty(catalogArbitrary, async (catalog) => {
    await db.delete(products);
    const rows = await Promise.all(catalog.map((entry) => createMentionedProduct(...entry)));
    await refreshCatalog(db, clock.now());

    const pages = await getAllPages(() => api.get("/products").query({ sort }));

    const items = pages.flatMap((page) => page.items);
    expect(items.map((item) => item.id).sort()).toEqual(rows.map((row) => row.id).sort());
    expect(items).toEqual(orderBy(items, sortFields, ["desc"]));
  });
  await fc.assert(property, { numRuns: 5 });
});

it("ends a list of 40 products after two pages of 20", async () => {
  await createMany(40, () => createMentionedProduct({ category: "hair" }));
  await refreshCatalog(db, clock.now());

  const pages = await getAllPages(() => api.get("/products?category=hair"));

  expect(pages.map((page) => page.items.length)).toEqual([20, 20]);
});

it("repeats no product when scores decay between two pages", async () => {
  await createMany(21, () => createMentionedProduct());
  const firstPage = await getRefreshed("/products");
  clock.advance(MS_PER_DAY);

  const secondPage = await getRefreshed(`/products?cursor=${firstPage.nextCursor}`);

  expect(secondPage.items).toHaveLength(1);
});

it("rejects the cursor of another sort", async () => {
  await createMany(21, () => createMentionedProduct());
  const { nextCursor } = await getRefreshed("/products?sort=price_drop");

  const response = await api.get("/products").query({ sort: "most_loved", cursor: nextCursor });

  expect([response.status, response.body.code]).toEqual([400, "invalid_request"]);
});
