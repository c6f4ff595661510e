import { and, eq, sql } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { brands, products } from "../db/schema/products.js";
import type { CatalogProduct } from "../extraction/types.js";

const MAX_RESULT_COUNT = 100;

/** Lists the products whose brand and name contain all of `words`, with or without a mention. */
export function findProductsByWords(db: Queryable, words: string[]): Promise<CatalogProduct[]> {
  const fullName = sql`lower(${brands.name} || ' ' || ${products.name})`;
  return db
    .select({
      id: products.id,
      brand: brands.name,
      name: products.name,
      category: products.category,
    })
    .from(products)
    .innerJoin(brands, eq(brands.id, products.brandId))
    .where(and(...words.map((word) => sql`strpos(${fullName}, lower(${word})) > 0`)))
    .orderBy(brands.name, products.name)
    .limit(MAX_RESULT_COUNT);
}
