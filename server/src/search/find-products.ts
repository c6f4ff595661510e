import { desc, eq, inArray, sql } from "drizzle-orm";
import { sortBy } from "es-toolkit";
import {
  matchTrendingStats,
  summaryColumns,
  toProductSummary,
} from "../catalog/product-summary.js";
import type { ProductSummary } from "../catalog/schemas.js";
import type { Queryable } from "../db/client.js";
import { brands, products } from "../db/schema/products.js";
import { productSearchDocuments, productStats, trendingStats } from "../db/schema/stats.js";

const MAX_PRODUCT_COUNT = 20;
const POPULAR_PRODUCT_COUNT = 1000;

const { productId, creatorCount, terms } = productSearchDocuments;

/** Fills the result for a common word, without reading its thousands of other matches. */
async function matchPopularProducts(db: Queryable, tsquery: string): Promise<string[]> {
  const popular = db
    .select()
    .from(productSearchDocuments)
    .orderBy(desc(creatorCount), desc(productId))
    .limit(POPULAR_PRODUCT_COUNT)
    .as("popular");
  const rows = await db
    .select({ productId: popular.productId })
    .from(popular)
    .where(sql`${popular.terms} @@ ${tsquery}::tsquery`)
    .orderBy(desc(popular.creatorCount), desc(popular.productId))
    .limit(MAX_PRODUCT_COUNT);
  return rows.map((row) => row.productId);
}

async function matchAllProducts(db: Queryable, tsquery: string): Promise<string[]> {
  const rows = await db
    .select({ productId })
    .from(productSearchDocuments)
    .where(sql`${terms} @@ ${tsquery}::tsquery`)
    // "+ 0" rules out the popularity index, which the planner would scan to its end for two common
    // words that never occur together.
    .orderBy(desc(sql`${creatorCount} + 0`), desc(productId))
    .limit(MAX_PRODUCT_COUNT);
  return rows.map((row) => row.productId);
}

/** Finds the products that match `tsquery`, those with the most creators first. */
export async function findProducts(
  db: Queryable,
  tsquery: string,
  now: Date,
): Promise<ProductSummary[]> {
  const popularIds = await matchPopularProducts(db, tsquery);
  const isComplete = popularIds.length === MAX_PRODUCT_COUNT;
  const ids = isComplete ? popularIds : await matchAllProducts(db, tsquery);
  if (ids.length === 0) return [];

  const rows = await db
    .select(summaryColumns)
    .from(products)
    .innerJoin(brands, eq(brands.id, products.brandId))
    .leftJoin(productStats, eq(productStats.productId, products.id))
    .leftJoin(trendingStats, matchTrendingStats(now))
    .where(inArray(products.id, ids));
  const summaries = rows.map((row) => toProductSummary(row, "allTime", now));
  return sortBy(summaries, [(summary) => ids.indexOf(summary.id)]);
}
