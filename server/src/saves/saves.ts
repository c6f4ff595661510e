import { and, eq, type SQL } from "drizzle-orm";
import { resolveProductId } from "../catalog/product-redirects.js";
import type { Context } from "../context.js";
import type { Queryable } from "../db/client.js";
import { products } from "../db/schema/products.js";
import { removedSaves, savedProducts } from "../db/schema/saves.js";
import { users } from "../db/schema/users.js";
import { AppError } from "../errors.js";
import type { Save } from "./routes.js";
import { enforceSaveLimit } from "./save-limit.js";

interface SaveKey {
  userId: string;
  productId: string;
}

function matchKey(
  table: typeof savedProducts | typeof removedSaves,
  key: SaveKey,
): SQL | undefined {
  return and(eq(table.userId, key.userId), eq(table.productId, key.productId));
}

/**
 * Runs `operation` in a transaction that locks the user's row, which serializes their changes
 * across API processes. The key that it receives follows a product merge.
 */
function withUserLock<Result>(
  db: Queryable,
  { userId, productId }: SaveKey,
  operation: (transaction: Queryable, key: SaveKey) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (transaction) => {
    await transaction.select().from(users).where(eq(users.id, userId)).for("no key update");
    const key = { userId, productId: await resolveProductId(transaction, productId) };
    return operation(transaction, key);
  });
}

async function findOrCreateSave(db: Queryable, key: SaveKey, now: Date): Promise<Save> {
  const [existingSave] = await db
    .select({ productId: savedProducts.productId, priceAtSave: savedProducts.priceAtSave })
    .from(savedProducts)
    .where(matchKey(savedProducts, key));
  if (existingSave) return existingSave;

  const [save] = await db
    .select({ productId: products.id, priceAtSave: products.lowestPrice })
    .from(products)
    .where(eq(products.id, key.productId))
    .for("key share");
  if (!save) throw new AppError("not_found", `product ${key.productId} does not exist`);

  await db.delete(removedSaves).where(matchKey(removedSaves, key));
  await enforceSaveLimit(db, key.userId, now);
  await db.insert(savedProducts).values({ ...key, ...save, savedAt: now });
  return save;
}

export function saveProduct({ db, clock }: Context, requestedKey: SaveKey): Promise<Save> {
  return withUserLock(db, requestedKey, (transaction, key) => {
    return findOrCreateSave(transaction, key, clock.now());
  });
}

export function removeSave({ db, clock }: Context, requestedKey: SaveKey): Promise<void> {
  return withUserLock(db, requestedKey, async (transaction, key) => {
    const [save] = await transaction
      .delete(savedProducts)
      .where(matchKey(savedProducts, key))
      .returning();
    if (!save) return;
    // A product merge can move a save onto a product whose earlier removal is still stored.
    await transaction.delete(removedSaves).where(matchKey(removedSaves, key));
    await transaction.insert(removedSaves).values({ ...save, removedAt: clock.now() });
  });
}

/** Undoes a removal, whatever the save limit. Without a stored removal, acts as `saveProduct`. */
export function restoreSave({ db, clock }: Context, requestedKey: SaveKey): Promise<Save> {
  return withUserLock(db, requestedKey, async (transaction, key) => {
    const [removal] = await transaction
      .delete(removedSaves)
      .where(matchKey(removedSaves, key))
      .returning();
    if (removal) await transaction.insert(savedProducts).values(removal).onConflictDoNothing();
    return findOrCreateSave(transaction, key, clock.now());
  });
}
