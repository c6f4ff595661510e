import type { Queryable } from "../db/client.js";
import { acquireLock } from "../db/locks.js";

/**
 * Serializes the writers of brands, products, offers and prices until `transaction` ends.
 * Readers are not blocked.
 */
export async function lockCatalog(transaction: Queryable): Promise<void> {
  await acquireLock(transaction, "product_writes");
}
