import { eq, like, or } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { mergedProductNames, productKeys } from "../db/schema/offers.js";
import { brandAliases, brands, products } from "../db/schema/products.js";
import { lockCatalog } from "./catalog-lock.js";
import { mergeProducts } from "./merge-products.js";
import { normalizeName } from "./normalize-name.js";
import { getNameKey } from "./product-keys.js";

type Brand = typeof brands.$inferSelect;

interface AliasRequest {
  brand: string;
  alias: string;
  /** Allows an `alias` that is another brand of the catalog, which is then merged into `brand`. */
  merge?: boolean;
}

async function findBrand(db: Queryable, nameOrAlias: string): Promise<Brand | undefined> {
  const key = normalizeName(nameOrAlias);
  const [row] = await db
    .select({ brand: brands })
    .from(brands)
    .leftJoin(brandAliases, eq(brandAliases.brandId, brands.id))
    .where(or(eq(brands.normalizedName, key), eq(brandAliases.normalizedAlias, key)));
  return row?.brand;
}

async function findProductId(db: Queryable, key: string): Promise<string | undefined> {
  const [row] = await db.select().from(productKeys).where(eq(productKeys.key, key));
  return row?.productId;
}

/** Moves a brand's products and aliases, and merges the products that both brands have. */
async function mergeBrands(
  transaction: Queryable,
  sourceId: string,
  targetId: string,
  now: Date,
): Promise<void> {
  const nameKeys = await transaction
    .select({ key: productKeys.key })
    .from(productKeys)
    .where(like(productKeys.key, `${getNameKey(sourceId, "")}%`));
  for (const { key } of nameKeys) {
    const targetKey = key.replace(sourceId, targetId);
    const productId = await findProductId(transaction, key);
    const duplicateId = await findProductId(transaction, targetKey);
    if (!duplicateId) {
      await transaction.update(productKeys).set({ key: targetKey }).where(eq(productKeys.key, key));
    } else if (productId && productId !== duplicateId) {
      await mergeProducts(transaction, productId, duplicateId, now);
    }
  }

  for (const table of [products, brandAliases, mergedProductNames]) {
    await transaction.update(table).set({ brandId: targetId }).where(eq(table.brandId, sourceId));
  }
  await transaction.delete(brands).where(eq(brands.id, sourceId));
}

/** Makes imports and extraction read `alias` as `brand`, and returns that brand. */
export function addBrandAlias(db: Queryable, request: AliasRequest, now: Date): Promise<Brand> {
  return db.transaction(async (transaction) => {
    const alias = request.alias.trim();
    const normalizedAlias = normalizeName(alias);
    if (normalizedAlias === "") {
      throw new Error(`alias must have a letter or digit, got "${alias}"`);
    }

    await lockCatalog(transaction);
    const brand = await findBrand(transaction, request.brand);
    if (!brand) throw new Error(`brand "${request.brand}" is not in the catalog`);

    const otherBrand = await findBrand(transaction, alias);
    if (otherBrand?.normalizedName === normalizedAlias && otherBrand.id !== brand.id) {
      if (!request.merge) {
        throw new Error(
          `alias "${alias}" is another brand; pass --merge to merge it into "${brand.name}"`,
        );
      }
      await mergeBrands(transaction, otherBrand.id, brand.id, now);
    }

    const values = { alias, brandId: brand.id, createdAt: now };
    await transaction
      .insert(brandAliases)
      .values({ normalizedAlias, ...values })
      .onConflictDoUpdate({ target: brandAliases.normalizedAlias, set: values });
    return brand;
  });
}

export async function removeBrandAlias(db: Queryable, alias: string): Promise<void> {
  const { rowCount } = await db
    .delete(brandAliases)
    .where(eq(brandAliases.normalizedAlias, normalizeName(alias)));
  if (rowCount === 0) throw new Error(`alias "${alias}" does not exist`);
}
