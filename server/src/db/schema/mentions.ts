import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
  varchar,
} from "drizzle-orm/pg-core";
import {
  MAX_QUOTE_LENGTH,
  MIN_VISIBLE_CONFIDENCE,
  type Sponsorship,
} from "../../extraction/types.js";
import { timestamptz } from "../columns.js";
import { products } from "./products.js";
import { creators, videos } from "./videos.js";

export const reviewStatusEnum = pgEnum("review_status", ["approved", "rejected"]);
export const reportReasonEnum = pgEnum("report_reason", [
  "wrong_product",
  "wrong_time",
  "sponsorship_not_shown",
]);

const minConfidence = sql.raw(String(MIN_VISIBLE_CONFIDENCE));

export const mentions = pgTable(
  "mentions",
  {
    id: uuid().primaryKey().defaultRandom(),
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: "cascade" }),
    videoId: text()
      .notNull()
      .references(() => videos.id, { onDelete: "cascade" }),
    creatorId: uuid()
      .notNull()
      .references(() => creators.id, { onDelete: "cascade" }),
    /** A copy of the video's `publishedAt`, so that one index orders a product's mentions. */
    publishedAt: timestamptz().notNull(),
    timestampSec: integer(),
    quote: varchar({ length: MAX_QUOTE_LENGTH }).notNull(),
    confidence: doublePrecision().notNull(),
    sponsorship: jsonb().$type<Sponsorship>(),
    sponsored: boolean()
      .notNull()
      .generatedAlwaysAs(sql`sponsorship is not null`),
    /** The operator's decision. It overrides `confidence`. */
    reviewStatus: reviewStatusEnum(),
    isVisible: boolean()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(review_status = 'approved', confidence >= ${minConfidence})`),
  },
  (table) => [
    unique("mentions_video_product_unique").on(table.videoId, table.productId),
    index("mentions_product_index").on(table.productId, table.publishedAt, table.id),
    index("mentions_product_sponsored_index")
      .on(table.productId, table.sponsored, table.publishedAt, table.id)
      .where(sql`${table.isVisible}`),
    index("mentions_creator_index").on(
      table.creatorId,
      table.isVisible,
      table.publishedAt,
      table.videoId,
    ),
    check("mentions_confidence_range", sql`${table.confidence} between 0 and 1`),
    check("mentions_timestamp_range", sql`${table.timestampSec} >= 0`),
  ],
);

export const mentionReports = pgTable(
  "mention_reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    mentionId: uuid()
      .notNull()
      .references(() => mentions.id, { onDelete: "cascade" }),
    reason: reportReasonEnum().notNull(),
    createdAt: timestamptz().notNull().defaultNow(),
    resolvedAt: timestamptz(),
  },
  (table) => [index("mention_reports_mention_index").on(table.mentionId)],
);
