import { sql } from "drizzle-orm";
import type { Queryable } from "../db/client.js";

/**
 * Serializes the writers of brands, products, offers and prices until `transaction` ends.
 * Readers are not blocked.
 */
export async function lockCatalog(transaction: Queryable): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('product_writes'))`);
}
