import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "../columns.js";

export const creators = pgTable("creators", {
  id: uuid().primaryKey().defaultRandom(),
  channelId: text().notNull().unique("creators_channel_id_unique"),
  name: text().notNull(),
  avatarUrl: text(),
  /** Null when the channel hides its subscriber count. */
  subscriberCount: integer(),
  lastVideoAt: timestamptz(),
});

export const videos = pgTable(
  "videos",
  {
    /** The video platform's id. */
    id: text().primaryKey(),
    creatorId: uuid()
      .notNull()
      .references(() => creators.id, { onDelete: "cascade" }),
    title: text().notNull(),
    description: text().notNull().default(""),
    publishedAt: timestamptz().notNull(),
    thumbnailUrl: text(),
    hasPaidPromotion: boolean().notNull().default(false),
    isSponsoredVideo: boolean().notNull().default(false),
    isAvailable: boolean().notNull().default(true),
    isEmbeddable: boolean().notNull().default(true),
    /** Stored by its creator's first ingestion. Such a video causes no post alert. */
    isBackfill: boolean().notNull().default(false),
    streamUrl: text(),
  },
  (table) => [index("videos_creator_index").on(table.creatorId, table.publishedAt, table.id)],
);
