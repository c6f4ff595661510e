import { index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../columns.js";
import { users } from "./users.js";
import { creators } from "./videos.js";

export const follows = pgTable(
  "follows",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    creatorId: uuid()
      .notNull()
      .references(() => creators.id, { onDelete: "cascade" }),
    followedAt: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.creatorId] }),
    index("follows_creator_index").on(table.creatorId),
  ],
);
