import { eq } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { mergedProductNames } from "../db/schema/offers.js";
import { brandAliases, brands, products } from "../db/schema/products.js";
import type { BrandAlias, CatalogProduct } from "../extraction/types.js";

/**
 * Returns every product and brand alias, in a stable order. The name of a product that was merged
 * into another is a second row with the surviving product's id.
 */
export async function loadExtractionCatalog(
  db: Queryable,
): Promise<{ products: CatalogProduct[]; aliases: BrandAlias[] }> {
  const columns = { id: products.id, brand: brands.name, category: products.category };
  const currentRows = await db
    .select({ ...columns, name: products.name })
    .from(products)
    .innerJoin(brands, eq(brands.id, products.brandId))
    .orderBy(products.id);
  const mergedRows = await db
    .select({ ...columns, name: mergedProductNames.name })
    .from(mergedProductNames)
    .innerJoin(products, eq(products.id, mergedProductNames.productId))
    .innerJoin(brands, eq(brands.id, mergedProductNames.brandId))
    .orderBy(mergedProductNames.id);
  const aliases = await db
    .select({ brand: brands.name, alias: brandAliases.alias })
    .from(brandAliases)
    .innerJoin(brands, eq(brands.id, brandAliases.brandId))
    .orderBy(brandAliases.normalizedAlias);
  return { products: [...currentRows, ...mergedRows], aliases };
}
