import { countDistinct, gt, inArray, isNotNull, sql } from "drizzle-orm";
import { v7 as createUuid } from "uuid";
import type { Category } from "../categories.js";
import { productKeys } from "../db/schema/offers.js";
import { products } from "../db/schema/products.js";
import { assignBrandIds } from "../products/brands.js";
import { insertRows, isAnyOf } from "../db/bulk-rows.js";
import { getGtinKey, getItemGroupKey, getNameKey } from "../products/product-keys.js";
import { findCommonName } from "./display-name.js";
import type { ImportJob } from "./import-job.js";
import type { FeedItem } from "./parse-item.js";
import { readGroups, stagedGroups, stagedItems, type Group } from "./staging-tables.js";

/** A retailer may list one article twice. A GTIN on more products than that is a placeholder. */
const MAX_GROUPS_PER_GTIN = 2;

type Product = typeof products.$inferSelect;

interface StagedRow {
  key: string;
  gtin: string | null;
  item: FeedItem;
}

interface ItemGroup {
  groupKey: string;
  brand: string;
  name: string;
  category: Category;
  identifierKeys: string[];
}

async function removePlaceholderGtins({ transaction }: ImportJob): Promise<void> {
  const placeholders = transaction
    .select({ gtin: stagedItems.gtin })
    .from(stagedItems)
    .where(isNotNull(stagedItems.gtin))
    .groupBy(stagedItems.gtin)
    .having(gt(countDistinct(stagedItems.groupKey), MAX_GROUPS_PER_GTIN));
  await transaction
    .update(stagedItems)
    .set({ gtin: null })
    .where(inArray(stagedItems.gtin, placeholders));
}

function toItemGroup(rows: Group<StagedRow>, retailer: string): ItemGroup {
  const { groupKey, hasGroupId, brand, category } = rows[0].item;
  const identifierKeys = rows.flatMap(({ gtin }) => (gtin ? getGtinKey(gtin) : []));
  if (hasGroupId) identifierKeys.push(getItemGroupKey(retailer, groupKey));
  const name = findCommonName(rows.map(({ item }) => item.name));
  return { groupKey, brand, name, category, identifierKeys };
}

function buildProduct(
  values: Pick<Product, "id" | "brandId" | "name" | "category" | "createdAt">,
): Product {
  return {
    ...values,
    imageUrls: [],
    imageRetailer: null,
    currency: null,
    referenceSize: null,
    lowestPrice: null,
    priceStatus: null,
    priceCheckedAt: null,
    priceDropPercent: 0,
  };
}

async function matchBatch(
  { transaction, now, summary }: ImportJob,
  itemGroups: ItemGroup[],
): Promise<void> {
  const groups = (await assignBrandIds(transaction, itemGroups)).map((group) => {
    return { ...group, keys: [...group.identifierKeys, getNameKey(group.brandId, group.name)] };
  });
  const allKeys = groups.flatMap((group) => group.keys);
  const knownKeys = await transaction
    .select()
    .from(productKeys)
    .where(isAnyOf(productKeys.key, allKeys));
  const productIdByKey = new Map(knownKeys.map(({ key, productId }) => [key, productId]));

  const newProducts: Product[] = [];
  const newKeys: (typeof productKeys.$inferSelect)[] = [];
  const matches: (typeof stagedGroups.$inferSelect)[] = [];
  for (const { groupKey, brandId, name, category, keys } of groups) {
    const knownId = keys.map((key) => productIdByKey.get(key)).find((id) => id !== undefined);
    const productId = knownId ?? createUuid();
    if (!knownId) {
      newProducts.push(buildProduct({ id: productId, brandId, name, category, createdAt: now }));
    }
    for (const key of keys) {
      if (productIdByKey.has(key)) continue;
      productIdByKey.set(key, productId);
      newKeys.push({ key, productId });
    }
    matches.push({ groupKey, productId, commonName: name });
  }

  await insertRows(transaction, products, newProducts);
  await insertRows(transaction, productKeys, newKeys);
  await insertRows(transaction, stagedGroups, matches);
  summary.createdCount += newProducts.length;
}

/** Fills `stagedGroups` with the catalog product of each group of items, creating those that are new. */
export async function matchProducts(job: ImportJob): Promise<void> {
  await removePlaceholderGtins(job);
  const query = sql`
    select group_key as key, gtin, item from ${stagedItems}
    order by group_key collate "C", row_number`;
  for await (const groups of readGroups<StagedRow>(job.transaction, query)) {
    const itemGroups = groups.map((rows) => toItemGroup(rows, job.retailer));
    await matchBatch(job, itemGroups);
  }
  await job.transaction.execute(sql`analyze ${stagedGroups}`);
}
