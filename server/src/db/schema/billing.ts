import { boolean, index, pgEnum, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../columns.js";
import { users } from "./users.js";

export const storeEnum = pgEnum("store", ["app_store", "play_store"]);

/** Binds a store subscription to one account. Deleting the account frees it for a restore. */
export const subscriptions = pgTable(
  "subscriptions",
  {
    store: storeEnum().notNull(),
    /** The App Store's original transaction id, or Google Play's purchase token. */
    purchaseId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** When access ends or ended, including any grace period. */
    expiresAt: timestamptz().notNull(),
    /** A later purchase replaced this one, which never grants access again. */
    isReplaced: boolean().notNull().default(false),
    needsAcknowledgement: boolean().notNull().default(false),
    /** When the store was asked for the state in this row. */
    checkedAt: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseId] }),
    index("subscriptions_user_index").on(table.userId),
  ],
);
