import { eq } from "drizzle-orm";
import type { Queryable } from "../db/client.js";
import { productRedirects } from "../db/schema/products.js";

/** Returns the id of the product that `id` was merged into, or else `id`. */
export async function resolveProductId(db: Queryable, id: string): Promise<string> {
  const [redirect] = await db
    .select()
    .from(productRedirects)
    .where(eq(productRedirects.mergedProductId, id));
  return redirect?.productId ?? id;
}
