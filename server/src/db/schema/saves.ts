import { index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { money, timestamptz } from "../columns.js";
import { products } from "./products.js";
import { users } from "./users.js";

const saveColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" }),
  productId: uuid()
    .notNull()
    .references(() => products.id, { onDelete: "cascade" }),
  priceAtSave: money(),
  lastAlertedPrice: money(),
  savedAt: timestamptz().notNull(),
};

export const savedProducts = pgTable("saved_products", saveColumns, (table) => [
  primaryKey({ columns: [table.userId, table.productId] }),
  index("saved_products_user_index").on(table.userId, table.savedAt, table.productId),
  index("saved_products_product_index").on(table.productId),
]);

/** Saves that Undo can still restore. */
export const removedSaves = pgTable(
  "removed_saves",
  { ...saveColumns, removedAt: timestamptz().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.productId] })],
);
