import { eq } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { mergedProductNames, productKeys } from "../db/schema/offers.js";
import { productRedirects, products } from "../db/schema/products.js";
import { idSchema } from "../http/schemas.js";
import { lockCatalog } from "./catalog-lock.js";
import { moveMentions } from "./move-mentions.js";
import { moveOffers } from "./move-offers.js";
import { moveSaves } from "./move-saves.js";

type Product = typeof products.$inferSelect;

/** The row lock makes a concurrent save or mention of the product wait for the merge. */
async function lockProduct(transaction: Queryable, id: string): Promise<Product> {
  if (!idSchema.safeParse(id).success) throw new Error(`product id must be a UUID, got "${id}"`);
  const [product] = await transaction
    .select()
    .from(products)
    .where(eq(products.id, id))
    .for("update");
  if (!product) throw new Error(`product ${id} does not exist`);
  return product;
}

/** Makes later imports, extractions and shared links find `targetId` in place of `source`. */
async function redirectProduct(
  transaction: Queryable,
  source: Product,
  targetId: string,
): Promise<void> {
  for (const table of [productKeys, mergedProductNames, productRedirects]) {
    await transaction
      .update(table)
      .set({ productId: targetId })
      .where(eq(table.productId, source.id));
  }
  await transaction
    .insert(mergedProductNames)
    .values({ productId: targetId, brandId: source.brandId, name: source.name });
  await transaction
    .insert(productRedirects)
    .values({ mergedProductId: source.id, productId: targetId });
}

/**
 * Moves everything that refers to `sourceId` to `targetId`, and deletes the source product.
 * The caller runs `refreshCatalog` afterwards.
 */
export function mergeProducts(
  db: Queryable,
  sourceId: string,
  targetId: string,
  now: Date,
): Promise<{ source: Product; merged: Product }> {
  return db.transaction(async (transaction) => {
    await lockCatalog(transaction);
    const source = await lockProduct(transaction, sourceId);
    const target = await lockProduct(transaction, targetId);
    if (source.id === target.id) throw new Error(`cannot merge product ${source.id} into itself`);

    if (target.imageUrls.length === 0) {
      const { imageUrls, imageRetailer } = source;
      await transaction
        .update(products)
        .set({ imageUrls, imageRetailer })
        .where(eq(products.id, target.id));
    }
    await moveMentions(transaction, source.id, target.id);
    await moveOffers(transaction, source, target, now);
    const merged = await lockProduct(transaction, target.id);
    await moveSaves(transaction, { source, target, merged });
    await redirectProduct(transaction, source, target.id);
    await transaction.delete(products).where(eq(products.id, source.id));
    return { source, merged };
  });
}
