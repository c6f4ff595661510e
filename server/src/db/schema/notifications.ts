import { sql } from "drizzle-orm";
import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { money, timestamptz } from "../columns.js";
import { sessions } from "./auth.js";
import { users } from "./users.js";

export const platformEnum = pgEnum("platform", ["ios", "android"]);
export const apnsEnvironmentEnum = pgEnum("apns_environment", ["production", "sandbox"]);
export const notificationTypeEnum = pgEnum("notification_type", ["price_drop", "creator_post"]);
export const notificationStatusEnum = pgEnum("notification_status", ["queued", "sent", "failed"]);

export const devices = pgTable(
  "devices",
  {
    token: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .unique("devices_session_unique")
      .references(() => sessions.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    platform: platformEnum().notNull(),
    apnsEnvironment: apnsEnvironmentEnum().notNull().default("production"),
    registeredAt: timestamptz().notNull(),
  },
  (table) => [index("devices_user_index").on(table.userId)],
);

/** The outbox of pushes, and the history that keeps an alert from being repeated. */
export const notifications = pgTable(
  "notifications",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    type: notificationTypeEnum().notNull(),
    /** A product id for "price_drop", and a video id for "creator_post". */
    refId: text().notNull(),
    status: notificationStatusEnum().notNull(),
    /** The price that a "price_drop" push states. Set before each send. */
    price: money(),
    /** When a worker may next claim the row. Null when no attempt remains. */
    nextAttemptAt: timestamptz(),
    /** The time of the latest send, whether it was accepted or failed. */
    sentAt: timestamptz(),
  },
  (table) => [
    // A post alert exists once. A price alert can recur, but only one is pending at a time.
    uniqueIndex("notifications_alert_unique")
      .on(table.userId, table.type, table.refId)
      .where(sql`${table.type} = 'creator_post' or ${table.nextAttemptAt} is not null`),
    index("notifications_user_index").on(table.userId, table.refId),
    index("notifications_pending_index")
      .on(table.nextAttemptAt)
      .where(sql`${table.nextAttemptAt} is not null`),
  ],
);

/** All workers use one provider token, because APNs limits how often it may change. */
export const apnsProviderTokens = pgTable("apns_provider_tokens", {
  keyId: text().primaryKey(),
  token: text().notNull(),
  issuedAt: timestamptz().notNull(),
});
