import { boolean, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../columns.js";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique("users_email_unique"),
  createdAt: timestamptz().notNull().defaultNow(),
  proExpiresAt: timestamptz(),
  notifyPriceDrops: boolean().notNull().default(true),
  notifyCreatorPosts: boolean().notNull().default(true),
});
