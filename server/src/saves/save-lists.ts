import { and, eq } from "drizzle-orm";
import {
  matchTrendingStats,
  summaryColumns,
  toProductSummary,
} from "../catalog/product-summary.js";
import type { Context } from "../context.js";
import { brands, products } from "../db/schema/products.js";
import { savedProducts } from "../db/schema/saves.js";
import { productStats, trendingStats } from "../db/schema/stats.js";
import { buildKeysetPage, createKeyset } from "../http/keyset.js";
import type { Page } from "../http/pagination.js";
import type { Save, SavedProduct } from "./routes.js";

const PRODUCT_PAGE_SIZE = 20;
const SAVE_PAGE_SIZE = 1000;

const { productId, priceAtSave, savedAt } = savedProducts;
const keyset = createKeyset({ savedAt, productId });

export async function listSaves(
  { db }: Context,
  userId: string,
  cursor?: string,
): Promise<Page<Save>> {
  const rows = await db
    .select({ save: { productId, priceAtSave }, sortKey: keyset.columns })
    .from(savedProducts)
    .where(and(eq(savedProducts.userId, userId), keyset.isAfter(cursor)))
    .orderBy(...keyset.order)
    .limit(SAVE_PAGE_SIZE + 1);
  return buildKeysetPage(rows, SAVE_PAGE_SIZE, (row) => row.save);
}

export async function listSavedProducts(
  { db, clock }: Context,
  userId: string,
  cursor?: string,
): Promise<Page<SavedProduct>> {
  const now = clock.now();
  const rows = await db
    .select({
      ...summaryColumns,
      save: { productId, priceAtSave, savedAt },
      sortKey: keyset.columns,
    })
    .from(savedProducts)
    .innerJoin(products, eq(products.id, productId))
    .innerJoin(brands, eq(brands.id, products.brandId))
    .leftJoin(productStats, eq(productStats.productId, products.id))
    .leftJoin(trendingStats, matchTrendingStats(now))
    .where(and(eq(savedProducts.userId, userId), keyset.isAfter(cursor)))
    .orderBy(...keyset.order)
    .limit(PRODUCT_PAGE_SIZE + 1);

  return buildKeysetPage(rows, PRODUCT_PAGE_SIZE, (row) => {
    return { ...row.save, product: toProductSummary(row, "allTime", now) };
  });
}
