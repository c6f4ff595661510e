import { eq, getTableColumns } from "drizzle-orm";
import type { ProductPreview } from "../src/catalog/schemas.js";
import type { Queryable } from "../src/db/client.js";
import { brands, products } from "../src/db/schema/products.js";

export function listStoredProducts(db: Queryable): Promise<ProductPreview[]> {
  return db
    .select({ ...getTableColumns(products), brand: brands.name })
    .from(products)
    .innerJoin(brands, eq(brands.id, products.brandId))
    .orderBy(brands.name, products.name);
}
