import { createCatalogHandlers } from "../../src/catalog/handlers.js";
import { refreshCatalog } from "../../src/catalog/refresh-catalog.js";
import { createTestApi } from "../support/api.js";
import { clock, context, db } from "../support/context.js";
import { createMention, createProduct } from "../support/factories.js";

export const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

export const api = createTestApi(createCatalogHandlers(context, { trendingCacheTtlMs: 0 }));

/** Refreshes the catalog, then returns the body of GET `path`. */
export async function getRefreshed(path) {
  await refreshCatalog(db, clock.now());
  const response = await api.get(path).expect(200);
  return response.body;
}

export function createMany(count, createOne) {
  return Promise.all(Array.from({ length: count }, (_, index) => createOne(index)));
}

/** Creates a product, and one mention of it for each element of `mentionValues`. */
export async function createMentionedProduct(values = {}, mentionValues = [{}]) {
  const product = await createProduct(values);
  await Promise.all(mentionValues.map((mention) => createMention({ product, ...mention })));
  return product;
}

/** Follows `nextCursor` to the end of a list, and returns the body of each page. */
export async function getAllPages(createRequest) {
  const pages = [];
  let cursor;
  do {
    const { body } = await createRequest().query({ cursor }).expect(200);
    pages.push(body);
    cursor = body.nextCursor;
  } while (cursor);
  return pages;
}

export function getNames(items) {
  return items.map((item) => item.name);
}
