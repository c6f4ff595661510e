import { index, pgTable, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../columns.js";
import { users } from "./users.js";

/** One signed-in device. Signing out and revoking both delete the row. */
export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index("sessions_user_index").on(table.userId)],
);
