import { uniqBy } from "es-toolkit";
import { v7 as createUuid } from "uuid";
import type { Queryable } from "../db/client.js";
import { brandAliases, brands } from "../db/schema/products.js";
import { insertRows, isAnyOf } from "../db/bulk-rows.js";
import { normalizeName } from "./normalize-name.js";

/**
 * Adds a `brandId` to each of `items`, by the brand's name or alias, and creates the brands that
 * are new. `transaction` must hold the catalog lock.
 */
export async function assignBrandIds<Item extends { brand: string }>(
  transaction: Queryable,
  items: Item[],
): Promise<(Item & { brandId: string })[]> {
  const keys = uniqBy(items, (item) => item.brand).map((item) => normalizeName(item.brand));
  const knownBrands = await transaction
    .select({ key: brands.normalizedName, id: brands.id })
    .from(brands)
    .where(isAnyOf(brands.normalizedName, keys))
    .unionAll(
      transaction
        .select({ key: brandAliases.normalizedAlias, id: brandAliases.brandId })
        .from(brandAliases)
        .where(isAnyOf(brandAliases.normalizedAlias, keys)),
    );

  const brandIdByKey = new Map(knownBrands.map(({ key, id }) => [key, id]));
  const newBrands: (typeof brands.$inferSelect)[] = [];
  const assignedItems = items.map((item) => {
    const normalizedName = normalizeName(item.brand);
    const brandId = brandIdByKey.get(normalizedName) ?? createUuid();
    if (!brandIdByKey.has(normalizedName)) {
      brandIdByKey.set(normalizedName, brandId);
      newBrands.push({ id: brandId, name: item.brand, normalizedName });
    }
    return { ...item, brandId };
  });
  await insertRows(transaction, brands, newBrands);
  return assignedItems;
}
