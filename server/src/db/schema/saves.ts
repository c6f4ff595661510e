import { index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { money, timestamptz } from "../columns.js";
import { products } from "./products.js";
import { users } from "./users.js";

export const savedProducts = pgTable(
  "saved_products",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: "cascade" }),
    priceAtSave: money(),
    lastAlertedPrice: money(),
    savedAt: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.productId] }),
    index("saved_products_user_index").on(table.userId, table.savedAt, table.productId),
    index("saved_products_product_index").on(table.productId),
  ],
);
