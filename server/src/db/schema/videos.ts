import { sql } from "drizzle-orm";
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
    /** Published before its creator was added. Such a video causes no post alert. */
    isBackfill: boolean().notNull().default(false),
    streamUrl: text(),
  },
  (table) => [index("videos_creator_index").on(table.creatorId, table.publishedAt, table.id)],
);

// Ingestion keeps its progress in separate tables, so that a run without news writes no row that
// the API reads.

export const creatorIngestionStates = pgTable("creator_ingestion_states", {
  creatorId: uuid()
    .primaryKey()
    .references(() => creators.id, { onDelete: "cascade" }),
  /** Lower-case, with its "@". */
  handle: text(),
  uploadsPlaylistId: text().notNull(),
  addedAt: timestamptz().notNull(),
  pollAttemptedAt: timestamptz(),
  pollSucceededAt: timestamptz(),
  /** Live, upcoming and malformed videos, which each poll requests again. */
  deferredVideoIds: text()
    .array()
    .notNull()
    .default(sql`'{}'::text[]`),
});

export const videoIngestionStates = pgTable("video_ingestion_states", {
  videoId: text()
    .primaryKey()
    .references(() => videos.id, { onDelete: "cascade" }),
  refreshedAt: timestamptz().notNull(),
  extractionAttemptedAt: timestamptz(),
  /** The catalog of the last extraction. Null when the video's text or captions changed since. */
  catalogVersion: text(),
  /** The caption file of the last extraction. Null when it used none. */
  captionsVersion: text(),
});
